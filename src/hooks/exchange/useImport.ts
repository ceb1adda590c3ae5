import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { describeRefusal } from '../../services/exchange/import/describeProblems';
import type { ImportResult } from '../../services/exchange/import/importDocument';
import { ImportRefusal } from '../../services/exchange/import/importErrors';
import { useDatabaseInvalidation } from '../common/useDatabaseQuery';
import { useProgressTask, type TaskProgress } from './useProgressTask';

type ImportOutcome = { result: ImportResult } | { failureMessage: string };

export interface ImportFlow {
  progress: TaskProgress | null;
  outcome: ImportOutcome | null;
  /** Opens the document picker and imports the chosen file. */
  startImport(): Promise<void>;
  dismissOutcome(): void;
}

export function useImport(): ImportFlow {
  const { t } = useTranslation();
  const platform = usePlatform();
  const invalidateDatabase = useDatabaseInvalidation();
  const { progress, runTask } = useProgressTask();
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);
  const isPickerOpen = useRef(false);

  async function startImport(): Promise<void> {
    if (isPickerOpen.current) {
      return;
    }
    isPickerOpen.current = true;
    try {
      const document = await platform.documentPicker.pickDocument().finally(() => {
        isPickerOpen.current = false;
      });
      if (!document) {
        return;
      }
      setOutcome(null);
      const result = await runTask(async reportProgress => {
        const { importDocument } = await import('../../services/exchange/import/importDocument');
        return importDocument(platform, document, { t, reportProgress });
      });
      if (result) {
        setOutcome({ result });
        void invalidateDatabase();
      }
    } catch (error) {
      const failureMessage =
        error instanceof ImportRefusal ? describeRefusal(error, t) : t('exchange.importFailed');
      setOutcome({ failureMessage });
    }
  }

  return { progress, outcome, startImport, dismissOutcome: () => setOutcome(null) };
}
