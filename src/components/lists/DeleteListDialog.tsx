import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useDatabaseInvalidation, useDatabaseQuery } from '../../hooks/common/useDatabaseQuery';
import { countListContents, deleteList } from '../../services/lists/listDeletion';
import type { List } from '../../types/entry';
import { AppText } from '../common/AppText';
import { Dialog } from '../common/Dialog';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { LoadErrorState } from '../common/LoadErrorState';
import { Row } from '../common/Row';

const COUNT_ROWS = [
  { countName: 'entryCount', icon: 'map-marker-outline' },
  { countName: 'photoCount', icon: 'camera-outline' },
  { countName: 'videoCount', icon: 'video-outline' },
] as const;

interface DeleteListDialogProps {
  list: List;
  onDeleted(): void;
  onClose(): void;
}

/** Deleting is possible only once the dialog shows what the list contains. */
export function DeleteListDialog({
  list,
  onDeleted,
  onClose,
}: DeleteListDialogProps): ReactElement {
  const { t } = useTranslation();
  const platform = usePlatform();
  const showSnackbar = useSnackbar();
  const invalidateDatabase = useDatabaseInvalidation();
  const countsQuery = useDatabaseQuery(
    ['listContentCounts', list.id],
    database => countListContents(database, list.id),
    { gcTime: 0 },
  );
  const counts = countsQuery.data;
  const deletion = useMutation({
    mutationFn: () => deleteList(platform, list.id),
    onSuccess() {
      showSnackbar({ message: t('lists.deleted') });
      void invalidateDatabase();
    },
  });

  return (
    <Dialog
      title={t('lists.deleteTitle', { name: list.name })}
      message={counts?.entryCount === 0 ? t('lists.deleteEmptyMessage') : t('lists.deleteMessage')}
      actions={[
        {
          label: t('common.delete'),
          variant: 'destructive',
          isDisabled: !counts,
          isBusy: deletion.isPending,
          onPress: () => deletion.mutate(undefined, { onSuccess: () => onDeleted() }),
        },
      ]}
      onClose={onClose}
    >
      {counts &&
        COUNT_ROWS.filter(({ countName }) => counts[countName] > 0).map(({ countName, icon }) => (
          <Row key={countName}>
            <Icon name={icon} size={20} color="headingText" />
            <AppText variant="title">
              {t(`lists.${countName}`, { count: counts[countName] })}
            </AppText>
          </Row>
        ))}
      {countsQuery.isError && <LoadErrorState onRetry={countsQuery.refetch} />}
      {deletion.isError && <FieldError message={t('lists.deleteFailed')} />}
    </Dialog>
  );
}
