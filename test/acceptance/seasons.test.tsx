import { act, screen, within } from '@testing-library/react-native';
import { REFERENCE_CONTENT } from '../../src/data/referenceContent';
import { createFakePlatform } from '../fakes/createFakePlatform';
import {
  enterText,
  pickDateTime,
  pressButton,
  pressControl,
  renderApp,
  updateDevice,
} from '../support/renderApp';

const getCard = name => within(screen.getByRole('button', { name }));

afterEach(() => jest.useRealTimers());

test('acceptance check 2: a season from 11-01 to 01-31 is open on 01-15', async () => {
  const platform = await createFakePlatform({ now: '2027-01-15T10:00' });
  platform.referenceContent = {
    ...REFERENCE_CONTENT,
    species: REFERENCE_CONTENT.species.filter(species =>
      ['badger', 'red-fox'].includes(species.id),
    ),
    seasons: [
      {
        id: 'wrapping',
        speciesId: 'badger',
        subgroup: null,
        startMonthDay: '11-01',
        endMonthDay: '01-31',
        note: null,
      },
      {
        id: 'summer',
        speciesId: 'red-fox',
        subgroup: null,
        startMonthDay: '05-01',
        endMonthDay: '08-31',
        note: null,
      },
    ],
  };
  await renderApp(platform);
  expect(getCard('Badger').getByText('Open')).toBeOnTheScreen();
  expect(getCard('Badger').getByText('1 Nov – 31 Jan · ends in 16 days')).toBeOnTheScreen();
  expect(getCard('Red fox').getByText('Closed')).toBeOnTheScreen();

  await pressControl('switch', 'Open now only');
  expect(screen.getByText('Badger')).toBeOnTheScreen();
  expect(screen.queryByText('Red fox')).toBeNull();
});

test('a partly open species says so, and the filter hides its closed subgroups', async () => {
  await renderApp(await createFakePlatform({ now: '2027-01-07T10:00' }));
  await enterText('Search species', 'jelenjad');
  expect(screen.getAllByText(/^(Open|Closed)( ·.*)?$/).map(badge => badge.props.children)).toEqual([
    'Open · 2 of 4',
    'Closed',
    'Closed',
    'Open',
    'Open',
  ]);
  expect(screen.getByText('16 Aug – 31 Dec · opens in 221 days')).toBeOnTheScreen();

  await pressControl('switch', 'Open now only');
  expect(screen.queryByText('Stag')).toBeNull();
  expect(screen.getByText('Open · 2 of 4')).toBeOnTheScreen();
});

test('another day is marked, and is dropped when the app is left', async () => {
  const platform = await createFakePlatform();
  await renderApp(platform);
  await enterText('Search species', 'partridge');
  await pressButton('Today, 15 Jan');
  await pickDateTime('2027-09-15');
  expect(screen.getByText('Not today: 15 Sep 2027')).toBeOnTheScreen();
  expect(screen.getByText('Open · captive-bred only')).toBeOnTheScreen();

  await updateDevice(platform, { isForeground: false });
  await updateDevice(platform, { isForeground: true });
  expect(screen.queryByText(/Not today/)).toBeNull();
  expect(screen.getByText('Closed')).toBeOnTheScreen();
});

test('the status changes at midnight and on resume', async () => {
  const platform = await createFakePlatform({ now: '2027-01-15T23:55' });
  jest.useFakeTimers();
  await renderApp(platform);
  await enterText('Search species', 'mallard');
  expect(screen.getByText('1 Sep – 15 Jan · last day')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(5 * 60_000));
  expect(screen.getByText('Closed')).toBeOnTheScreen();

  await updateDevice(platform, { isForeground: false });
  await updateDevice(platform, { isForeground: true, now: '2027-09-01T05:00' });
  expect(screen.getByText('Open')).toBeOnTheScreen();
});
