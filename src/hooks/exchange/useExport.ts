import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useSnackbar } from '../../context/SnackbarContext';
import type { SharedFile } from '../../platform/exchange';
import type { ExportFormat, ExportSource } from '../../services/exchange/export/exportTypes';
import { useLanguage } from '../common/useLanguage';
import { useProgressTask, type TaskProgress } from './useProgressTask';

/** The system's save dialog or its share sheet. */
export type FileDestination = 'save' | 'share';

interface ExportRequest extends Omit<ExportSource, 'entries'> {
  format: ExportFormat;
  destination: FileDestination;
  /** Called once the progress dialog is visible. */
  loadEntries(): Promise<ExportSource['entries']>;
  /** Text that accompanies the file in an email or a message. */
  message?: string;
}

interface Export {
  /** Pass it to `ProgressDialog`. */
  progress: TaskProgress | null;
  /** Writes the files and passes them to `destination`. A failure is shown in a snackbar. */
  startExport(request: ExportRequest): Promise<void>;
}

export function useExport(): Export {
  const { t } = useTranslation();
  const language = useLanguage();
  const platform = usePlatform();
  const showSnackbar = useSnackbar();
  const { progress, runTask } = useProgressTask();

  /** One dialog per file. Resolves to false as soon as one is dismissed. */
  async function saveFiles(files: readonly SharedFile[]): Promise<boolean> {
    for (const [savedCount, file] of files.entries()) {
      if ((await platform.documentPicker.saveDocument(file)) === 'dismissed') {
        if (savedCount > 0) {
          const message = t('exchange.partlySaved', { savedCount, fileCount: files.length });
          showSnackbar({ message, isError: true });
        }
        return false;
      }
    }
    return true;
  }

  async function startExport({
    format,
    destination,
    loadEntries,
    message,
    ...source
  }: ExportRequest): Promise<void> {
    let failureMessage: string = t('exchange.exportFailed');
    try {
      const files = await runTask(async reportProgress => {
        const { exportEntries } = await import('../../services/exchange/export/exportEntries');
        const entries = await loadEntries();
        const parts = await exportEntries(
          platform,
          { ...source, entries },
          { format, language, reportProgress },
        );
        // iOS presents the save dialog from the topmost modal, so the progress dialog stays open.
        return destination === 'share' || (await saveFiles(parts)) ? parts : null;
      });
      if (!files) {
        return;
      }
      failureMessage = t('common.shareFailed');
      const shareRequest = { title: source.list.name, message, files };
      if (destination === 'share' && (await platform.shareSheet.share(shareRequest)) !== 'shared') {
        return;
      }
      if (files.length > 1) {
        showSnackbar({ message: t('exchange.exportedInParts', { count: files.length }) });
      } else if (destination === 'save') {
        showSnackbar({ message: t('exchange.saved') });
      }
    } catch {
      showSnackbar({ message: failureMessage, isError: true });
    }
  }

  return { progress, startExport };
}
