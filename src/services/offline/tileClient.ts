import { Semaphore } from 'async-mutex';
import type { PlatformServices } from '../../platform/PlatformServices';
import { isCompleteImage } from './isCompleteImage';
import type { Tile } from './tileGrid';
import { buildOrthophotoUrl } from './tileUrls';

const MAX_CONCURRENT_REQUESTS = 2;

/** `badResponse`: an error status, or a body that is not a complete image. */
export type TileFailure = 'noResponse' | 'badResponse';

export type FetchTile = (
  tile: Tile,
  options: { signal: AbortSignal; timeout: number },
) => Promise<Uint8Array | TileFailure>;

/** All callers of the returned function share `MAX_CONCURRENT_REQUESTS`. */
export function createTileClient({
  httpClient,
  tileServiceUrl,
}: Pick<PlatformServices, 'httpClient' | 'tileServiceUrl'>): FetchTile {
  const semaphore = new Semaphore(MAX_CONCURRENT_REQUESTS);
  return async (tile, options) => {
    const response = await semaphore
      .runExclusive(() =>
        httpClient.get<ArrayBuffer>(buildOrthophotoUrl(tileServiceUrl, tile), {
          ...options,
          responseType: 'arraybuffer',
          validateStatus: () => true,
        }),
      )
      .catch(() => null);
    if (!response) {
      return 'noResponse';
    }
    const bytes = new Uint8Array(response.data);
    return response.status === 200 && isCompleteImage(bytes) ? bytes : 'badResponse';
  };
}

/**
 * Calls `processTile` for `MAX_CONCURRENT_REQUESTS` tiles at a time, until `shouldStop` returns true
 * or a call rejects. Settles only after every started call has settled.
 */
export async function processTiles(
  tiles: readonly Tile[],
  shouldStop: () => boolean,
  processTile: (tile: Tile) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  let nextIndex = 0;
  async function runWorker(): Promise<void> {
    while (nextIndex < tiles.length && errors.length === 0 && !shouldStop()) {
      await processTile(tiles[nextIndex++]).catch(error => errors.push(error));
    }
  }
  await Promise.all(Array.from({ length: MAX_CONCURRENT_REQUESTS }, runWorker));
  if (errors.length > 0) {
    throw errors[0];
  }
}
