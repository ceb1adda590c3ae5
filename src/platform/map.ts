import type { ReactElement, Ref } from 'react';
import type { GeoBounds, GeoPoint } from '../types/geo';

export const MIN_MAP_ZOOM = 5;
export const MAX_MAP_ZOOM = 19;
export const MAP_TILE_SIZE = 256;

export interface MapCamera {
  center: GeoPoint;
  /** Web Mercator zoom level for tiles of `MAP_TILE_SIZE` points. It may be fractional. */
  zoom: number;
}

export interface MapViewport extends MapCamera {
  bounds: GeoBounds;
}

interface MapShape {
  id: string;
  strokeColor: string;
  strokeWidth: number;
}

export interface MapPolygon extends MapShape {
  outerRing: readonly GeoPoint[];
  holes: readonly (readonly GeoPoint[])[];
  fillColor: string;
  /** Draws the polygon above those without this flag. */
  isRaised?: boolean;
}

export interface MapPolyline extends MapShape {
  points: readonly GeoPoint[];
}

export interface MapCircle extends MapShape {
  center: GeoPoint;
  radiusMeters: number;
  fillColor: string;
}

export interface MapMarker {
  /** Must change whenever `content` looks different, because a phone rasterizes `content` once. */
  id: string;
  position: GeoPoint;
  label: string;
  /** Centred on `position`. */
  content: ReactElement;
  zIndex: number;
  /** Without it, pressing the marker counts as pressing the map. */
  onPress?(): void;
}

export interface MapTileLayer {
  id: string;
  minZoom: number;
  /** The highest zoom level for which the source has tiles. */
  maxNativeZoom: number;
  source:
    | {
        kind: 'wms';
        /** Has {minX}, {minY}, {maxX}, {maxY}, {width} and {height}. */
        urlTemplate: string;
      }
    | {
        kind: 'stored';
        /** A `FileSystem` path with {z}, {x} and {y}. */
        pathTemplate: string;
      };
}

export interface MapHandle {
  moveCamera(camera: MapCamera): void;
}

/** A north-up map that fills its parent. It renders an item again only when its identity changes. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  label: string;
  initialCamera: MapCamera;
  /** Drawn in order, the first at the bottom. */
  tileLayers: readonly MapTileLayer[];
  polygons: readonly MapPolygon[];
  polylines: readonly MapPolyline[];
  circles: readonly MapCircle[];
  markers: readonly MapMarker[];
  /** Called when the map is ready, and after each camera movement or resize. */
  onViewportChange(viewport: MapViewport): void;
  onPress(point: GeoPoint): void;
  onLongPress(point: GeoPoint): void;
}
