import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRestore } from '../../hooks/backup/useRestore';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { ProgressDialog } from '../exchange/ProgressDialog';
import { RestoreResultDialog } from './RestoreResultDialog';

export function RestoreButton(): ReactElement {
  const { t } = useTranslation();
  const { progress, outcome, pickDocument, dismissOutcome } = useRestore();

  function renderStatus(): ReactElement {
    if (!outcome) {
      return (
        <ProgressDialog
          title={t('backup.restoring')}
          message={t('backup.keepOpen')}
          progress={progress}
        />
      );
    }
    return 'result' in outcome ? (
      <RestoreResultDialog result={outcome.result} onClose={dismissOutcome} />
    ) : (
      <Dialog
        title={t('backup.notRestored')}
        message={outcome.failureMessage}
        actions={[{ label: t('exchange.pickAnotherFile'), onPress: pickDocument }]}
        closeLabel={t('common.close')}
        onClose={dismissOutcome}
      />
    );
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="backup-restore"
        label={t('backup.restore')}
        onPress={pickDocument}
      />
      {renderStatus()}
    </>
  );
}
