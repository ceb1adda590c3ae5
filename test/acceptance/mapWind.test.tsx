import { fireEvent, screen } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { installFakeWeatherBackend } from '../fakes/fakeWeatherBackend';
import { seedList } from '../support/factories';
import { getMapState, openMapTab } from '../support/mapActions';
import {
  openDrawerItem,
  pressButton,
  renderApp,
  restartApp,
  updateDevice,
} from '../support/renderApp';

const HIDE = { type: 'facility', title: 'Hide 3', lat: 45.92483, lon: 14.9012 };
const PLAN = {
  type: 'plannedActivity',
  title: 'Morning hunt',
  lon: 14.904,
  occurredAt: '2027-01-16T05:30:00.000Z',
};

/** A north wind in the first hour, calm air in the second, and then a west wind. */
async function startApp(device = {}) {
  const platform = await createFakePlatform(device);
  const backend = installFakeWeatherBackend(platform);
  backend.overrideStep = hourOffset =>
    [{ windFromDegrees: 0 }, { windSpeedMps: 0.4 }][hourOffset] ?? { windFromDegrees: 270 };
  await seedList(platform.database, 'Hides', [HIDE, PLAN]);
  await renderApp(platform);
  return platform;
}

async function openWindPanel() {
  await openMapTab({ center: HIDE, zoom: 16 });
  await pressButton(HIDE.title);
  await pressButton('Wind');
}

function getRing(polygonId) {
  return getMapState().polygons.find(({ id }) => id === polygonId)?.outerRing;
}

test('a north wind draws the sector to the south, and the slider covers 48 hours', async () => {
  await startApp();
  await openWindPanel();
  await screen.findByText('Fri 10:00 · N 3 m/s');
  expect(
    Math.max(
      ...getRing('downwind')
        .slice(1)
        .map(({ lat }) => lat),
    ),
  ).toBeLessThan(HIDE.lat);
  expect(screen.getByText('Your scent drifts south.')).toBeOnTheScreen();
  expect(screen.getByText(/regional forecast\. Terrain changes/)).toBeOnTheScreen();
  expect(
    screen.getAllByLabelText(/^(Dawn|Dusk):/).map(mark => mark.props['aria-label'].slice(0, -3)),
  ).toEqual(['Dusk: Friday 17', 'Dawn: Saturday 07', 'Dusk: Saturday 17', 'Dawn: Sunday 07']);

  await pressButton('An hour later');
  expect(screen.getByText('Calm air: the direction is unreliable.')).toBeOnTheScreen();
  expect(getRing('downwind')).toBeUndefined();
  expect(getRing('calmAir')).toBeDefined();

  fireEvent(screen.getByLabelText('Forecast hour'), 'valueChange', 48);
  await screen.findByText('Sun 10:00 · W 3 m/s');
  expect(
    Math.min(
      ...getRing('downwind')
        .slice(1)
        .map(({ lon }) => lon),
    ),
  ).toBeGreaterThan(HIDE.lon);

  await pressButton('Close');
  expect(getRing('downwind')).toBeUndefined();
});

test('the wind of a plan opens at its start, and another marker keeps that hour', async () => {
  await startApp();
  await openDrawerItem('Lists');
  await pressButton(/^Morning hunt/);
  await pressButton('Wind');
  await screen.findByText('Sat 06:00 · W 3 m/s');
  await pressButton(HIDE.title);
  await screen.findByText('Wind · Hide 3');
  expect(screen.getByText('Sat 06:00 · W 3 m/s')).toBeOnTheScreen();
});

test('the wind of a plan beyond the slider says so', async () => {
  await startApp({ now: '2027-01-09T06:00' });
  await openDrawerItem('Lists');
  await pressButton(/^Morning hunt/);
  await pressButton('Wind');
  expect(await screen.findByText('The activity starts after these 48 hours.')).toBeOnTheScreen();
});

test('offline, the wind comes from the cache with its age, or is reported as unavailable', async () => {
  const platform = await startApp({ isOnline: false });
  await openWindPanel();
  await screen.findByText('Weather unavailable');
  expect(getRing('downwind')).toBeUndefined();
  await updateDevice(platform, { isOnline: true });
  await screen.findByText('Your scent drifts south.');

  await updateDevice(platform, { isOnline: false, now: '2027-01-15T15:30' });
  await restartApp(platform);
  await openWindPanel();
  await screen.findByText('Fri 15:00 · W 3 m/s');
  expect(screen.getByText(/^Offline – showing the forecast saved 5 h/)).toBeOnTheScreen();
  expect(getRing('downwind')).toBeDefined();
});
