import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SOURCE_LINKS } from '../../data/sourceLinks';
import { useOpenUrl } from '../../hooks/common/useOpenUrl';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

const WEATHER_SOURCES = SOURCE_LINKS.filter(
  source => source.id === 'forecast' || source.id === 'radar',
);

export function WeatherCredits(): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <View>
      <AppText variant="caption" color="secondaryText">
        {t('weather.credits.notice')}
      </AppText>
      {WEATHER_SOURCES.map(({ id, url }) => (
        <ListRow
          key={id}
          role="link"
          title={t(`weather.credits.${id}`)}
          subtitle={t(`weather.credits.${id}Detail`)}
          trailing={<Icon name="open-in-new" size={20} color="hintText" />}
          onPress={() => openUrl(url)}
        />
      ))}
    </View>
  );
}
