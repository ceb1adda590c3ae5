import type { Tile } from '../../src/services/offline/tileGrid';
import type { FakeResponse, RequestHandler } from './fakeHttpClient';

const HALF_WORLD_METERS = 20_037_508.342789;

/** 1,000 bytes between the markers of a JPEG. */
export const TILE_BYTES = new Uint8Array([0xff, 0xd8, 0xff, ...new Uint8Array(995), 0xff, 0xd9]);

function getRequestedTile(url: URL): Tile {
  const [minX, , maxX, maxY] = url.searchParams.get('BBOX')!.split(',').map(Number);
  const tileMeters = maxX - minX;
  return {
    x: Math.round((HALF_WORLD_METERS + minX) / tileMeters),
    y: Math.round((HALF_WORLD_METERS - maxY) / tileMeters),
    z: Math.round(Math.log2((2 * HALF_WORLD_METERS) / tileMeters)),
  };
}

/** Answers WMS requests with `TILE_BYTES`, unless `overrideResponse` returns a response. */
export function installFakeTileService(requestHandlers: RequestHandler[]) {
  const service = {
    requestedTiles: [] as Tile[],
    overrideResponse: (_tile: Tile): FakeResponse | Promise<FakeResponse> | false => false,
  };
  requestHandlers.push(({ url }) => {
    if (!url.pathname.endsWith('/wms')) {
      return undefined;
    }
    const tile = getRequestedTile(url);
    service.requestedTiles.push(tile);
    return service.overrideResponse(tile) || { status: 200, data: TILE_BYTES.buffer };
  });
  return service;
}

export function createStalledResponse(): Promise<FakeResponse> {
  return new Promise(() => {});
}
