import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useSpeciesStatuses } from '../../hooks/seasons/useSpeciesStatuses';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { SpeciesSummary } from '../species/SpeciesSummary';

interface SpeciesPickerSheetProps {
  /** The date for which the season badges are displayed. */
  occurredAt: string;
  hasSelection: boolean;
  onSelect(speciesId: string | null): void;
  onClose(): void;
}

export function SpeciesPickerSheet({
  occurredAt,
  hasSelection,
  onSelect,
  onClose,
}: SpeciesPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [query, setQuery] = useState('');
  const date = useMemo(() => new Date(occurredAt), [occurredAt]);
  const statuses = useSpeciesStatuses(date, query);
  return (
    <Sheet
      title={t('editor.fields.speciesId')}
      subtitle={t('editor.seasonsOn', { date: formatDate(date) })}
      hasOwnScroll
      onClose={onClose}
      footer={
        hasSelection && (
          <Button
            variant="secondary"
            label={t('editor.noSpecies')}
            onPress={() => onSelect(null)}
          />
        )
      }
    >
      <SearchField value={query} onChangeText={setQuery} placeholder={t('game.search')} />
      <FlatList
        data={statuses}
        keyExtractor={({ species }) => species.id}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: status }) => (
          <Touchable onPress={() => onSelect(status.species.id)} style={styles.row}>
            <SpeciesSummary status={status} />
          </Touchable>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('game.noMatch')}
            action={{ label: t('game.showAll'), variant: 'secondary', onPress: () => setQuery('') }}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
