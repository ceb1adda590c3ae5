import * as leaflet from 'leaflet';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useState,
  type CSSProperties,
  type ReactPortal,
} from 'react';
import { createPortal } from 'react-dom';
import { usePlatform } from '../../../src/context/PlatformContext';
import type {
  MapCircle,
  MapMarker,
  MapPolygon,
  MapPolyline,
  MapTileLayer,
} from '../../../src/platform/map';
import { RAISED_PANE } from './createLeafletMap';
import { createLeafletTileLayer } from './createLeafletTileLayer';
import { convertToLatLng } from './leafletGeometry';

type MapShape = MapPolygon | MapPolyline | MapCircle;

/** Leaflet adds a marker's vertical pixel position to its z-index. */
const MARKER_Z_INDEX_STEP = 10_000;

export const LeafletMapContext = createContext<leaflet.Map | null>(null);

/** Keeps a layer on the map, and replaces it whenever `version` changes. */
function useLeafletLayer(createLayer: () => leaflet.Layer, version: unknown): void {
  const map = use(LeafletMapContext)!;
  const createCurrentLayer = useEffectEvent(createLayer);
  useEffect(() => {
    const layer = createCurrentLayer().addTo(map);
    return () => void layer.remove();
  }, [map, version]);
}

function createPath(shape: MapShape): leaflet.Path {
  const { strokeColor: color, strokeWidth: weight } = shape;
  const stroke = { color, weight, interactive: false, pane: RAISED_PANE };
  if ('points' in shape) {
    return leaflet.polyline(shape.points.map(convertToLatLng), stroke);
  }
  const options = { ...stroke, fillColor: shape.fillColor, fillOpacity: 1 };
  if ('center' in shape) {
    return leaflet.circle(convertToLatLng(shape.center), {
      ...options,
      radius: shape.radiusMeters,
    });
  }
  return leaflet.polygon(
    [shape.outerRing, ...shape.holes].map(ring => ring.map(convertToLatLng)),
    { ...options, pane: shape.isRaised ? RAISED_PANE : 'overlayPane' },
  );
}

export function LeafletShape({ shape }: { shape: MapShape }): null {
  useLeafletLayer(() => createPath(shape), shape);
  return null;
}

export function LeafletTileLayer(props: { layer: MapTileLayer; layerIndex: number }): null {
  const platform = usePlatform();
  useLeafletLayer(
    () => createLeafletTileLayer(platform, props.layer, props.layerIndex),
    JSON.stringify(props),
  );
  return null;
}

export function LeafletMarker({ marker }: { marker: MapMarker }): ReactPortal {
  const { position, label, zIndex } = marker;
  const isPressable = !!marker.onPress;
  const [element] = useState(() => document.createElement('div'));

  useLeafletLayer(
    () =>
      leaflet
        .marker(convertToLatLng(position), {
          icon: leaflet.divIcon({ html: element, className: '', iconSize: [0, 0] }),
          zIndexOffset: zIndex * MARKER_Z_INDEX_STEP,
          interactive: isPressable,
          keyboard: false,
        })
        // A marker without a click listener passes the click on to the map.
        .on('click', () => {}),
    JSON.stringify([position, zIndex, isPressable]),
  );

  return createPortal(
    isPressable ? (
      <button aria-label={label} style={MARKER_STYLE} onClick={() => marker.onPress?.()}>
        {marker.content}
      </button>
    ) : (
      <div role="img" aria-label={label} style={MARKER_STYLE}>
        {marker.content}
      </div>
    ),
    element,
  );
}

const MARKER_STYLE: CSSProperties = {
  position: 'absolute',
  width: 'max-content',
  padding: 0,
  border: 0,
  background: 'none',
  cursor: 'pointer',
  transform: 'translate(-50%, -50%)',
};
