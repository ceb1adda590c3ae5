import { useIsFocused } from '@react-navigation/native';
import { useIsForeground } from './useIsForeground';

/** True while the enclosing screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isForeground = useIsForeground();
  return useIsFocused() && isForeground;
}
