import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WeatherLocation } from '../../hooks/weather/useWeatherLocation';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface LocationButtonProps {
  location: WeatherLocation;
  onPress(): void;
}

export function LocationButton({
  location: { source, name, groundName, failure },
  onPress,
}: LocationButtonProps): ReactElement {
  const { t } = useTranslation();
  const details = [groundName, failure && t(`location.failures.${failure}.title`)].filter(Boolean);
  return (
    <Touchable
      aria-label={t('weather.location.change', { name: [name, ...details].join(', ') })}
      onPress={onPress}
      style={styles.button}
    >
      <Icon
        name={source === 'lastPosition' ? 'map-marker-question' : 'map-marker'}
        size={22}
        color="accent"
      />
      <View style={styles.text}>
        <AppText variant="title" numberOfLines={2}>
          {name}
        </AppText>
        {details.length > 0 && (
          <AppText variant="caption" color="hintText">
            {details.join(' · ')}
          </AppText>
        )}
      </View>
      <Icon name="chevron-down" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
