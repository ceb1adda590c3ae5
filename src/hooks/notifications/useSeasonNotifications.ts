import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useSnackbar } from '../../context/SnackbarContext';
import {
  STORED_NOTIFICATION_PREF,
  STORED_SCHEDULE_STATE,
} from '../../services/notifications/notificationPref';
import { syncNotifications } from '../../services/notifications/syncNotifications';
import { useLanguage } from '../common/useLanguage';
import { useNow } from '../common/useNow';
import { useStoredValue } from '../common/useStoredValue';
import { useTabNavigation } from '../common/useTabNavigation';

/** Keeps the scheduled notifications current, and opens Seasons when one is pressed. */
export function useSeasonNotifications(): void {
  const platform = usePlatform();
  const { t } = useTranslation();
  const language = useLanguage();
  const showSnackbar = useSnackbar();
  const openTab = useTabNavigation();
  const timeZoneOffset = useNow().getTimezoneOffset();
  const { value: pref, reloadValue: reloadPref } = useStoredValue(STORED_NOTIFICATION_PREF);
  const { reloadValue: reloadScheduleState } = useStoredValue(STORED_SCHEDULE_STATE);
  const selectionKey = pref && JSON.stringify([pref.enabled, pref.speciesIds]);

  useEffect(() => {
    if (selectionKey === undefined) {
      return undefined;
    }
    async function runSync(): Promise<void> {
      await syncNotifications(platform, language, t).catch(() =>
        showSnackbar({ message: t('notifications.scheduleFailed'), isError: true }),
      );
      await Promise.all([reloadPref(), reloadScheduleState()]);
    }
    void runSync();
    return platform.lifecycle.subscribe(() => platform.lifecycle.isForeground() && runSync());
  }, [
    platform,
    selectionKey,
    timeZoneOffset,
    language,
    t,
    showSnackbar,
    reloadPref,
    reloadScheduleState,
  ]);

  useEffect(
    () =>
      platform.seasonNotifier.subscribeToPress(() =>
        openTab('Seasons', { resetToken: platform.clock.now().getTime() }),
      ),
    [platform, openTab],
  );
}
