import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useEntryPages } from '../../hooks/entries/useEntryPages';
import type { EntryFilter } from '../../services/entries/entryFilter';
import { spacing } from '../../theme';
import type { Entry } from '../../types/entry';
import { LoadErrorState } from '../common/LoadErrorState';
import { LoadingState } from '../common/LoadingState';
import { EntryCard } from './EntryCard';

// Anchoring on the first visible row would scroll a new first row, or the header, out of view.
const SCROLL_ANCHORING = { disabled: true };

interface EntryListProps {
  filter: EntryFilter;
  /** Pass a stable function: a new one renders every visible row again. */
  onEntryPress(entry: Entry): void;
  /** Scrolls with the rows and stays mounted in every state. */
  header?: ReactElement;
  emptyState: ReactElement;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The entries that match `filter`, newest first, virtualized and loaded page by page. */
export function EntryList({
  filter,
  onEntryPress,
  header,
  emptyState,
  contentStyle,
}: EntryListProps): ReactElement {
  const { data, isPending, isFetching, isError, hasNextPage, fetchNextPage, refetch } =
    useEntryPages(filter);

  const renderEntry = useCallback(
    ({ item }: { item: Entry }) => (
      <View style={styles.row}>
        <EntryCard entry={item} onPress={onEntryPress} />
      </View>
    ),
    [onEntryPress],
  );

  function renderStatus(): ReactElement | null {
    if (isError) {
      return <LoadErrorState onRetry={refetch} />;
    }
    if (isPending || hasNextPage) {
      return <LoadingState />;
    }
    return data.length === 0 ? emptyState : null;
  }

  return (
    <FlashList
      data={data}
      keyExtractor={entry => entry.id}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      ListFooterComponent={renderStatus()}
      onEndReached={hasNextPage && !isFetching ? fetchNextPage : undefined}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
});
