import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../../map';
import { convertToLatLng } from './nativeGeometry';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const RASTERIZATION_DELAY_MS = 300;

/** A marker that tracks view changes is rasterized on every frame, so tracking ends once it is drawn. */
export const NativeMarker = memo(({ marker }: { marker: MapMarker }) => {
  const [isDrawn, setIsDrawn] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), RASTERIZATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      identifier={marker.id}
      accessibilityLabel={marker.label}
      coordinate={convertToLatLng(marker.position)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      tracksViewChanges={!isDrawn}
      stopPropagation
    >
      {/* The bitmap takes its size from the first child, which therefore must not be flattened. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
});
