import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Fills its parent. A pinch or a double tap zooms the content, and a drag moves it. */
export function ZoomableView({ children }: { children: ReactNode }): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  // The offsets are in unscaled units, so that a pinch keeps the centre of the view in position.
  const [{ scale, offsetX, offsetY }, setZoom] = useState({ scale: 1, offsetX: 0, offsetY: 0 });

  function changeZoom(scaleFactor: number, changeX = 0, changeY = 0): void {
    setZoom(zoom => {
      const nextScale = clampValue(zoom.scale * scaleFactor, 1, MAX_SCALE);
      const limitX = (size.width - size.width / nextScale) / 2;
      const limitY = (size.height - size.height / nextScale) / 2;
      return {
        scale: nextScale,
        offsetX: clampValue(zoom.offsetX + changeX / zoom.scale, -limitX, limitX),
        offsetY: clampValue(zoom.offsetY + changeY / zoom.scale, -limitY, limitY),
      };
    });
  }

  const gesture = useSimultaneousGestures(
    usePinchGesture({ disableReanimated: true, onUpdate: event => changeZoom(event.scaleChange) }),
    usePanGesture({
      disableReanimated: true,
      enabled: scale > 1,
      onUpdate: event => changeZoom(1, event.changeX, event.changeY),
    }),
    useTapGesture({
      disableReanimated: true,
      numberOfTaps: 2,
      maxDistance: 40,
      onActivate: ({ x, y }) =>
        changeZoom(scale > 1 ? 0 : DOUBLE_TAP_SCALE, size.width / 2 - x, size.height / 2 - y),
    }),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={event => setSize(event.nativeEvent.layout)}
        style={styles.frame}
      >
        <View
          style={[
            styles.frame,
            { transform: [{ scale }, { translateX: offsetX }, { translateY: offsetY }] },
          ]}
        >
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
