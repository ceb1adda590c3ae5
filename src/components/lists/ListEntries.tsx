import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EntryFilter } from '../../services/entries/entryFilter';
import type { ListSummary } from '../../services/lists/listRepository';
import { colors, radii, spacing } from '../../theme';
import type { Entry } from '../../types/entry';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { ScrollContent } from '../common/ScrollContent';
import { EntryFilterBar } from '../entries/EntryFilterBar';
import { EntryList } from '../entries/EntryList';

const ADD_BUTTON_SIZE = 56;

/** The body of List detail: search, type filter, entries and the button that adds one. */
export function ListEntries({ list, entryCount }: ListSummary): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<EntryFilter>({});
  const openEntry = useCallback(
    (entry: Entry) => navigation.navigate('EntryDetail', { entryId: entry.id }),
    [navigation],
  );
  const addAction = {
    icon: 'plus',
    label: t('lists.addEntry'),
    onPress: () => navigation.navigate('EntryEditor', { preset: { listId: list.id } }),
  } as const;

  if (entryCount === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="map-marker-plus-outline"
          title={t('lists.noEntriesTitle')}
          message={t('lists.noEntriesMessage')}
          action={addAction}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <EntryList
        filter={{ ...filter, listId: list.id }}
        onEntryPress={openEntry}
        header={
          <View style={styles.header}>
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
      <IconButton {...addAction} color="textOnBright" iconSize={30} style={styles.addButton} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: ADD_BUTTON_SIZE + spacing.xl },
  header: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  addButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
