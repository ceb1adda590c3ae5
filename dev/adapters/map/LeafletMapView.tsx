import type { Map as LeafletMap } from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type { MapViewProps } from '../../../src/platform/map';
import { createLeafletMap } from './createLeafletMap';
import { convertToLatLng, readViewport } from './leafletGeometry';
import { LeafletMapContext, LeafletMarker, LeafletShape, LeafletTileLayer } from './LeafletLayers';
import { subscribeToPresses } from './subscribeToPresses';

const CONTAINER_STYLE: CSSProperties = { position: 'absolute', inset: 0, isolation: 'isolate' };

export function LeafletMapView({ ref, ...props }: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMap | null>(null);
  const [initialCamera] = useState(props.initialCamera);
  const onViewportChange = useEffectEvent(props.onViewportChange);
  const onPress = useEffectEvent(props.onPress);
  const onLongPress = useEffectEvent(props.onLongPress);

  useEffect(() => {
    const createdMap = createLeafletMap(containerRef.current!, initialCamera);
    subscribeToPresses(createdMap, { onPress, onLongPress });
    createdMap.on('moveend', () => onViewportChange(readViewport(createdMap)));
    setMap(createdMap);
    onViewportChange(readViewport(createdMap));
    return () => void createdMap.remove();
  }, [initialCamera]);

  useImperativeHandle(ref, () => ({
    moveCamera: ({ center, zoom }) =>
      map?.setView(convertToLatLng(center), zoom, { animate: false }),
  }));

  return (
    <div ref={containerRef} role="region" aria-label={props.label} style={CONTAINER_STYLE}>
      {map && (
        <LeafletMapContext value={map}>
          {props.tileLayers.map((layer, layerIndex) => (
            <LeafletTileLayer key={layer.id} layer={layer} layerIndex={layerIndex} />
          ))}
          {[...props.polygons, ...props.circles, ...props.polylines].map(shape => (
            <LeafletShape key={shape.id} shape={shape} />
          ))}
          {props.markers.map(marker => (
            <LeafletMarker key={marker.id} marker={marker} />
          ))}
        </LeafletMapContext>
      )}
    </div>
  );
}
