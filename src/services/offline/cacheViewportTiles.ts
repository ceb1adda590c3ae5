import type { MapViewport } from '../../platform/map';
import type { OfflineServices } from './offlineServices';
import { processTiles } from './tileClient';
import { getTileFileName, getTilePath, hasFreeSpace } from './tileFiles';
import { getTileAtPoint, MAX_STORED_ZOOM, type Tile } from './tileGrid';
import { getBoundsRanges, listRangeTiles } from './tileRanges';

const REQUEST_TIMEOUT_MS = 8_000;
const MAX_UNANSWERED_REQUESTS = 2;

/** At a fractional zoom, map renderers differ in whether they round it or truncate it. */
function getDisplayedLevels(zoom: number): number[] {
  const storedZoom = Math.min(zoom, MAX_STORED_ZOOM);
  return [...new Set([Math.floor(storedZoom), Math.round(storedZoom)])];
}

/**
 * Stores the orthophoto tiles of `viewport`; the native map does not expose those that it loads.
 * Resolves to whether the service responded. To determine that, the centre tile is requested even
 * when it is already stored.
 */
export async function cacheViewportTiles(
  { fileSystem, fetchTile, viewedTiles }: OfflineServices,
  { bounds, center, zoom }: MapViewport,
  signal: AbortSignal,
): Promise<boolean> {
  const levels = getDisplayedLevels(zoom);
  const centerTile = getTileAtPoint(center, levels[0]);
  const otherTiles = levels
    .flatMap(z => listRangeTiles(getBoundsRanges(bounds, z), z))
    .filter(tile => getTileFileName(tile) !== getTileFileName(centerTile));
  const canStoreTiles = await hasFreeSpace(fileSystem, 0);
  let hasResponse = false;
  let unansweredCount = 0;

  async function cacheTile(tile: Tile): Promise<void> {
    const shouldStore =
      canStoreTiles &&
      !(await viewedTiles.touchTile(tile)) &&
      !(await fileSystem.getFileInfo(getTilePath(fileSystem, 'saved', tile)));
    if (!shouldStore && tile !== centerTile) {
      return;
    }
    const result = await fetchTile(tile, { signal, timeout: REQUEST_TIMEOUT_MS });
    hasResponse ||= result !== 'noResponse';
    unansweredCount = result === 'noResponse' ? unansweredCount + 1 : 0;
    if (shouldStore && typeof result !== 'string') {
      await viewedTiles.addTile(tile, result);
    }
  }

  const shouldStop = (): boolean => signal.aborted || unansweredCount >= MAX_UNANSWERED_REQUESTS;
  await processTiles([centerTile, ...otherTiles], shouldStop, cacheTile);
  return hasResponse;
}
