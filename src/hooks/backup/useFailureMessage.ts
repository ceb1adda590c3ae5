import { useTranslation } from 'react-i18next';
import { BackupRefusal } from '../../services/backup/backupRefusal';
import { useFormatters } from '../common/useFormatters';

/** Returns the function that words a refusal, and gives `defaultMessage` for any other error. */
export function useFailureMessage(defaultMessage: string): (error: unknown) => string {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  return error =>
    error instanceof BackupRefusal
      ? t(`backup.refusals.${error.reason}`, { size: formatByteSize(error.missingBytes) })
      : defaultMessage;
}
