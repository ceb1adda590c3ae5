import type { ReactElement, Ref } from 'react';
import type { GeoBounds, GeoPoint } from '../types/geo';

export interface MapCamera {
  center: GeoPoint;
  /** Web Mercator zoom level for 256-point tiles. */
  zoom: number;
}

export interface MapViewport extends MapCamera {
  bounds: GeoBounds;
}

export interface MapPolygon {
  id: string;
  outerRing: readonly GeoPoint[];
  holes: readonly (readonly GeoPoint[])[];
  strokeColor: string;
  strokeWidth: number;
  fillColor: string;
}

export interface MapMarker {
  id: string;
  position: GeoPoint;
  label: string;
  content: ReactElement;
}

export interface MapTileLayer {
  id: string;
  minZoom: number;
  /** The highest zoom level for which the source has tiles. */
  maxNativeZoom: number;
  source:
    | {
        kind: 'wms';
        /** Has {minX}, {minY}, {maxX}, {maxY}, {width} and {height}. */ urlTemplate: string;
      }
    | { kind: 'stored'; /** A `FileSystem` path with {z}, {x} and {y}. */ pathTemplate: string };
}

export interface MapHandle {
  moveCamera(camera: MapCamera): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialCamera: MapCamera;
  /** Drawn in order, the first at the bottom. */
  tileLayers: readonly MapTileLayer[];
  polygons: readonly MapPolygon[];
  markers: readonly MapMarker[];
  onViewportChange(viewport: MapViewport): void;
  onPress(point: GeoPoint): void;
  onLongPress(point: GeoPoint): void;
  onMarkerPress(markerId: string): void;
}
