import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { describeRefusal } from '../../services/exchange/import/describeProblems';
import type { ImportResult } from '../../services/exchange/import/importDocument';
import { ImportRefusal } from '../../services/exchange/import/importErrors';
import { useDocumentTask, type DocumentTask } from './useDocumentTask';

export type ImportFlow = DocumentTask<ImportResult>;

export function useImport(): ImportFlow {
  const { t } = useTranslation();
  const platform = usePlatform();
  return useDocumentTask(
    async (document, reportProgress) => {
      const { importDocument } = await import('../../services/exchange/import/importDocument');
      return importDocument(platform, document, { t, reportProgress });
    },
    error =>
      error instanceof ImportRefusal ? describeRefusal(error, t) : t('exchange.importFailed'),
  );
}
