import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useSnackbar } from '../../context/SnackbarContext';
import type { ExportFormat, ExportSource } from '../../services/exchange/export/exportTypes';
import { useLanguage } from '../common/useLanguage';
import { useProgressTask, type TaskProgress } from './useProgressTask';

interface ExportRequest extends Omit<ExportSource, 'entries'> {
  format: ExportFormat;
  /** Called once the progress dialog is visible. */
  loadEntries(): Promise<ExportSource['entries']>;
  /** Text that accompanies the file in an email or a message. */
  message?: string;
}

interface Export {
  /** Pass it to `ProgressDialog`. */
  progress: TaskProgress | null;
  /** Writes the files and opens the system share sheet. A failure is shown in a snackbar. */
  startExport(request: ExportRequest): Promise<void>;
}

export function useExport(): Export {
  const { t } = useTranslation();
  const language = useLanguage();
  const platform = usePlatform();
  const showSnackbar = useSnackbar();
  const { progress, runTask } = useProgressTask();

  async function startExport({
    format,
    loadEntries,
    message,
    ...source
  }: ExportRequest): Promise<void> {
    let failureMessage: string = t('exchange.exportFailed');
    try {
      const files = await runTask(async reportProgress => {
        const { exportEntries } = await import('../../services/exchange/export/exportEntries');
        const entries = await loadEntries();
        return exportEntries(
          platform,
          { ...source, entries },
          { format, language, reportProgress },
        );
      });
      if (!files) {
        return;
      }
      failureMessage = t('common.shareFailed');
      const outcome = await platform.shareSheet.share({ title: source.list.name, message, files });
      if (outcome === 'shared' && files.length > 1) {
        showSnackbar({ message: t('exchange.exportedInParts', { count: files.length }) });
      }
    } catch {
      showSnackbar({ message: failureMessage, isError: true });
    }
  }

  return { progress, startExport };
}
