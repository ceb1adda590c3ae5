import { renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createFakePlatform } from '../fakes/createFakePlatform';
import {
  openDrawerItem,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';

test.each([
  ['Allow location', 'granted'],
  ['Skip', 'requestable'],
])(
  'onboarding requires the disclaimer, and "%s" leads to Seasons',
  async (buttonName, expectedStatus) => {
    const platform = await createFakePlatform();
    await renderAsync(<App platform={platform} />);
    await screen.findByText(/is not legally binding/);
    expect(screen.getAllByRole('button')).toHaveLength(1);

    await pressButton('I understand and accept');
    await pressButton(buttonName);
    expect(await screen.findByRole('tab', { name: 'Seasons' })).toBeSelected();
    expect(platform.device.getState().permissions.location).toBe(expectedStatus);
  },
);

test('the language follows the device until it is chosen in Settings', async () => {
  const platform = await createFakePlatform({ languageCode: 'sl' });
  await renderApp(platform);
  await openDrawerItem('Nastavitve');
  await pressControl('radio', 'English');
  await screen.findByRole('heading', { name: 'Settings' });
  await restartApp(platform);
  expect(screen.getByRole('tab', { name: 'Seasons' })).toBeOnTheScreen();
});

test('About has the disclaimer, the version and the credits', async () => {
  await renderApp(await createFakePlatform());
  await openDrawerItem('About');
  for (const text of [
    /is not legally binding/,
    /Version 1\.0\.0/,
    'What leaves the phone',
    'Vir: ARSO',
    'Vir: Zavod za gozdove Slovenije',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('a failed migration shows an error and can be retried', async () => {
  const platform = await createFakePlatform();
  jest.spyOn(platform.database, 'executeBatch').mockRejectedValueOnce(new Error('disk full'));
  await renderAsync(<App platform={platform} />);
  await screen.findByText('Your data could not be opened');
  await pressButton('Try again');
  expect(await screen.findByText('I understand and accept')).toBeOnTheScreen();
});

test('a render error shows the recovery card, which leads back to Seasons', async () => {
  const platform = await createFakePlatform();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  platform.dateTimePicker.Picker = () => {
    throw new Error('render failure');
  };
  await renderApp(platform);
  await pressButton(/^Today/);
  await pressButton('Back to start');
  expect(await screen.findByRole('tab', { name: 'Seasons' })).toBeSelected();
  consoleError.mockRestore();
});
