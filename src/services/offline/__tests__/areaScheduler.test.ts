import { createStalledResponse, TILE_BYTES } from '../../../../test/fakes/fakeTileService';
import { buildViewport } from '../../../../test/support/buildViewport';
import { createOfflineHarness } from '../../../../test/support/createOfflineHarness';
import { startAreaScheduler } from '../areaScheduler';
import { cacheViewportTiles } from '../cacheViewportTiles';
import { getOfflineServices } from '../offlineServices';

jest.useFakeTimers();

const stallFinestLevel = ({ z }) => z === 17 && createStalledResponse();

test('saves each tile of a ground once, also after a double press', async () => {
  const { saveGround, getAreasAfter, listFileNames, tileService } = createOfflineHarness();
  const [expectedNames] = await Promise.all([saveGround('9003'), saveGround('9003')]);
  expect(await getAreasAfter()).toMatchObject([
    { status: 'complete', progressPercent: 100, sizeBytes: expectedNames.length * 1_000 },
  ]);
  expect(await listFileNames('saved')).toEqual(expectedNames);
  expect(tileService.requestedTiles).toHaveLength(expectedNames.length);
});

test('two areas and the viewed-tile cache share two concurrent requests', async () => {
  const { saveGround, getAreasAfter, services, tileService } = createOfflineHarness();
  let activeCount = 0;
  let maxActiveCount = 0;
  tileService.overrideResponse = async () => {
    maxActiveCount = Math.max(maxActiveCount, ++activeCount);
    await new Promise(resolve => setTimeout(resolve, 100));
    activeCount -= 1;
    return { status: 200, data: TILE_BYTES.buffer };
  };
  await saveGround('9003');
  await saveGround('9001');
  const viewport = buildViewport({ center: { lat: 46.05, lon: 14.5 }, zoom: 15 });
  const caching = cacheViewportTiles(services, viewport, new AbortController().signal);
  await getAreasAfter(3_000);
  expect(await caching).toBe(true);
  expect(maxActiveCount).toBe(2);
});

test('after a restart, requests only the missing tiles', async () => {
  const { platform, tileService, ...harness } = createOfflineHarness();
  tileService.overrideResponse = stallFinestLevel;
  const expectedNames = await harness.saveGround('9003');
  await harness.getAreasAfter(1);
  harness.stopScheduler();

  Object.assign(tileService, { overrideResponse: () => false, requestedTiles: [] });
  startAreaScheduler(getOfflineServices({ ...platform }), jest.fn());
  expect(await harness.getAreasAfter()).toMatchObject([{ status: 'complete' }]);
  expect(await harness.listFileNames('saved')).toEqual(expectedNames);
  expect(tileService.requestedTiles.filter(({ z }) => z < 17)).toEqual([]);
});

test('a paused area makes no request until the user resumes it', async () => {
  const { saveGround, getAreasAfter, services, tileService, device } = createOfflineHarness();
  tileService.overrideResponse = stallFinestLevel;
  await saveGround('9003');
  await services.areas.updateArea((await getAreasAfter(1))[0], { status: 'paused' });
  Object.assign(tileService, { overrideResponse: () => false, requestedTiles: [] });
  device.updateState({ isOnline: true });
  const [pausedArea] = await getAreasAfter();
  expect(pausedArea.status).toBe('paused');
  expect(tileService.requestedTiles).toEqual([]);

  await services.areas.updateArea(pausedArea, { status: 'downloading' });
  expect(await getAreasAfter()).toMatchObject([{ status: 'complete' }]);
});

test('waits while offline and continues when the connection returns', async () => {
  const { saveGround, getAreasAfter, tileService, device } = createOfflineHarness();
  tileService.overrideResponse = stallFinestLevel;
  await saveGround('9003');
  await getAreasAfter(1);
  device.updateState({ isOnline: false });
  tileService.overrideResponse = () => false;
  expect(await getAreasAfter()).toMatchObject([{ status: 'downloading' }]);
  device.updateState({ isOnline: true });
  expect(await getAreasAfter()).toMatchObject([{ status: 'complete' }]);
});

test('a connection that delivers nothing interrupts the area until the app is reopened', async () => {
  const { saveGround, getAreasAfter, tileService, device } = createOfflineHarness();
  tileService.overrideResponse = createStalledResponse;
  await saveGround('9003');
  expect(await getAreasAfter()).toMatchObject([{ status: 'interrupted' }]);
  expect(tileService.requestedTiles.length).toBeLessThanOrEqual(30);

  tileService.overrideResponse = () => false;
  device.updateState({ isForeground: false });
  device.updateState({ isForeground: true });
  expect(await getAreasAfter()).toMatchObject([{ status: 'complete' }]);
});

test('deleting an area keeps the tiles of an overlapping one', async () => {
  const { saveGround, getAreasAfter, listFileNames, services } = createOfflineHarness();
  await saveGround('9002');
  const expectedNames = await saveGround('9003');
  const [outerArea, enclaveArea] = await getAreasAfter();
  await services.areas.markForDeletion(outerArea.id);
  expect(await getAreasAfter()).toEqual([enclaveArea]);
  expect(await listFileNames('saved')).toEqual(expectedNames);
});

test('cancelling a running download deletes its tiles without waiting for a timeout', async () => {
  const { services, tileService, ...harness } = createOfflineHarness();
  tileService.overrideResponse = stallFinestLevel;
  await harness.saveGround('9003');
  await services.areas.markForDeletion((await harness.getAreasAfter(1))[0].id);
  expect(await harness.getAreasAfter(1)).toEqual([]);
  expect(await harness.listFileNames('saved')).toEqual([]);
});

test('an area restored from a backup without its tiles does not count as saved', async () => {
  const { saveGround, getAreasAfter, platform, stopScheduler } = createOfflineHarness();
  await saveGround('9003');
  await getAreasAfter();
  stopScheduler();
  await platform.fileSystem.deletePath(platform.fileSystem.offlineDirectory);
  startAreaScheduler(getOfflineServices({ ...platform }), jest.fn());
  expect(await getAreasAfter()).toMatchObject([{ status: 'paused', progressPercent: 0 }]);
});
