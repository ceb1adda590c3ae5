import { useRef, useState } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import type { PickedDocument } from '../../platform/exchange';
import type { ReportProgress } from '../../services/exchange/progress';
import { useDatabaseInvalidation } from '../common/useDatabaseQuery';
import { useProgressTask, type TaskProgress } from './useProgressTask';

type TaskOutcome<Result> = { result: Result } | { failureMessage: string };

export interface DocumentTask<Result> {
  progress: TaskProgress | null;
  outcome: TaskOutcome<Result> | null;
  /** Opens the document picker and stores the chosen file. */
  pickDocument(): Promise<void>;
  dismissOutcome(): void;
}

/** Reads a file that the user picks into the database, with progress. */
export function useDocumentTask<Result>(
  storeDocument: (document: PickedDocument, reportProgress: ReportProgress) => Promise<Result>,
  getFailureMessage: (error: unknown) => string,
): DocumentTask<Result> {
  const { documentPicker } = usePlatform();
  const invalidateDatabase = useDatabaseInvalidation();
  const { progress, runTask } = useProgressTask();
  const [outcome, setOutcome] = useState<TaskOutcome<Result> | null>(null);
  const isPickerOpen = useRef(false);

  async function pickDocument(): Promise<void> {
    if (isPickerOpen.current) {
      return;
    }
    isPickerOpen.current = true;
    try {
      const document = await documentPicker.pickDocument().finally(() => {
        isPickerOpen.current = false;
      });
      if (!document) {
        return;
      }
      setOutcome(null);
      const result = await runTask(reportProgress => storeDocument(document, reportProgress));
      if (result) {
        setOutcome({ result });
        void invalidateDatabase();
      }
    } catch (error) {
      setOutcome({ failureMessage: getFailureMessage(error) });
    }
  }

  return { progress, outcome, pickDocument, dismissOutcome: () => setOutcome(null) };
}
