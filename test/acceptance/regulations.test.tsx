import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { enterText, openTab, pressButton, pressControl, renderApp } from '../support/renderApp';

let platform;

beforeEach(async () => {
  platform = await createFakePlatform();
  await renderApp(platform);
  await openTab('Regulations');
});

test('a Gazette card carries its caveat and opens in the browser', async () => {
  await enterText('Search regulations', 'zakon orozju 2000');
  expect(screen.getByText('As first published, without later amendments.')).toBeOnTheScreen();
  await pressControl('link', 'Weapons Act (2000)');
  expect(platform.linkOpener.openUrl).toHaveBeenCalledWith(
    'https://uradni-list.si/glasilo-uradni-list-rs/vsebina/26541',
  );

  await enterText('Search regulations', 'fishing');
  expect(screen.getByText('No regulations match')).toBeOnTheScreen();
});

test('112 is dialled only after confirmation, and a failure is reported', async () => {
  platform.linkOpener.openUrl.mockRejectedValue(new Error('no dialler'));
  await pressButton('Call 112');
  expect(platform.linkOpener.openUrl).not.toHaveBeenCalled();
  await pressButton('Call');
  expect(platform.linkOpener.openUrl).toHaveBeenCalledWith('tel:112');
  expect(screen.getByText('No app on this phone can open the link.')).toBeOnTheScreen();
});
