import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupSettings } from '../components/backup/BackupSettings';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { NotificationSettings } from '../components/notifications/NotificationSettings';
import { StorageSettings } from '../components/offline/StorageSettings';
import { DisplaySettings } from '../components/settings/DisplaySettings';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.Settings')}>
      <ScrollContent>
        <NotificationSettings hasSpeciesLink />
        <DisplaySettings />
        <BackupSettings />
        <StorageSettings />
      </ScrollContent>
    </Screen>
  );
}
