import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { seedList } from '../support/factories';
import { getMapState, longPressMap, moveMap, openMapTab, pressMap } from '../support/mapActions';
import { measureCoordinateSpread } from '../support/measureCoordinateSpread';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  updateDevice,
} from '../support/renderApp';

const CENTER = { lat: 45.926, lon: 14.902 };
const DISTANT_CENTER = { lat: 46.05, lon: 14.5 };
const FIX = { lat: 45.92483, lon: 14.9012, accuracyMeters: 6 };

let platform;

beforeEach(async () => {
  platform = await createFakePlatform();
  await seedList(platform.database, 'Hides');
  await renderApp(platform);
  await openMapTab({ center: CENTER, zoom: 15 });
});

async function saveEntry() {
  await pressButton('Save');
  await screen.findByTestId('map');
  const [row] = await platform.database.executeQuery('SELECT * FROM entries');
  return row;
}

async function enableGps() {
  await updateDevice(platform, { permissions: { location: 'granted' } });
  await screen.findByLabelText('Your position');
}

test('acceptance check 3: a long press saves a marker whose three coordinate forms agree', async () => {
  await longPressMap({ lat: 45.92812345, lon: 14.90432198 });
  await enterText('Title', 'Hide 3');
  await saveEntry();
  await screen.findByRole('button', { name: 'Hide 3' });

  await restartApp(platform);
  await openMapTab();
  await pressButton('Hide 3');
  for (const formatName of ['WGS84', 'D48/GK', 'Map link']) {
    await pressButton(new RegExp(`^Copy ${formatName}`));
  }
  const copiedTexts = platform.clipboard.setText.mock.calls.flat();
  expect(copiedTexts[0]).toBe('45.928123, 14.904322');
  expect(measureCoordinateSpread(copiedTexts)).toBeLessThan(1);
});

test('without a fix, "+" records the marked map centre', async () => {
  expect(screen.getByLabelText('Map centre')).toBeVisible();
  await pressButton('New entry');
  expect(await saveEntry()).toMatchObject({ ...CENTER, accuracyMeters: null });
});

test('with a visible fix, "+" records the fix', async () => {
  await enableGps();
  expect(screen.queryByLabelText('Map centre')).toBeNull();
  await pressButton('New entry');
  expect(await saveEntry()).toMatchObject(FIX);
});

test.each([
  ['At my position', FIX],
  ['At the map centre', DISTANT_CENTER],
])('with the fix off screen, "+" offers "%s"', async (label, expectedPosition) => {
  await enableGps();
  await moveMap({ center: DISTANT_CENTER, zoom: 15 });
  await pressButton('New entry');
  await pressButton(label);
  expect(await saveEntry()).toMatchObject(expectedPosition);
});

test('while the GPS has no fix, "+" can wait for it instead of recording the map centre', async () => {
  await enableGps();
  await updateDevice(platform, { locationFailure: 'noFix' });
  await pressButton('New entry');
  await pressButton('At my position');
  await screen.findByLabelText('Title');
  await updateDevice(platform, { locationFailure: null });
  expect(await saveEntry()).toMatchObject(FIX);
});

test('hidden entries are counted, and a hidden list is shown again when it gains an entry', async () => {
  async function addEntry(title, lat) {
    await longPressMap({ ...CENTER, lat });
    await enterText('Title', title);
    await saveEntry();
    expect(await screen.findByRole('button', { name: title })).toBeVisible();
  }
  async function hideList() {
    await pressButton('Layers');
    await pressControl('switch', 'Hides');
    await pressButton('Close');
  }

  await addEntry('Hide 1', 45.924);
  await hideList();
  expect(await screen.findByText('1 entry is hidden')).toBeVisible();
  await addEntry('Hide 2', 45.929);
  await hideList();
  expect(await screen.findByText('2 entries are hidden')).toBeVisible();
  await pressButton('Show all');
  expect(await screen.findByRole('button', { name: 'Hide 1' })).toBeVisible();
});

test('measures a distance and an area, which starts a damage entry', async () => {
  await pressButton('Measure');
  await pressMap({ lat: 45.926, lon: 14.902 });
  await pressMap({ lat: 45.927, lon: 14.902 });
  expect(screen.getByText('111 m')).toBeVisible();
  expect(getMapState().polylines).toHaveLength(1);

  await pressControl('radio', 'Area');
  await pressMap({ lat: 45.926, lon: 14.903 });
  await pressMap({ lat: 45.927, lon: 14.903 });
  expect(screen.getByText('The edges cross')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Record damage' })).toBeDisabled();
  await pressButton('Undo');
  expect(screen.getByText('4,311 m²')).toBeVisible();

  await pressButton('Record damage');
  expect(await saveEntry()).toMatchObject({
    type: 'damage',
    areaSquareMeters: 4311,
    lat: expect.closeTo(45.9265, 6),
    lon: expect.closeTo(14.90225, 6),
  });
});
