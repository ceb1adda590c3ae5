import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackup } from '../../hooks/backup/useBackup';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { ProgressDialog } from '../exchange/ProgressDialog';
import { BackupReadyDialog } from './BackupReadyDialog';

export function BackupButton(): ReactElement {
  const { t } = useTranslation();
  const { progress, outcome, startBackup, dismissOutcome } = useBackup();

  function renderStatus(): ReactElement {
    if (!outcome) {
      return (
        <ProgressDialog
          title={t('backup.creating')}
          message={t('backup.keepOpen')}
          progress={progress}
        />
      );
    }
    return 'backup' in outcome ? (
      <BackupReadyDialog backup={outcome.backup} onFinished={dismissOutcome} />
    ) : (
      <Dialog
        title={t('backup.notCreated')}
        message={outcome.failureMessage}
        actions={[{ label: t('common.retry'), onPress: startBackup }]}
        closeLabel={t('common.close')}
        onClose={dismissOutcome}
      />
    );
  }

  return (
    <>
      <Button icon="tray-arrow-up" label={t('backup.create')} onPress={startBackup} />
      {renderStatus()}
    </>
  );
}
