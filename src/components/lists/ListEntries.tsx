import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EntryFilter } from '../../services/entries/entryFilter';
import type { ListSummary } from '../../services/lists/listRepository';
import { spacing } from '../../theme';
import type { Entry } from '../../types/entry';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';
import { EntryFilterBar } from '../entries/EntryFilterBar';
import { EntryList } from '../entries/EntryList';
import { UnsavedDraftBanner } from './UnsavedDraftBanner';

interface ListEntriesProps extends ListSummary {
  onAddEntry(): void;
}

/** The body of List detail: search, type filter and entries. */
export function ListEntries({ list, entryCount, onAddEntry }: ListEntriesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<EntryFilter>({});
  const openEntry = useCallback(
    (entry: Entry) => navigation.navigate('EntryDetail', { entryId: entry.id }),
    [navigation],
  );

  if (entryCount === 0) {
    return (
      <ScrollContent>
        <UnsavedDraftBanner listId={list.id} />
        <EmptyState
          icon="map-marker-plus-outline"
          title={t('lists.noEntriesTitle')}
          message={t('lists.noEntriesMessage')}
          action={{ icon: 'plus', label: t('lists.addEntry'), onPress: onAddEntry }}
        />
      </ScrollContent>
    );
  }
  return (
    <EntryList
      filter={{ ...filter, listId: list.id }}
      onEntryPress={openEntry}
      header={
        <View style={styles.header}>
          <UnsavedDraftBanner listId={list.id} />
          <EntryFilterBar filter={filter} onChange={setFilter} />
        </View>
      }
      emptyState={
        <EmptyState
          icon="magnify"
          title={t('entries.noMatch')}
          message={t('entries.noMatchHint')}
          action={{
            label: t('entries.clearFilters'),
            variant: 'secondary',
            onPress: () => setFilter({}),
          }}
        />
      }
      contentStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  header: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
