import { Linking } from 'react-native';
import { setOperatingSystem } from '../../../../test/support/setOperatingSystem';
import { nativeIncomingLinks, nativeLinkOpener } from '../nativeLinks';

test.each([
  ['android', 'geo:46.100000,14.500000?q=46.100000,14.500000(Pre%C5%BEa%20%233%20%26%204)'],
  ['ios', 'https://maps.apple.com/?ll=46.100000,14.500000&q=Pre%C5%BEa%20%233%20%26%204'],
] as const)('opens the maps app of %s with the label as text', async (system, expectedUrl) => {
  setOperatingSystem(system);

  await nativeLinkOpener.openMapsApp({ lat: 46.1, lon: 14.5, label: 'Preža (#3 & 4)' });

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('rejects when no app can open the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

  await expect(nativeLinkOpener.openUrl('tel:112')).rejects.toThrow('No Activity found');
});

test('resolves to the initial link, or to null without one', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('zalaz://group/ABC123');

  expect(await nativeIncomingLinks.getInitialUrl()).toBe('zalaz://group/ABC123');
  expect(await nativeIncomingLinks.getInitialUrl()).toBeNull();
});

test('reports later links until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = nativeIncomingLinks.subscribe(listener);
  const { calls, results } = jest.mocked(Linking.addEventListener).mock;

  calls[0][1]({ url: 'zalaz://group/ABC123' });
  unsubscribe();

  expect(listener).toHaveBeenCalledWith('zalaz://group/ABC123');
  expect(results[0].value.remove).toHaveBeenCalled();
});
