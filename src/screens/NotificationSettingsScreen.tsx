import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { FollowedSpeciesList } from '../components/notifications/FollowedSpeciesList';
import { NextNotification } from '../components/notifications/NextNotification';
import { NotificationSettings } from '../components/notifications/NotificationSettings';

export default function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('notifications.screenTitle')}>
      <ScrollContent>
        <NotificationSettings />
        <FollowedSpeciesList />
        <NextNotification />
      </ScrollContent>
    </Screen>
  );
}
