import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import type { Backup } from '../../services/backup/createBackup';
import { STORED_LAST_BACKUP } from '../../services/backup/lastBackup';
import { useStoredValue } from '../common/useStoredValue';
import type { FileDestination } from '../exchange/useExport';

interface BackupDelivery {
  /** Set while the system dialog is open or the archive is being copied. */
  pendingDestination: FileDestination | undefined;
  isError: boolean;
  deliverBackup(destination: FileDestination): void;
  /** Has no effect while a delivery is pending. */
  discardBackup(): Promise<void>;
}

/** Records the last backup only when the archive was shared or saved. */
export function useBackupDelivery({ path, info }: Backup, onFinished: () => void): BackupDelivery {
  const { t } = useTranslation();
  const { documentPicker, fileSystem, shareSheet } = usePlatform();
  const { updateValue: updateLastBackup } = useStoredValue(STORED_LAST_BACKUP);

  /** After a failure, the next backup or "Clear cache" deletes the file. */
  function deleteArchive(): Promise<void> {
    return fileSystem.deletePath(path).catch(() => undefined);
  }

  const { mutate, variables, isPending, isError } = useMutation({
    async mutationFn(destination: FileDestination) {
      const file = { path, mimeType: 'application/zip' };
      const outcome = await (destination === 'save'
        ? documentPicker.saveDocument(file)
        : shareSheet.share({ title: t('backup.shareTitle'), files: [file] }));
      if (outcome === 'dismissed') {
        return;
      }
      await updateLastBackup(() => info);
      // A shared archive stays, because the receiving app reads it after the sheet has closed.
      if (outcome === 'saved') {
        await deleteArchive();
      }
      onFinished();
    },
  });

  return {
    pendingDestination: isPending ? variables : undefined,
    isError,
    deliverBackup: mutate,
    async discardBackup() {
      if (!isPending) {
        await deleteArchive();
        onFinished();
      }
    },
  };
}
