import { act, screen, waitFor } from '@testing-library/react-native';
import { encodeGrounds } from '../../scripts/geodata/encodeGrounds';
import { getTileAtPoint } from '../../src/services/offline/tileGrid';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { createRectangleRing } from '../fakes/fakeGroundDataSource';
import {
  createStalledResponse,
  installFakeTileService,
  TILE_BYTES,
} from '../fakes/fakeTileService';
import { getMapState, moveMap, openMapTab, pressMap } from '../support/mapActions';
import {
  openDrawerItem,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  updateDevice,
} from '../support/renderApp';

const GROUND_POINT = { lat: 45.925, lon: 14.94 };
const DISTANT_POINT = { lat: 46.05, lon: 14.5 };
const SAVED_STATUS = /^Saved 15 Jan 2027 · \d+ kB$/;

jest.useFakeTimers();

async function openMap(platformOverrides = {}) {
  const platform = { ...(await createFakePlatform()), ...platformOverrides };
  const tileService = installFakeTileService(platform.requestHandlers);
  await renderApp(platform);
  await openMapTab({ center: GROUND_POINT, zoom: 14 });
  return { platform, tileService };
}

async function startGroundDownload() {
  await pressMap(GROUND_POINT);
  await pressButton('Save for offline');
  await pressButton('Download');
}

/** Whether a stored layer of the map has a file for `point`. */
function showsStoredTile({ fileSystem }, point, zoom) {
  const tile = getTileAtPoint(point, zoom);
  return getMapState().tileLayers.some(({ source }) =>
    fileSystem.files.has(source.pathTemplate?.replace(/\{(\w)\}/g, (_match, axis) => tile[axis])),
  );
}

test('a saved ground shows its orthophoto after a restart without a connection', async () => {
  const { platform } = await openMap();
  await startGroundDownload();
  await screen.findByText(SAVED_STATUS);
  await updateDevice(platform, { isOnline: false });
  await restartApp(platform);
  await openMapTab({ center: GROUND_POINT, zoom: 17 });
  expect(showsStoredTile(platform, GROUND_POINT, 17)).toBe(true);
  expect(getMapState().tileLayers.map(({ source }) => source.kind)).not.toContain('wms');
});

test('saved tiles show on a connection that delivers nothing', async () => {
  const { platform, tileService } = await openMap();
  await startGroundDownload();
  await screen.findByText(SAVED_STATUS);
  tileService.overrideResponse = createStalledResponse;
  await moveMap({ center: GROUND_POINT, zoom: 19 });
  expect(showsStoredTile(platform, GROUND_POINT, 17)).toBe(true);

  await act(() => jest.advanceTimersByTimeAsync(9_000));
  expect(getMapState().tileLayers.map(layer => layer.maxNativeZoom)).toEqual([17, 17, 17]);
});

test('viewed orthophoto remains available offline', async () => {
  const { platform } = await openMap();
  await pressButton('Layers');
  await pressControl('switch', /^Orthophoto/);
  await pressButton('Close');
  await waitFor(() => expect(showsStoredTile(platform, GROUND_POINT, 14)).toBe(true));
  await updateDevice(platform, { isOnline: false });
  expect(showsStoredTile(platform, GROUND_POINT, 14)).toBe(true);
});

test('a download continues after a restart, without the map being opened', async () => {
  const { platform, tileService } = await openMap();
  tileService.overrideResponse = ({ z }) => z === 17 && createStalledResponse();
  await startGroundDownload();
  await screen.findByText(/^Downloading · \d\d%/);
  tileService.overrideResponse = () => false;
  await restartApp(platform);
  await openDrawerItem('Settings');
  expect(await screen.findByText(SAVED_STATUS)).toBeOnTheScreen();
});

test('Settings pauses, resumes and deletes an area', async () => {
  const { platform } = await openMap();
  await updateDevice(platform, { isOnline: false });
  await startGroundDownload();
  await openDrawerItem('Settings');
  await screen.findByText('Clear cache');
  await screen.findByText(/^Waiting for a connection/);
  await pressButton('Pause download: LPN Jelenov Log');
  await updateDevice(platform, { isOnline: true });
  await screen.findByText(/^Paused · 0%/);
  await pressButton('Resume download: LPN Jelenov Log');
  await pressButton('Delete offline map: LPN Jelenov Log');
  await pressButton('Delete');
  await screen.findByText('No saved areas');
  expect([...platform.fileSystem.files.keys()].filter(path => path.includes('saved'))).toEqual([]);
});

test('Clear cache deletes viewed tiles and temporary files, and nothing else', async () => {
  const { platform } = await openMap();
  const { files, writeBytes, documentsDirectory, cacheDirectory } = platform.fileSystem;
  await startGroundDownload();
  await screen.findByText(SAVED_STATUS);
  await writeBytes(`${documentsDirectory}/media/photo.jpg`, TILE_BYTES);
  const expectedPaths = [...files.keys()].filter(path => !path.includes('viewed'));
  await writeBytes(`${cacheDirectory}/exports/list.xlsx`, new Uint8Array(3e6));
  await moveMap({ center: DISTANT_POINT, zoom: 15 });
  await waitFor(() => expect(showsStoredTile(platform, DISTANT_POINT, 15)).toBe(true));

  await openDrawerItem('Settings');
  await screen.findByText('3 MB in use');
  await pressButton('Clear cache');
  await screen.findByText('0 kB in use');
  expect([...files.keys()]).toEqual(expectedPaths);
  expect(screen.getByText(SAVED_STATUS)).toBeOnTheScreen();
});

test('a full phone gets the estimate and an explanation instead of a download', async () => {
  const { platform } = await openMap();
  platform.fileSystem.getFreeBytes = async () => 5e7;
  await pressMap(GROUND_POINT);
  await pressButton('Save for offline');
  await screen.findByText(/does not have enough free space/);
  expect(screen.getByText(/^About \d MB$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Download' })).toBeNull();
});

test('a ground over the size limit offers its visible area', async () => {
  const largeGround = {
    districtCode: '90',
    districtName: 'Vzhodno',
    code: '9005',
    name: 'Veliki Gozd',
    areaHectares: 77_000,
    polygons: [[createRectangleRing(14.8, 45.8, 15.1, 46.1)]],
  };
  await openMap({ groundDataSource: { loadGroundData: async () => encodeGrounds([largeGround]) } });
  await pressMap(GROUND_POINT);
  await moveMap({ center: GROUND_POINT, zoom: 10 });
  await pressButton('Save for offline');
  await screen.findByText(/^You can save up to 150 MB at once/);
  await moveMap({ center: GROUND_POINT, zoom: 16 });
  await pressButton('Download visible area');
  await screen.findByText(SAVED_STATUS);
  expect(screen.getByText('Offline map, part 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save another part' })).toBeOnTheScreen();
});
