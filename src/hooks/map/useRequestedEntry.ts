import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { TabParamList } from '../../navigation/routes';
import { useEntry } from '../entries/useEntry';
import type { MapPanelState } from './useMapPanel';

/** Shows the entry of the route's `entryId` and clears the parameter, so that it can be sent again. */
export function useRequestedEntry(
  params: TabParamList['Map'] | null,
  showEntry: MapPanelState['showEntry'],
): void {
  const navigation = useNavigation();
  const { data: entry, isFetching } = useEntry(params?.entryId);
  const panelKind = params?.panelKind;
  useEffect(() => {
    if (entry && !isFetching) {
      showEntry(entry, panelKind);
      navigation.dispatch(CommonActions.setParams({ entryId: undefined, panelKind: undefined }));
    }
  }, [entry, isFetching, navigation, panelKind, showEntry]);
}
