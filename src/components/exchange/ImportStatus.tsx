import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportFlow } from '../../hooks/exchange/useImport';
import { Dialog } from '../common/Dialog';
import { ImportResultSheet } from './ImportResultSheet';
import { ProgressDialog } from './ProgressDialog';

/** The progress, result or refusal of an import, one at a time. */
export function ImportStatus({ flow }: { flow: ImportFlow }): ReactElement {
  const { t } = useTranslation();
  const { progress, outcome, pickDocument, dismissOutcome } = flow;
  if (!outcome) {
    return <ProgressDialog title={t('exchange.importing')} progress={progress} />;
  }
  return 'result' in outcome ? (
    <ImportResultSheet
      result={outcome.result}
      onPickAnother={pickDocument}
      onClose={dismissOutcome}
    />
  ) : (
    <Dialog
      title={t('exchange.nothingImported')}
      message={outcome.failureMessage}
      actions={[{ label: t('exchange.pickAnotherFile'), onPress: pickDocument }]}
      closeLabel={t('common.close')}
      onClose={dismissOutcome}
    />
  );
}
