import { useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';

const MIN_TAP_INTERVAL_MS = 400;

interface Tap {
  controlId: string;
  timestampMs: number;
  pageX: number;
  pageY: number;
}

interface PressHandlers {
  onTouchStart(event: GestureResponderEvent): void;
  onPress(): void;
}

/** Shared by all controls, because the first tap may replace the control under the thumb. */
let lastAcceptedTap: Tap | undefined;

function isDoubleTap(firstTap: Tap, secondTap: Tap): boolean {
  return (
    Math.abs(secondTap.timestampMs - firstTap.timestampMs) < MIN_TAP_INTERVAL_MS &&
    Math.hypot(secondTap.pageX - firstTap.pageX, secondTap.pageY - firstTap.pageY) < MIN_TOUCH_SIZE
  );
}

/** Ignores the second tap of a gloved thumb. `isRepeatable` accepts it on the same control. */
export function useDoubleTapGuard(onPress: () => void, isRepeatable: boolean): PressHandlers {
  const controlId = useId();
  const tapRef = useRef<Tap>(null);
  return {
    onTouchStart({ timeStamp, nativeEvent }) {
      const { pageX, pageY } = nativeEvent.changedTouches[0];
      tapRef.current = { controlId, timestampMs: timeStamp, pageX, pageY };
    },
    onPress() {
      // Null for a press from a screen reader, a keyboard or a mouse.
      const tap = tapRef.current;
      tapRef.current = null;
      const isRepetition = isRepeatable && lastAcceptedTap?.controlId === controlId;
      if (!tap || !lastAcceptedTap || isRepetition || !isDoubleTap(lastAcceptedTap, tap)) {
        lastAcceptedTap = tap ?? lastAcceptedTap;
        onPress();
      }
    },
  };
}
