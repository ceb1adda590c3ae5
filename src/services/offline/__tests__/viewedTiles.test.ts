import { createStalledResponse, TILE_BYTES } from '../../../../test/fakes/fakeTileService';
import { buildViewport } from '../../../../test/support/buildViewport';
import { createOfflineHarness } from '../../../../test/support/createOfflineHarness';
import { cacheViewportTiles } from '../cacheViewportTiles';
import { createViewedTileCache } from '../viewedTileCache';

jest.useFakeTimers();

function cacheViewport(services, zoom) {
  const viewport = buildViewport({ center: { lat: 45.925, lon: 14.94 }, zoom });
  return cacheViewportTiles(services, viewport, new AbortController().signal);
}

test.each([
  [14.2, ['14']],
  [14.7, ['14', '15']],
  [19, ['17']],
])('zoom %d stores the levels %j', async (zoom, expectedLevels) => {
  const { services, listFileNames } = createOfflineHarness();
  await cacheViewport(services, zoom);
  const levels = (await listFileNames('viewed')).map(name => name.split('-')[0]);
  expect([...new Set(levels)]).toEqual(expectedLevels);
});

test('a cached viewport costs one request', async () => {
  const { services, tileService } = createOfflineHarness();
  await cacheViewport(services, 15);
  tileService.requestedTiles = [];
  expect(await cacheViewport(services, 15)).toBe(true);
  expect(tileService.requestedTiles).toHaveLength(1);
});

test('saved tiles are not cached again', async () => {
  const { services, saveGround, getAreasAfter, listFileNames } = createOfflineHarness();
  await saveGround('9003');
  await getAreasAfter();
  await cacheViewport(services, 17);
  expect(await listFileNames('viewed')).toEqual([]);
});

test('caches no error body', async () => {
  const { services, tileService, listFileNames } = createOfflineHarness();
  tileService.overrideResponse = () => ({ status: 200, data: Buffer.from('<html>Log in</html>') });
  await cacheViewport(services, 15);
  expect(await listFileNames('viewed')).toEqual([]);
});

test('caches nothing on a nearly full device', async () => {
  const { services, listFileNames } = createOfflineHarness();
  services.fileSystem.getFreeBytes = async () => 1e8;
  expect(await cacheViewport(services, 15)).toBe(true);
  expect(await listFileNames('viewed')).toEqual([]);
});

test('reports a connection that delivers nothing', async () => {
  const { services, tileService } = createOfflineHarness();
  tileService.overrideResponse = createStalledResponse;
  const caching = cacheViewport(services, 15);
  await jest.advanceTimersByTimeAsync(16_000);
  expect(await caching).toBe(false);
});

test('evicts the least recently used tiles above maxBytes, also after a restart', async () => {
  const { services, listFileNames } = createOfflineHarness();
  const buildTile = x => ({ x, y: 0, z: 9 });
  const firstCache = createViewedTileCache(services.fileSystem, 3_000);
  for (const x of [1, 2, 3, 4]) {
    await firstCache.addTile(buildTile(x), TILE_BYTES);
    jest.advanceTimersByTime(1_000);
  }
  const secondCache = createViewedTileCache(services.fileSystem, 3_000);
  expect(await secondCache.touchTile(buildTile(1))).toBe(false);
  expect(await secondCache.touchTile(buildTile(2))).toBe(true);
  await secondCache.addTile(buildTile(5), TILE_BYTES);
  expect(await listFileNames('viewed')).toEqual(['9-2-0.jpg', '9-4-0.jpg', '9-5-0.jpg']);
});

test('caches a viewport again after the cache was cleared', async () => {
  const { services, listFileNames } = createOfflineHarness();
  await cacheViewport(services, 15);
  const expectedNames = await listFileNames('viewed');
  await services.viewedTiles.clearTiles();
  expect(await listFileNames('viewed')).toEqual([]);
  await cacheViewport(services, 15);
  expect(await listFileNames('viewed')).toEqual(expectedNames);
});
