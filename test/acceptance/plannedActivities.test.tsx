import { screen, waitFor } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { installFakeWeatherBackend } from '../fakes/fakeWeatherBackend';
import { getStoredEntries, saveAndCloseEditor } from '../support/editorActions';
import { seedList } from '../support/factories';
import { parseCalendarEvent } from '../support/parseCalendarEvent';
import {
  openDrawerItem,
  pressButton,
  pressControl,
  renderApp,
  updateDevice,
} from '../support/renderApp';

const PLAN = {
  type: 'plannedActivity',
  title: 'Morning hunt',
  description: 'Meet at the cabin.',
  speciesId: 'red-deer',
  occurredAt: '2027-01-16T05:30:00.000Z',
  endsAt: '2027-01-16T08:30:00.000Z',
  groupCode: 'GABER27',
};

async function openPlan(changes = {}, device = {}) {
  const platform = await createFakePlatform(device);
  const backend = installFakeWeatherBackend(platform);
  const { entries } = await seedList(platform.database, 'Hunts', [{ ...PLAN, ...changes }]);
  await renderApp(platform);
  await openDrawerItem('Lists');
  await pressButton(/^Morning hunt/);
  await screen.findByText(PLAN.description);
  return { platform, backend, plan: entries[0] };
}

async function selectShareFormat({ shareSheet }, name) {
  await pressButton(name);
  await waitFor(() => expect(screen.queryAllByText('Share the activity').length).toBe(0));
  return shareSheet.share.mock.lastCall[0];
}

test('the briefing has the ground, light, seasons and forecast of the planned day', async () => {
  await openPlan();
  for (const expectedText of [
    'Tomorrow',
    'Hunting ground: Bukov Gaj (9001)',
    'Waxing gibbous',
    'Seasons on 16 Jan 2027',
    'Open · 2 of 4',
  ]) {
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText(/^Dawn: 07:0\d/)).toBeOnTheScreen();
  const hours = await screen.findAllByLabelText(/From the north-east, 3 m\/s/);
  expect(hours.map(hour => hour.props['aria-label'].slice(0, 9))).toEqual([
    'Sat 06:00',
    'Sat 07:00',
    'Sat 08:00',
    'Sat 09:00',
  ]);

  await pressButton(/^Other open species/);
  expect(screen.getByText('Wild boar')).toBeOnTheScreen();
  expect(screen.queryAllByText('Roe deer').length).toBe(0);

  await pressButton('Open the group');
  expect(await screen.findByDisplayValue('GABER27')).toBeOnTheScreen();
});

test('a species that is open today but closed on a distant planned day gets a warning', async () => {
  const { backend } = await openPlan({ occurredAt: '2027-02-01T05:30:00.000Z', endsAt: undefined });
  expect(screen.getByText('Red deer: the season is closed on 1 Feb 2027.')).toBeOnTheScreen();
  expect(screen.getByText(/^The forecast does not reach this day/)).toBeOnTheScreen();
  expect(backend.weatherQueries).toEqual([]);
});

test('offline, Share sends a readable invitation or a calendar file, and reports a failure', async () => {
  const { platform } = await openPlan({}, { isOnline: false });
  expect(await screen.findByText('Weather unavailable')).toBeOnTheScreen();
  await screen.findByText(/Bukov Gaj/);
  await pressButton('Share');
  expect((await selectShareFormat(platform, /^Invitation/)).message.split('\n')).toEqual([
    'Invitation – Morning hunt',
    'When: Saturday, 16 Jan 2027, 06:30 – 09:30',
    'Hunting ground: Bukov Gaj (9001)',
    'Location: 45.924830, 14.901200',
    'Map: https://www.google.com/maps?q=45.924830,14.901200',
    'Species: Red deer',
    'Group code: GABER27',
    'Join in the Zalaz app: zalaz://group/GABER27',
    '',
    'Meet at the cabin.',
  ]);

  await pressButton('Share');
  const [file] = (await selectShareFormat(platform, /^Calendar file/)).files;
  expect(file).toEqual({
    path: expect.stringMatching(/\/Morning hunt\.ics$/),
    mimeType: 'text/calendar',
  });
  expect(parseCalendarEvent(await platform.fileSystem.readBytes(file.path))).toMatchObject({
    summary: PLAN.title,
    start: PLAN.occurredAt,
    end: PLAN.endsAt,
    description: expect.stringContaining('Group code: GABER27'),
  });

  platform.shareSheet.share.mockRejectedValueOnce(new Error('no handler'));
  await pressButton('Share');
  await selectShareFormat(platform, /^Invitation/);
  expect(await screen.findByText('Sharing did not work. Try again.')).toBeOnTheScreen();
});

test('the location of a protected species is shared only on request', async () => {
  const { platform } = await openPlan({ speciesId: 'brown-bear' });
  await pressButton('Share');
  const [file] = (await selectShareFormat(platform, /^Calendar file/)).files;
  const event = parseCalendarEvent(await platform.fileSystem.readBytes(file.path));
  expect(JSON.stringify(event)).not.toMatch(/45\.92|Bukov/);

  await pressButton('Share');
  await pressControl('switch', 'Include the location');
  expect((await selectShareFormat(platform, /^Invitation/)).message).toContain('45.924830');
});

test('"Record result" saves a harvest with the position, time and species of the plan', async () => {
  const { platform, plan } = await openPlan();
  await updateDevice(platform, { isForeground: false });
  await updateDevice(platform, { isForeground: true, now: '2027-01-16T12:00' });
  await pressButton('Record result');
  await saveAndCloseEditor();
  const { listId, lat, lon, occurredAt, speciesId } = plan;
  const harvest = { type: 'harvest', listId, lat, lon, occurredAt, speciesId };
  expect(await getStoredEntries(platform)).toEqual([plan, expect.objectContaining(harvest)]);
});
