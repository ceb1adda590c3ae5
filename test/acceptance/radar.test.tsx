import { screen } from '@testing-library/react-native';
import { buildRadarResponse } from '../fakes/fakeWeatherBackend';
import { openWeatherTab } from '../support/openWeatherTab';
import { openTab, pressButton, pressControl, restartApp, updateDevice } from '../support/renderApp';

const NEWEST_FRAME_LABEL = 'Precipitation over Slovenia at 10:00';

test('both layers are available offline after a restart, marked as outdated', async () => {
  const { platform } = await openWeatherTab();
  await screen.findByLabelText(NEWEST_FRAME_LABEL);
  expect(screen.queryByText(/out of date/)).toBeNull();
  await updateDevice(platform, { isOnline: false, now: '2027-01-15T10:21' });
  await screen.findByText(/^The radar is out of date/);
  await updateDevice(platform, { now: '2027-01-15T11:55' });
  await restartApp(platform);
  await openTab('Weather');
  await screen.findByText(/^The radar is out of date.* 11\d\smin/);
  await pressButton('Earlier image');
  expect(screen.getByLabelText('Precipitation over Slovenia at 09:55')).toBeOnTheScreen();
  await pressControl('radio', 'Hail');
  await screen.findByLabelText(/^Probability of hail over Slovenia/);
});

test.each([
  [
    'an empty timeline',
    path =>
      path === '/radar/frames' && {
        status: 200,
        data: { ...buildRadarResponse(new Date(2027, 0)), hail: [] },
      },
  ],
  ['absent images', path => path.includes('/hail/') && { status: 404 }],
])('hail with %s is reported as unavailable', async (_name, overrideResponse) => {
  const { platform, backend } = await openWeatherTab({ isOnline: false });
  backend.overrideResponse = overrideResponse;
  await updateDevice(platform, { isOnline: true });
  await screen.findByLabelText(/^Precipitation over Slovenia/);
  await pressControl('radio', 'Hail');
  await screen.findByText(/^Hail is still possible/);
  expect(screen.queryByLabelText(/over Slovenia/)).toBeNull();
});

test('playback stops on the newest frame when the tab is left', async () => {
  await openWeatherTab();
  await pressButton('Play');
  await screen.findByLabelText('Pause');
  await openTab('Seasons');
  await openTab('Weather');
  await screen.findByLabelText('Play');
  expect(screen.getByLabelText(NEWEST_FRAME_LABEL)).toBeOnTheScreen();
});
