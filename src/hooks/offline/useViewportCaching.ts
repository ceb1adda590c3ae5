import { useEffect, useRef, useState } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import type { MapViewport } from '../../platform/map';
import type { TileServiceStatus } from '../../services/offline/buildTileLayers';
import { cacheViewportTiles } from '../../services/offline/cacheViewportTiles';
import { getOfflineServices } from '../../services/offline/offlineServices';
import { useIsOnline } from '../common/useIsOnline';

/** Lets the map load its own tiles first, and skips viewports that the user only passes through. */
const DEBOUNCE_DELAY_MS = 500;

/** Stores the orthophoto of `viewport`, which is null while the map shows no orthophoto. */
export function useViewportCaching(viewport: MapViewport | null): TileServiceStatus {
  const services = getOfflineServices(usePlatform());
  const isOnline = useIsOnline();
  const [isResponsive, setIsResponsive] = useState(true);
  const signalRef = useRef<AbortSignal>(null);

  // Only unmounting aborts: tiles that the user has seen are stored even after the map has moved on.
  useEffect(() => {
    const controller = new AbortController();
    signalRef.current = controller.signal;
    return () => controller.abort();
  }, []);

  useEffect(() => {
    if (!viewport || !isOnline) {
      return undefined;
    }
    const signal = signalRef.current!;
    const timer = setTimeout(async () => {
      // A rejection is a failed cache write: it loses no user data, and the service did respond.
      setIsResponsive(await cacheViewportTiles(services, viewport, signal).catch(() => true));
    }, DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOnline, services, viewport]);

  if (!isOnline) {
    return 'offline';
  }
  return isResponsive || !viewport ? 'available' : 'unresponsive';
}
