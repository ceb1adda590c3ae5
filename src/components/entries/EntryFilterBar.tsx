import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EntryFilter } from '../../services/entries/entryFilter';
import { ENTRY_TYPES, type EntryType } from '../../types/entry';
import { Chip } from '../common/Chip';
import { ChipScroller } from '../common/ChipScroller';
import { FilterBar } from '../common/FilterBar';
import { SearchField } from '../common/SearchField';
import { ENTRY_TYPE_APPEARANCE } from './entryAppearance';

interface EntryFilterBarProps {
  filter: EntryFilter;
  onChange(filter: EntryFilter): void;
}

/** Edits the `query` and `types` of a filter. */
export function EntryFilterBar({ filter, onChange }: EntryFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { query = '', types = [] } = filter;

  function toggleType(type: EntryType): void {
    const otherTypes = types.filter(selectedType => selectedType !== type);
    onChange({ ...filter, types: types.includes(type) ? otherTypes : [...types, type] });
  }

  return (
    <FilterBar>
      <SearchField
        value={query}
        onChangeText={nextQuery => onChange({ ...filter, query: nextQuery })}
        placeholder={t('entries.search')}
      />
      <ChipScroller>
        {ENTRY_TYPES.map(type => (
          <Chip
            key={type}
            role="checkbox"
            icon={types.includes(type) ? 'check' : ENTRY_TYPE_APPEARANCE[type].icon}
            label={t(`entries.types.${type}`)}
            isSelected={types.includes(type)}
            onPress={() => toggleType(type)}
          />
        ))}
      </ChipScroller>
    </FilterBar>
  );
}
