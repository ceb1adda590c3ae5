import type { FileSystem } from '../../platform/storage';
import { ESTIMATED_TILE_BYTES } from './areaPlan';
import type { DownloadProgress } from './offlineArea';
import { processTiles, type FetchTile, type TileFailure } from './tileClient';
import { getTilePath, hasFreeSpace, writeTileFile } from './tileFiles';
import type { Tile } from './tileGrid';
import { waitForDelay } from './waitForDelay';

/** Longer than the 30 s after which the service answers a stalled request with status 504. */
const REQUEST_TIMEOUT_MS = 40_000;
/** The delays before further passes over the failed tiles. A pass with progress starts them over. */
const RETRY_DELAYS_MS = [1_000, 4_000];
/** The failures since the last received tile at which a pass ends. */
const FAILURE_LIMITS: Record<TileFailure, number> = { noResponse: 4, badResponse: 40 };

interface DownloadOptions {
  fileSystem: FileSystem;
  fetchTile: FetchTile;
  /** False for a tile on or beyond the state border, which the service may never deliver. */
  isTileRequired(tile: Tile): Promise<boolean>;
  /** Called whenever `progressPercent` changes. */
  onProgress(progress: DownloadProgress): Promise<void>;
  signal: AbortSignal;
}

/**
 * Adds the missing `tiles` to the saved store, and resolves to whether all available ones are there.
 * Rejects when the storage is full or fails.
 */
export async function downloadTiles(
  tiles: readonly Tile[],
  { fileSystem, fetchTile, isTileRequired, onProgress, signal }: DownloadOptions,
): Promise<boolean> {
  const requestOptions = { signal, timeout: REQUEST_TIMEOUT_MS };
  const missingTiles = new Set(tiles);
  let sizeBytes = 0;
  let reportedPercent: number | undefined;

  async function checkStoredTile(tile: Tile): Promise<void> {
    const file = await fileSystem.getFileInfo(getTilePath(fileSystem, 'saved', tile));
    if (file?.sizeBytes) {
      missingTiles.delete(tile);
      sizeBytes += file.sizeBytes;
    }
  }

  async function recordCheckpoint(): Promise<void> {
    const progressPercent = Math.floor((100 * (tiles.length - missingTiles.size)) / tiles.length);
    if (progressPercent === reportedPercent || signal.aborted) {
      return;
    }
    reportedPercent = progressPercent;
    await onProgress({ progressPercent, sizeBytes });
    const missingBytes = missingTiles.size * ESTIMATED_TILE_BYTES;
    if (missingBytes > 0 && !(await hasFreeSpace(fileSystem, missingBytes))) {
      throw new Error(`free space is insufficient for missingBytes ${missingBytes}`);
    }
  }

  /** Requests a tile that must exist, to distinguish tiles that the service lacks from an outage. */
  async function isServiceWorking(): Promise<boolean> {
    for (const tile of tiles) {
      if (!missingTiles.has(tile) || (await isTileRequired(tile))) {
        return typeof (await fetchTile(tile, requestOptions)) !== 'string';
      }
    }
    return false;
  }

  async function isTileUnavailable(tile: Tile, failure: TileFailure): Promise<boolean> {
    return !(await isTileRequired(tile)) && (failure === 'badResponse' || isServiceWorking());
  }

  /** Resolves to true when every tile that is still missing is unavailable. */
  async function runPass(): Promise<boolean> {
    let failureCounts = { noResponse: 0, badResponse: 0 };
    let isFailureLimitReached = false;
    let unavailableCount = 0;
    const shouldStop = (): boolean => signal.aborted || isFailureLimitReached;
    await processTiles([...missingTiles], shouldStop, async tile => {
      const result = await fetchTile(tile, requestOptions);
      if (typeof result !== 'string') {
        await writeTileFile(fileSystem, getTilePath(fileSystem, 'saved', tile), result);
        missingTiles.delete(tile);
        sizeBytes += result.length;
        failureCounts = { noResponse: 0, badResponse: 0 };
        await recordCheckpoint();
      } else if (await isTileUnavailable(tile, result)) {
        unavailableCount += 1;
      } else {
        failureCounts[result] += 1;
        isFailureLimitReached ||= failureCounts[result] >= FAILURE_LIMITS[result];
      }
    });
    return unavailableCount === missingTiles.size;
  }

  await processTiles(tiles, () => signal.aborted, checkStoredTile);
  await recordCheckpoint();
  let hasRequiredTiles = await runPass();
  let retryIndex = 0;
  while (missingTiles.size > 0 && retryIndex < RETRY_DELAYS_MS.length && !signal.aborted) {
    const previousMissingCount = missingTiles.size;
    await waitForDelay(RETRY_DELAYS_MS[retryIndex], signal);
    hasRequiredTiles = await runPass();
    retryIndex = missingTiles.size < previousMissingCount ? 0 : retryIndex + 1;
  }
  const isComplete =
    missingTiles.size === 0 || (hasRequiredTiles && !signal.aborted && (await isServiceWorking()));
  if (isComplete) {
    await onProgress({ progressPercent: 100, sizeBytes });
  }
  return isComplete;
}
