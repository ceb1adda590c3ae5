import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import type { Backup } from '../../services/backup/createBackup';
import { STORED_LAST_BACKUP } from '../../services/backup/lastBackup';
import { useStoredValue } from '../common/useStoredValue';
import { useProgressTask, type TaskProgress } from '../exchange/useProgressTask';
import { useFailureMessage } from './useFailureMessage';

type BackupOutcome = { unsentBackup: Backup } | { failureMessage: string };

interface BackupFlow {
  progress: TaskProgress | null;
  /** Null after a backup that was shared. */
  outcome: BackupOutcome | null;
  /** Writes the archive and opens the share sheet. */
  startBackup(): Promise<void>;
  shareBackup(backup: Backup): Promise<void>;
  /** Also deletes an unsent archive. */
  dismissOutcome(): void;
}

export function useBackup(): BackupFlow {
  const { t } = useTranslation();
  const platform = usePlatform();
  const { progress, runTask } = useProgressTask();
  const { updateValue: updateLastBackup } = useStoredValue(STORED_LAST_BACKUP);
  const getFailureMessage = useFailureMessage(t('exchange.exportFailed'));
  const [outcome, setOutcome] = useState<BackupOutcome | null>(null);

  async function shareBackup(backup: Backup): Promise<void> {
    const files = [{ path: backup.path, mimeType: 'application/zip' }];
    const shareResult = await platform.shareSheet
      .share({ title: t('backup.shareTitle'), files })
      .catch(() => 'failed');
    if (shareResult === 'shared') {
      setOutcome(null);
      await updateLastBackup(() => backup.info);
    } else {
      setOutcome({ unsentBackup: backup });
    }
  }

  async function startBackup(): Promise<void> {
    setOutcome(null);
    try {
      const backup = await runTask(async reportProgress => {
        const { createBackup } = await import('../../services/backup/createBackup');
        return createBackup(platform, reportProgress);
      });
      if (backup) {
        await shareBackup(backup);
      }
    } catch (error) {
      setOutcome({ failureMessage: getFailureMessage(error) });
    }
  }

  function dismissOutcome(): void {
    setOutcome(null);
    if (outcome && 'unsentBackup' in outcome) {
      // After a failure, the next backup or "Clear cache" deletes the file.
      platform.fileSystem.deletePath(outcome.unsentBackup.path).catch(() => undefined);
    }
  }

  return { progress, outcome, startBackup, shareBackup, dismissOutcome };
}
