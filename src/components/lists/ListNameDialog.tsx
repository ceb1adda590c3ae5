import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListNameForm } from '../../hooks/lists/useListNameForm';
import type { List } from '../../types/entry';
import { Dialog } from '../common/Dialog';
import { TextField } from '../common/TextField';

interface ListNameDialogProps {
  /** The list to rename. Without it, the dialog creates a list. */
  list?: List;
  /** Called instead of `onClose` after a successful save. */
  onSaved(list: List): void;
  onClose(): void;
}

export function ListNameDialog({ list, onSaved, onClose }: ListNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const { name, errorMessage, isSaving, changeName, submitName } = useListNameForm(list, onSaved);
  const submitLabel = list ? t('common.save') : t('lists.create');
  return (
    <Dialog
      title={list ? t('lists.rename') : t('lists.newList')}
      actions={[{ label: submitLabel, isBusy: isSaving, onPress: submitName }]}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label={t('lists.name')}
        placeholder={t('lists.namePlaceholder')}
        value={name}
        errorMessage={errorMessage}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={changeName}
        onSubmitEditing={submitName}
      />
    </Dialog>
  );
}
