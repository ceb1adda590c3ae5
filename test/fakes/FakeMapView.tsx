import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';
import type { MapViewProps } from '../../src/platform/map';
import { buildViewport } from '../support/buildViewport';

/** Renders markers as labelled elements. `test/support/mapActions` reads and drives the rest. */
export function FakeMapView({ ref, ...props }: MapViewProps) {
  const [viewport, setViewport] = useState(() => buildViewport(props.initialCamera));
  const onViewportChange = useEffectEvent(props.onViewportChange);
  const moveCamera = camera => setViewport(buildViewport(camera));

  useImperativeHandle(ref, () => ({ moveCamera }));
  useEffect(() => onViewportChange(viewport), [viewport]);

  return (
    <View testID="map" aria-label={props.label} mapState={{ ...props, viewport, moveCamera }}>
      {props.markers.map(marker => (
        <Pressable
          key={marker.id}
          role={marker.onPress ? 'button' : 'img'}
          aria-label={marker.label}
          onPress={() => (marker.onPress ? marker.onPress() : props.onPress(marker.position))}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}
