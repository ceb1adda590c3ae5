import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useSnackbar } from '../../context/SnackbarContext';

/** Returns a function that opens a URL outside the app and reports a failure to the user. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { linkOpener } = usePlatform();
  const showSnackbar = useSnackbar();
  return url =>
    linkOpener
      .openUrl(url)
      .catch(() => showSnackbar({ message: t('common.linkFailed'), isError: true }));
}
