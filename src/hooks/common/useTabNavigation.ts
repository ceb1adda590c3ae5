import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { TabParamList } from '../../navigation/routes';

type OpenTab = <Name extends keyof TabParamList>(screen: Name, params?: TabParamList[Name]) => void;

/** Returns a function that closes all stacked screens and shows a tab. */
export function useTabNavigation(): OpenTab {
  const navigation = useNavigation();
  return useCallback(
    (screen, params) =>
      navigation.dispatch(
        CommonActions.navigate(
          'Main',
          { screen: 'Tabs', params: { screen, params } },
          { pop: true },
        ),
      ),
    [navigation],
  );
}
