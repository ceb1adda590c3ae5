import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { enterText, openTab, pressButton, pressControl, renderApp } from '../support/renderApp';

beforeEach(async () => {
  await renderApp(await createFakePlatform());
  await openTab('Game');
});

test('chips and search narrow the list down to "No species match"', async () => {
  await pressControl('checkbox', 'Predators');
  expect(screen.queryByText('Roe deer')).toBeNull();
  await pressControl('checkbox', 'Protected species');
  expect(screen.getAllByText('Protected')).toHaveLength(7);
  expect(screen.queryByText('Closed')).toBeNull();

  await enterText('Search species', 'sakal');
  expect(screen.getByText('No species match')).toBeOnTheScreen();
  await pressButton('Show all species');
  expect(screen.getByText('Golden jackal')).toBeOnTheScreen();
});

test('a game species shows its facts and season, and links to its protected look-alike', async () => {
  await pressButton('Golden jackal');
  expect(await screen.findByText('40–50 cm at the shoulder, 9–15 kg')).toBeOnTheScreen();
  expect(screen.getByText('1 Jul – 15 Mar · ends in 59 days')).toBeOnTheScreen();

  await pressButton('Wolf');
  expect(
    screen.getByText('This species is protected and has no hunting season.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.queryByText('Open')).toBeNull();
});

test('a double tap on a species opens one screen', async () => {
  const card = await screen.findByText('Badger');
  await act(async () => {
    fireEvent.press(card);
    fireEvent.press(card);
  });
  await pressButton('Back');
  expect(screen.getByRole('tab', { name: 'Game' })).toBeSelected();
});
