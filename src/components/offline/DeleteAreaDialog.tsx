import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../common/Dialog';

interface DeleteAreaDialogProps {
  name: string;
  /** Presents the deletion as cancelling the download. */
  isUnfinished: boolean;
  onDelete(): void;
  onClose(): void;
}

export function DeleteAreaDialog({
  name,
  isUnfinished,
  onDelete,
  onClose,
}: DeleteAreaDialogProps): ReactElement {
  const { t } = useTranslation();
  const keyPrefix = isUnfinished ? 'offline.cancelDialog' : 'offline.deleteDialog';

  function confirmDeletion(): void {
    onClose();
    onDelete();
  }

  return (
    <Dialog
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`, { name })}
      closeLabel={t('offline.keep')}
      actions={[
        { label: t(`${keyPrefix}.confirm`), variant: 'destructive', onPress: confirmDeletion },
      ]}
      onClose={onClose}
    />
  );
}
