import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useSnackbar } from '../../context/SnackbarContext';
import type { OfflineArea } from '../../services/offline/offlineArea';
import { getOfflineServices } from '../../services/offline/offlineServices';

interface AreaActions {
  pauseDownload(): void;
  resumeDownload(): void;
  deleteArea(): void;
}

export function useAreaActions(area: OfflineArea): AreaActions {
  const { t } = useTranslation();
  const { areas } = getOfflineServices(usePlatform());
  const showSnackbar = useSnackbar();
  const showError = (): void => showSnackbar({ message: t('common.saveFailed'), isError: true });
  return {
    pauseDownload: () => areas.updateArea(area, { status: 'paused' }).catch(showError),
    resumeDownload: () => areas.updateArea(area, { status: 'downloading' }).catch(showError),
    deleteArea: () => areas.markForDeletion(area.id).catch(showError),
  };
}
