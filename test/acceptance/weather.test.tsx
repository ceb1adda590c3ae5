import { screen, waitFor } from '@testing-library/react-native';
import { buildWeatherResponse } from '../fakes/fakeWeatherBackend';
import { seedList } from '../support/factories';
import { openWeatherTab } from '../support/openWeatherTab';
import {
  openDrawerItem,
  openTab,
  pressButton,
  pressControl,
  restartApp,
  updateDevice,
} from '../support/renderApp';

const WIND_TEXT = 'From the north-east';

test('acceptance check 11: offline, the cache is shown with its age, also after a restart', async () => {
  const { platform, backend } = await openWeatherTab();
  await screen.findByText(WIND_TEXT);
  await openTab('Seasons');
  await updateDevice(platform, { isOnline: false, now: '2027-01-15T13:30' });
  await openTab('Weather');
  await screen.findByText(/^Offline – showing the forecast saved 3 h/);

  await restartApp(platform);
  await openTab('Weather');
  await screen.findByText(/^Offline – showing the forecast saved 3 h/);
  expect(screen.getByLabelText(/^Fri 13:00: Partly cloudy.*north-east/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Fri 12:00/)).toBeNull();
  expect(backend.weatherQueries).toEqual(['?lat=45.92&lon=14.9']);
});

test('a fresh cache needs no request, and an invalid reply does not replace an old one', async () => {
  const { platform, backend } = await openWeatherTab();
  await screen.findByText(WIND_TEXT);
  await updateDevice(platform, { now: '2027-01-15T10:25' });
  expect(backend.weatherQueries).toHaveLength(1);
  backend.overrideResponse = () => ({ status: 200, data: '<html>' });
  await updateDevice(platform, { now: '2027-01-15T10:40' });
  await screen.findByText(/^Weather service offline/);
  expect(screen.getByText(WIND_TEXT)).toBeOnTheScreen();
});

test('a refresh that failed offline is repeated when the signal returns', async () => {
  const { platform, backend } = await openWeatherTab();
  await screen.findByText(WIND_TEXT);
  await updateDevice(platform, { isOnline: false });
  await pressButton('Refresh weather');
  backend.overrideStep = () => ({ windFromDegrees: 270 });
  await updateDevice(platform, { isOnline: true });
  await screen.findByText('From the west');
  await waitFor(() => expect(screen.queryByText(/showing the forecast saved/)).toBeNull());
});

test('after Clear cache, the weather is unavailable offline while sun and moon remain', async () => {
  const { platform } = await openWeatherTab();
  await screen.findByText(WIND_TEXT);
  await screen.findByLabelText('Play');
  await updateDevice(platform, { isOnline: false });
  await openDrawerItem('Settings');
  await pressButton('Clear cache');
  await screen.findByText('Cache cleared');
  await pressButton('Back');
  await screen.findByText('Weather unavailable');
  await screen.findByText('Radar unavailable');
  expect(screen.getByLabelText(/^Sunrise: 07:3\d/)).toBeOnTheScreen();
  expect(screen.getByText('First quarter')).toBeOnTheScreen();
});

test('without the location permission, the map centre or an entry is used', async () => {
  const { platform, backend } = await openWeatherTab({ permissions: { location: 'blocked' } });
  await seedList(platform.database, 'Hides', [
    { type: 'facility', title: 'Hide 3', lat: 46.36789, lon: 14.11234 },
  ]);
  await pressButton('Use the map centre');
  await screen.findByText(WIND_TEXT);
  await pressButton(/^Change place: Map centre/);
  await pressButton(/^Hide 3/);
  await screen.findByLabelText(/^Change place: Hide 3/);
  await waitFor(() =>
    expect(backend.weatherQueries).toEqual(['?lat=46.12&lon=14.97', '?lat=46.37&lon=14.11']),
  );
});

test('a north-east wind turns every arrow from south to south-west', async () => {
  await openWeatherTab();
  await pressControl('radio', 'Daily');
  expect(screen.getByLabelText(/^Mon, .*From the north-east/)).toBeOnTheScreen();
  for (const arrow of screen.getAllByTestId('wind-arrow')) {
    expect(arrow).toHaveStyle({ transform: [{ rotate: '45deg' }] });
  }
});

test('old data from the backend is displayed with its true age', async () => {
  const { platform, backend } = await openWeatherTab({ isOnline: false });
  const data = buildWeatherResponse(new Date('2027-01-15T05:30'));
  backend.overrideResponse = path => path === '/weather' && { status: 200, data };
  await updateDevice(platform, { isOnline: true });
  expect(await screen.findByText(/^Weather service offline.* 4 h/)).toBeOnTheScreen();
});

test('offline at another position, the nearest forecast is displayed with its distance', async () => {
  const { platform } = await openWeatherTab();
  await screen.findByText(WIND_TEXT);
  await updateDevice(platform, {
    isOnline: false,
    position: { lat: 45.94, lon: 14.9, accuracyMeters: 6 },
  });
  expect(await screen.findByText(/for a place 2\.2\skm away \(S\)/)).toBeOnTheScreen();
});
