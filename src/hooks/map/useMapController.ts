import { useMemo, useRef, useState, type RefObject } from 'react';
import type { MapHandle, MapViewport } from '../../platform/map';
import {
  clampZoom,
  getBoundsCenter,
  getFittingZoom,
  MAX_FITTING_ZOOM,
} from '../../services/map/mapCamera';
import type { GeoBounds, GeoPoint } from '../../types/geo';
import { useLocationFix, type LocationState } from '../location/useLocationFix';
import { usePositionFollowing } from './usePositionFollowing';

const POINT_ZOOM = 15;

/** The commands have no effect while the controller's `viewport` is null. */
interface CameraCommands {
  /** Centres `point` and zooms in to `minZoom` if the map is further out. */
  showPoint(point: GeoPoint, minZoom?: number): void;
  showBounds(bounds: GeoBounds, minZoom?: number): void;
  changeZoom(zoomChange: number): void;
}

export interface MapController {
  /** Null until the map is ready. */
  viewport: MapViewport | null;
  location: LocationState;
  /** Keeps its identity. */
  camera: CameraCommands;
  /** Centres the user's `position` and follows later fixes until the map is moved away. */
  followPosition(position: GeoPoint): void;
  mapRef: RefObject<MapHandle | null>;
  onViewportChange(viewport: MapViewport): void;
}

/** The state that a screen shares with its `GroundMap`. Runs the GPS while the screen is visible. */
export function useMapController(): MapController {
  const mapRef = useRef<MapHandle>(null);
  const viewportRef = useRef<MapViewport>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const location = useLocationFix();

  const camera = useMemo((): CameraCommands => {
    function moveCamera(center: GeoPoint | null, getZoom: (current: MapViewport) => number): void {
      const current = viewportRef.current;
      if (current) {
        const zoom = clampZoom(getZoom(current));
        mapRef.current?.moveCamera({ center: center ?? current.center, zoom });
      }
    }
    return {
      showPoint: (point, minZoom = POINT_ZOOM) =>
        moveCamera(point, current => Math.max(current.zoom, minZoom)),
      showBounds: (bounds, minZoom = 0) =>
        moveCamera(getBoundsCenter(bounds), current =>
          Math.min(Math.max(getFittingZoom(bounds, current), minZoom), MAX_FITTING_ZOOM),
        ),
      changeZoom: zoomChange => moveCamera(null, current => Math.round(current.zoom) + zoomChange),
    };
  }, []);
  const followPosition = usePositionFollowing(viewport, location.fix, camera.showPoint);

  function onViewportChange(nextViewport: MapViewport): void {
    viewportRef.current = nextViewport;
    setViewport(nextViewport);
  }

  return { viewport, location, camera, followPosition, mapRef, onViewportChange };
}
