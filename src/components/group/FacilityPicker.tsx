import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entry } from '../../types/entry';
import { EmptyState } from '../common/EmptyState';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { EntryList } from '../entries/EntryList';

interface FacilityPickerProps {
  onSelect(facility: Entry): void;
  onClose(): void;
}

export function FacilityPicker({ onSelect, onClose }: FacilityPickerProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <Sheet title={t('group.facilities.title')} hasOwnScroll onClose={onClose}>
      <SearchField
        value={query}
        placeholder={t('group.facilities.search')}
        onChangeText={setQuery}
      />
      <EntryList
        filter={{ types: ['facility'], query }}
        onEntryPress={onSelect}
        emptyState={
          <EmptyState
            icon="tower-fire"
            title={t(query ? 'group.facilities.noMatch' : 'group.facilities.emptyTitle')}
            message={t('group.facilities.emptyMessage')}
          />
        }
      />
    </Sheet>
  );
}
