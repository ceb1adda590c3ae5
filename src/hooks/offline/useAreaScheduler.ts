import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { startAreaScheduler } from '../../services/offline/areaScheduler';
import { getOfflineServices } from '../../services/offline/offlineServices';

/** Downloads and deletes offline areas while the app runs, whichever screen is open. */
export function useAreaScheduler(): void {
  const { t } = useTranslation();
  const services = getOfflineServices(usePlatform());
  const showSnackbar = useSnackbar();
  const showError = useEffectEvent(() =>
    showSnackbar({ message: t('offline.storageFailed'), isError: true }),
  );
  useEffect(() => startAreaScheduler(services, () => showError()), [services]);
}
