import type { StyleProp, ViewStyle } from 'react-native';

// PENDING(exchange)
/** A secondary button that runs the whole import flow. */
export function ImportButton(_props: { style?: StyleProp<ViewStyle> }): null {
  return null;
}
