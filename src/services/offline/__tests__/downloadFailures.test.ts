import { TILE_BYTES } from '../../../../test/fakes/fakeTileService';
import { createOfflineHarness } from '../../../../test/support/createOfflineHarness';
import { getTileFileName } from '../tileFiles';
import { getTileAtPoint, unprojectFromGrid } from '../tileGrid';

jest.useFakeTimers();

const INTERIOR_TILE_NAME = getTileFileName(getTileAtPoint({ lat: 45.925, lon: 14.94 }, 17));
const WMS_EXCEPTION = { status: 200, data: Buffer.from('<ServiceExceptionReport/>') };

/** The fake grounds end at 45.94° N, which stands for the state border. */
const crossesBorder = tile => unprojectFromGrid(tile).lat > 45.94;

test('retries a tile after status 504', async () => {
  const { saveGround, getAreasAfter, listFileNames, tileService } = createOfflineHarness();
  let attemptCount = 0;
  tileService.overrideResponse = tile =>
    getTileFileName(tile) === INTERIOR_TILE_NAME && ++attemptCount < 3 && { status: 504 };
  const expectedNames = await saveGround('9003');
  expect(await getAreasAfter()).toMatchObject([{ status: 'complete' }]);
  expect(await listFileNames('saved')).toEqual(expectedNames);
});

test.each([
  ['a WMS exception', WMS_EXCEPTION],
  ['an empty body', { status: 200, data: new ArrayBuffer(0) }],
  ['a truncated image', { status: 200, data: TILE_BYTES.slice(0, 600).buffer }],
  ['an image with an error status', { status: 503, data: TILE_BYTES.buffer }],
])('%s is not stored, and leaves the area incomplete', async (_description, response) => {
  const { saveGround, getAreasAfter, listFileNames, tileService } = createOfflineHarness();
  tileService.overrideResponse = tile => getTileFileName(tile) === INTERIOR_TILE_NAME && response;
  const allNames = await saveGround('9003');
  expect(await getAreasAfter()).toMatchObject([{ status: 'interrupted', progressPercent: 99 }]);
  expect(await listFileNames('saved')).toEqual(
    allNames.filter(name => name !== INTERIOR_TILE_NAME),
  );
});

test.each([
  ['a WMS exception', () => WMS_EXCEPTION],
  ['status 504', () => ({ status: 504 })],
  ['a connection reset', () => Promise.reject(new Error('ECONNRESET'))],
])(
  'a border ground completes when tiles abroad always get %s',
  async (_description, getResponse) => {
    const { saveGround, getAreasAfter, listFileNames, tileService } = createOfflineHarness();
    tileService.overrideResponse = tile => crossesBorder(tile) && getResponse();
    const allNames = await saveGround('9001');
    expect(await getAreasAfter()).toMatchObject([{ status: 'complete', progressPercent: 100 }]);
    const failedNames = new Set(
      tileService.requestedTiles.filter(crossesBorder).map(getTileFileName),
    );
    expect(failedNames.size).toBeGreaterThan(40);
    expect(await listFileNames('saved')).toEqual(allNames.filter(name => !failedNames.has(name)));
  },
);

test('an outage while only border tiles remain does not complete the area', async () => {
  const { saveGround, getAreasAfter, tileService } = createOfflineHarness();
  tileService.overrideResponse = tile => crossesBorder(tile) && { status: 504 };
  await saveGround('9003');
  await getAreasAfter(1);
  tileService.overrideResponse = () => ({ status: 504 });
  expect(await getAreasAfter()).toMatchObject([{ status: 'interrupted' }]);
});

test('stops when free space runs low during the download', async () => {
  const { saveGround, getAreasAfter, platform, onError } = createOfflineHarness();
  const { fileSystem } = platform;
  fileSystem.getFreeBytes = async () => (fileSystem.files.size < 20 ? 8e9 : 1e8);
  await saveGround('9003');
  expect(await getAreasAfter()).toMatchObject([{ status: 'storageFailed' }]);
  expect(fileSystem.files.size).toBeLessThan(30);
  expect(onError).toHaveBeenCalledTimes(1);
});

test('a write that fails halfway leaves no file', async () => {
  const { saveGround, getAreasAfter, platform } = createOfflineHarness();
  const { writeBytes, files } = platform.fileSystem;
  platform.fileSystem.writeBytes = async (path, bytes) => {
    await writeBytes(path, bytes.slice(0, 100));
    throw new Error('ENOSPC');
  };
  await saveGround('9003');
  expect(await getAreasAfter()).toMatchObject([{ status: 'storageFailed' }]);
  expect([...files.keys()]).toEqual([]);
});
