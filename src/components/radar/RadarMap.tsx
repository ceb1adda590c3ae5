import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { projectBounds, RADAR_VIEW_ASPECT_RATIO } from '../../services/radar/radarProjection';
import type { LoopFrame } from '../../services/radar/radarStorage';
import { colors } from '../../theme';
import type { GeoPoint } from '../../types/geo';
import { RadarOverlay } from './RadarOverlay';

interface RadarMapProps {
  label: string;
  frames: readonly LoopFrame[];
  frameIndex: number;
  point: GeoPoint | null;
}

/** Every frame stays mounted and decoded, because changing the source of an image flickers. */
export function RadarMap({ label, frames, frameIndex, point }: RadarMapProps): ReactElement {
  const [width, setWidth] = useState(0);
  const size = { width, height: width / RADAR_VIEW_ASPECT_RATIO };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.map}
    >
      {frames.map(({ time, uri, bounds }, index) => (
        <Image
          key={time}
          source={{ uri }}
          resizeMode="stretch"
          fadeDuration={0}
          style={[styles.frame, projectBounds(bounds, size), index !== frameIndex && styles.hidden]}
        />
      ))}
      <RadarOverlay {...size} point={point} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    aspectRatio: RADAR_VIEW_ASPECT_RATIO,
    overflow: 'hidden',
    backgroundColor: colors.screenBackground,
  },
  frame: { position: 'absolute' },
  hidden: { opacity: 0 },
});
