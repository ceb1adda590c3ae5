import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScopeSelection } from '../../hooks/summary/useYearSummary';
import { Chip } from '../common/Chip';
import { ChipScroller } from '../common/ChipScroller';
import { FilterBar } from '../common/FilterBar';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RadioRow } from '../common/RadioRow';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';

export function ScopeBar({ scope, years, lists, setScope }: ScopeSelection): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const listOptions = [{ id: undefined, name: t('summary.allLists') }, ...lists];
  const selectedOption = listOptions.find(({ id }) => id === scope.listId) ?? listOptions[0];

  function selectList(listId: string | undefined): void {
    setIsSheetOpen(false);
    setScope({ ...scope, listId });
  }

  return (
    <FilterBar>
      <ChipScroller>
        {years.map(year => (
          <Chip
            key={year}
            label={String(year)}
            isSelected={year === scope.year}
            onPress={() => setScope({ ...scope, year })}
          />
        ))}
      </ChipScroller>
      <RowGroup>
        <ListRow
          icon="format-list-bulleted"
          title={selectedOption.name}
          trailing={<Icon name="chevron-down" color="hintText" />}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <Sheet title={t('summary.chooseList')} onClose={() => setIsSheetOpen(false)}>
          <View>
            {listOptions.map(({ id, name }) => (
              <RadioRow
                key={id ?? 'all'}
                title={name}
                isSelected={id === scope.listId}
                onPress={() => selectList(id)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </FilterBar>
  );
}
