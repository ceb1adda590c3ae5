import { createFakePlatform } from '../fakes/createFakePlatform';
import type { DeviceChanges } from '../fakes/fakeDevice';
import { installFakeWeatherBackend } from '../fakes/fakeWeatherBackend';
import { openTab, renderApp } from './renderApp';

export async function openWeatherTab(device: DeviceChanges = {}) {
  const platform = await createFakePlatform({ permissions: { location: 'granted' }, ...device });
  const backend = installFakeWeatherBackend(platform);
  await renderApp(platform);
  await openTab('Weather');
  return { platform, backend };
}
