import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListSummary } from '../../services/lists/listRepository';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';
import { DeleteListDialog } from './DeleteListDialog';
import { ListNameDialog } from './ListNameDialog';

interface ListOptionsButtonProps extends ListSummary {
  onDeleted?(): void;
}

/** Opens a sheet with Rename and Delete. */
export function ListOptionsButton({
  list,
  entryCount,
  onDeleted,
}: ListOptionsButtonProps): ReactElement {
  const { t } = useTranslation();
  const [openModal, setOpenModal] = useState<'options' | 'rename' | 'delete' | null>(null);
  const closeModal = (): void => setOpenModal(null);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('lists.options', { name: list.name })}
        onPress={() => setOpenModal('options')}
      />
      {openModal === 'options' && (
        <Sheet
          title={list.name}
          subtitle={t('lists.entryCount', { count: entryCount })}
          onClose={closeModal}
        >
          <RowGroup>
            <ListRow
              icon="pencil-outline"
              title={t('lists.rename')}
              onPress={() => setOpenModal('rename')}
            />
            <ListRow
              leading={<Icon name="trash-can-outline" color="statusError" />}
              title={t('lists.delete')}
              onPress={() => setOpenModal('delete')}
            />
          </RowGroup>
        </Sheet>
      )}
      {openModal === 'rename' && (
        <ListNameDialog list={list} onSaved={closeModal} onClose={closeModal} />
      )}
      {openModal === 'delete' && (
        <DeleteListDialog
          list={list}
          onDeleted={() => {
            closeModal();
            onDeleted?.();
          }}
          onClose={closeModal}
        />
      )}
    </>
  );
}
