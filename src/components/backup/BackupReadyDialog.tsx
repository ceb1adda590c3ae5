import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackupDelivery } from '../../hooks/backup/useBackupDelivery';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { Backup } from '../../services/backup/createBackup';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

const DESTINATIONS = [
  { destination: 'share', icon: 'share-variant', labelKey: 'common.share' },
  { destination: 'save', icon: 'content-save-outline', labelKey: 'backup.saveToFile' },
] as const;

interface BackupReadyDialogProps {
  backup: Backup;
  onFinished(): void;
}

export function BackupReadyDialog({ backup, onFinished }: BackupReadyDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  const { pendingDestination, isError, deliverBackup, discardBackup } = useBackupDelivery(
    backup,
    onFinished,
  );
  const { sizeBytes, missingFileCount } = backup.info;
  return (
    <Dialog
      isScrimInert
      title={t('backup.readyTitle')}
      message={t('backup.readyMessage', { size: formatByteSize(sizeBytes) })}
      closeLabel={t('backup.discard')}
      onClose={discardBackup}
    >
      {missingFileCount > 0 && (
        <Banner message={t('backup.missingFiles', { count: missingFileCount })} />
      )}
      {isError && <Banner tone="error" message={t('backup.deliveryFailed')} />}
      {DESTINATIONS.map(({ destination, icon, labelKey }) => (
        <Button
          key={destination}
          icon={icon}
          label={t(labelKey)}
          isBusy={pendingDestination === destination}
          isDisabled={pendingDestination !== undefined}
          onPress={() => deliverBackup(destination)}
        />
      ))}
    </Dialog>
  );
}
