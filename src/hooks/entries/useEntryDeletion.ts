import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { deleteEntry, restoreEntry, type DeletedEntry } from '../../services/entries/entryDeletion';
import { purgePendingFiles } from '../../services/entries/fileDeletions';
import { useDatabaseInvalidation } from '../common/useDatabaseQuery';

/** Returns a function that deletes an entry and offers Undo. The files go when that offer expires. */
export function useEntryDeletion(onDeleted: () => void): (entryId: string) => void {
  const { t } = useTranslation();
  const platform = usePlatform();
  const showSnackbar = useSnackbar();
  const invalidateDatabase = useDatabaseInvalidation();

  function offerUndo(deletedEntry: DeletedEntry, isRetry = false): void {
    showSnackbar({
      message: isRetry ? t('entries.restoreFailed') : t('entries.deleted'),
      isError: isRetry,
      action: {
        label: isRetry ? t('common.retry') : t('entries.undo'),
        onPress: () => undoDeletion(deletedEntry),
      },
      onExpire: () => purgePendingFiles(platform, deletedEntry.localPaths),
    });
  }

  async function undoDeletion(deletedEntry: DeletedEntry): Promise<void> {
    try {
      await restoreEntry(platform.database, deletedEntry);
    } catch {
      offerUndo(deletedEntry, true);
      return;
    }
    showSnackbar({ message: t('entries.restored') });
    await invalidateDatabase();
  }

  const { mutate } = useMutation({
    mutationFn: (entryId: string) => deleteEntry(platform.database, entryId),
    onSuccess(deletedEntry) {
      if (deletedEntry) {
        offerUndo(deletedEntry);
      }
      // Not awaited: the new data unmounts the caller, after which `onDeleted` would not be called.
      void invalidateDatabase();
    },
    onError: () => showSnackbar({ message: t('entries.deleteFailed'), isError: true }),
  });

  return entryId => mutate(entryId, { onSuccess: () => onDeleted() });
}
