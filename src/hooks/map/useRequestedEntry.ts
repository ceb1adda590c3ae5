import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Entry } from '../../types/entry';
import { useEntry } from '../entries/useEntry';

/** Shows the entry of the route's `entryId` and clears the parameter, so that it can be sent again. */
export function useRequestedEntry(
  entryId: string | null | undefined,
  showEntry: (entry: Entry) => void,
): void {
  const navigation = useNavigation();
  const { data: entry, isFetching } = useEntry(entryId);
  useEffect(() => {
    if (entry && !isFetching) {
      showEntry(entry);
      navigation.dispatch(CommonActions.setParams({ entryId: undefined }));
    }
  }, [entry, isFetching, navigation, showEntry]);
}
