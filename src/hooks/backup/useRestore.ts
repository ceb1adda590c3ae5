import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import type { RestoreResult } from '../../services/backup/restoreBackup';
import { STORED_MAP_LAYERS } from '../../services/map/mapLayers';
import { STORED_NOTIFICATION_PREF } from '../../services/notifications/notificationPref';
import { STORED_SETTINGS } from '../../services/settings/settings';
import { useStoredValue } from '../common/useStoredValue';
import { useDocumentTask, type DocumentTask } from '../exchange/useDocumentTask';
import { useFailureMessage } from './useFailureMessage';

export function useRestore(): DocumentTask<RestoreResult> {
  const { t } = useTranslation();
  const platform = usePlatform();
  const storedValues = [
    useStoredValue(STORED_SETTINGS),
    useStoredValue(STORED_NOTIFICATION_PREF),
    useStoredValue(STORED_MAP_LAYERS),
  ];
  const getFailureMessage = useFailureMessage(t('exchange.importFailed'));

  return useDocumentTask(async (document, reportProgress) => {
    const { restoreBackup } = await import('../../services/backup/restoreBackup');
    const result = await restoreBackup(platform, document, reportProgress);
    if (result.hasNotifications) {
      // Reloading the preference without the permission would switch notifications off.
      await platform.seasonNotifier.permission({ request: true }).catch(() => undefined);
    }
    await Promise.all(storedValues.map(({ reloadValue }) => reloadValue()));
    return result;
  }, getFailureMessage);
}
