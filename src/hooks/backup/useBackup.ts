import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import type { Backup } from '../../services/backup/createBackup';
import { useProgressTask, type TaskProgress } from '../exchange/useProgressTask';
import { useFailureMessage } from './useFailureMessage';

type BackupOutcome = { backup: Backup } | { failureMessage: string };

interface BackupFlow {
  progress: TaskProgress | null;
  outcome: BackupOutcome | null;
  /** Writes the archive into the cache directory. */
  startBackup(): Promise<void>;
  dismissOutcome(): void;
}

export function useBackup(): BackupFlow {
  const { t } = useTranslation();
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const { progress, runTask } = useProgressTask();
  const getFailureMessage = useFailureMessage(t('exchange.exportFailed'));
  const [outcome, setOutcome] = useState<BackupOutcome | null>(null);

  async function startBackup(): Promise<void> {
    setOutcome(null);
    try {
      const backup = await runTask(async reportProgress => {
        const { createBackup } = await import('../../services/backup/createBackup');
        return createBackup(platform, reportProgress);
      });
      if (backup) {
        setOutcome({ backup });
      }
    } catch (error) {
      setOutcome({ failureMessage: getFailureMessage(error) });
    }
  }

  function dismissOutcome(): void {
    setOutcome(null);
    void queryClient.invalidateQueries({ queryKey: ['cacheBytes'] });
  }

  return { progress, outcome, startBackup, dismissOutcome };
}
