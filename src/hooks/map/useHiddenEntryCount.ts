import { useEffect, useEffectEvent, useRef } from 'react';
import { useListSummaries } from '../lists/useListSummaries';
import { useMapLayers } from './useMapLayers';

/** Counts the entries of hidden lists. A list that gains an entry is shown again, with its marker. */
export function useHiddenEntryCount(): number {
  const { data: summaries, isFetching } = useListSummaries();
  const { layers, updateLayers } = useMapLayers();
  const previousCountsRef = useRef(new Map<string, number>());
  const hiddenSummaries =
    summaries?.filter(({ list }) => layers.hiddenListIds.includes(list.id)) ?? [];

  const showGrownLists = useEffectEvent(() => {
    const grownListIds = hiddenSummaries
      .filter(
        ({ list, entryCount }) => entryCount > (previousCountsRef.current.get(list.id) ?? Infinity),
      )
      .map(({ list }) => list.id);
    previousCountsRef.current = new Map(
      summaries?.map(({ list, entryCount }) => [list.id, entryCount]),
    );
    if (grownListIds.length > 0) {
      updateLayers(({ hiddenListIds }) => ({
        hiddenListIds: hiddenListIds.filter(listId => !grownListIds.includes(listId)),
      }));
    }
  });
  // Cached summaries may be outdated while they are being fetched again.
  useEffect(() => {
    if (!isFetching) {
      showGrownLists();
    }
  }, [summaries, isFetching]);

  return hiddenSummaries.reduce((sum, { entryCount }) => sum + entryCount, 0);
}
