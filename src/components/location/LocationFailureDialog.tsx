import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import type { LocationFailure } from '../../platform/device';
import { Dialog } from '../common/Dialog';

interface LocationFailureDialogProps {
  failure: LocationFailure;
  onClose(): void;
}

export function LocationFailureDialog({
  failure,
  onClose,
}: LocationFailureDialogProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = usePlatform();

  function openSettings(): void {
    onClose();
    void permissions.openSettings();
  }

  return (
    <Dialog
      title={t(`location.failures.${failure}.title`)}
      message={t(`location.failures.${failure}.message`)}
      actions={
        failure === 'permissionDenied'
          ? [{ label: t('common.openSettings'), onPress: openSettings }]
          : []
      }
      onClose={onClose}
    />
  );
}
