import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useEntryField } from '../../hooks/editor/useEntryField';
import { useLists } from '../../hooks/lists/useLists';
import type { EntryForm } from '../../services/editor/entryForm';
import { findTargetList } from '../../services/editor/targetList';
import { Button } from '../common/Button';
import { RadioRow } from '../common/RadioRow';
import { Sheet } from '../common/Sheet';
import { ListNameDialog } from '../lists/ListNameDialog';
import { PickerField } from './PickerField';

export function ListField({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const { data: lists = [] } = useLists();
  const { value, setValue } = useEntryField('list');
  const [openModal, setOpenModal] = useState<'picker' | 'newList' | null>(null);
  const storedList = findTargetList(lists, value);
  const selectedList = storedList ?? value;
  const label = t('editor.fields.list');

  function selectList({ id, name }: EntryForm['list']): void {
    setValue({ id, name });
    setOpenModal(null);
  }

  return (
    <>
      <PickerField
        label={label}
        text={selectedList.name}
        icon="format-list-bulleted"
        onPress={() => setOpenModal('picker')}
        style={style}
      />
      {openModal === 'picker' && (
        <Sheet
          title={label}
          onClose={() => setOpenModal(null)}
          footer={
            <Button
              variant="secondary"
              icon="plus"
              label={t('lists.newList')}
              onPress={() => setOpenModal('newList')}
            />
          }
        >
          <View role="radiogroup" aria-label={label}>
            {(storedList ? lists : [value, ...lists]).map(list => (
              <RadioRow
                key={list.id ?? list.name}
                title={list.name}
                isSelected={list === selectedList}
                onPress={() => selectList(list)}
              />
            ))}
          </View>
        </Sheet>
      )}
      {openModal === 'newList' && (
        <ListNameDialog onSaved={selectList} onClose={() => setOpenModal(null)} />
      )}
    </>
  );
}
