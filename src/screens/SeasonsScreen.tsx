import { useNavigation, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/common/IconButton';
import { LegalNotice } from '../components/common/LegalNotice';
import { Screen } from '../components/common/Screen';
import { SeasonBrowser } from '../components/seasons/SeasonBrowser';
import { useNotificationPref } from '../hooks/notifications/useNotificationPref';
import type { TabParamList } from '../navigation/routes';

export default function SeasonsScreen({
  route,
}: {
  route: RouteProp<TabParamList, 'Seasons'>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pref } = useNotificationPref();
  return (
    <Screen
      title={t('navigation.Seasons')}
      navigationButton="menu"
      actions={
        <IconButton
          icon={pref.enabled ? 'bell-ring' : 'bell-outline'}
          label={t('notifications.screenTitle')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <SeasonBrowser key={route.params?.resetToken} />
      <LegalNotice />
    </Screen>
  );
}
