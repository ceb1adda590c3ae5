import { useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

interface ViewportPresence {
  isInViewport: boolean;
  /** For the last child of the scroll view. */
  onLayout(event: LayoutChangeEvent): void;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** Tracks whether the last child of a scroll view has been scrolled out of view. */
export function useViewportPresence(): ViewportPresence {
  const childHeight = useRef(0);
  const [isInViewport, setIsInViewport] = useState(true);
  return {
    isInViewport,
    onLayout(event) {
      childHeight.current = event.nativeEvent.layout.height;
    },
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      setIsInViewport(
        contentOffset.y + layoutMeasurement.height > contentSize.height - childHeight.current,
      );
    },
  };
}
