import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useDoubleTapGuard } from '../../hooks/common/useDoubleTapGuard';
import { MIN_TOUCH_SIZE } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  /** Counts every one of several quick taps, as a stepper must. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: minimum touch size, pressed feedback and disabled appearance. */
export function Touchable({
  style,
  disabled,
  onPress,
  isRepeatable = false,
  ...pressableProps
}: TouchableProps): ReactElement {
  const pressHandlers = useDoubleTapGuard(onPress, isRepeatable);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      {...pressHandlers}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
