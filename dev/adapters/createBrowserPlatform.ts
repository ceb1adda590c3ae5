import axios, { AxiosError, type AxiosInstance } from 'axios';
import { lazy } from 'react';
import { version } from '../../package.json';
import { REFERENCE_CONTENT } from '../../src/data/referenceContent';
import type { Connectivity } from '../../src/platform/device';
import type { PlatformServices } from '../../src/platform/PlatformServices';
import { createFakeDevice, type FakeDevice } from '../../test/fakes/fakeDevice';
import { createFakeIncomingLinks } from '../../test/fakes/fakeIncomingLinks';
import {
  createFakeSeasonNotifier,
  type FakeSeasonNotifier,
} from '../../test/fakes/fakeSeasonNotifier';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserDocumentPicker, createBrowserShareSheet } from './browserExchange';
import { browserGroundDataSource } from './browserGroundDataSource';
import { browserKeyValueStore, openBrowserDatabase, openBrowserFileSystem } from './browserStorage';
import { BrowserVideoPlayer } from './BrowserVideoPlayer';
import { showSystemMessage } from './showSystemMessage';

export interface BrowserPlatform extends PlatformServices {
  device: FakeDevice;
  seasonNotifier: FakeSeasonNotifier;
  shareSheet: ReturnType<typeof createBrowserShareSheet>;
  incomingLinks: ReturnType<typeof createFakeIncomingLinks>;
}

function createPersistentDevice(): FakeDevice {
  const device = createFakeDevice(
    {
      languageCode: navigator.language.slice(0, 2),
      ...JSON.parse(localStorage.getItem('preview.device') ?? '{}'),
      isForeground: true,
    },
    () => showSystemMessage('A phone opens its system settings here.'),
  );
  device.subscribe(() => localStorage.setItem('preview.device', JSON.stringify(device.getState())));
  document.addEventListener('visibilitychange', () =>
    device.updateState({ isForeground: !document.hidden }),
  );
  return device;
}

function createDisplayingNotifier(device: FakeDevice): FakeSeasonNotifier {
  const notifier = createFakeSeasonNotifier(device.services);
  let displayedId: string | undefined;
  setInterval(() => {
    const notification = notifier.getDeliveredNotifications().at(-1);
    if (notification && notification.id !== displayedId) {
      displayedId = notification.id;
      showSystemMessage(`${notification.title}\n${notification.body}`, notifier.pressNotification);
    }
  }, 1_000);
  return notifier;
}

function createHttpClient(connectivity: Connectivity): AxiosInstance {
  const httpClient = axios.create();
  httpClient.interceptors.request.use(config => {
    if (!connectivity.isOnline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return config;
  });
  return httpClient;
}

export async function createBrowserPlatform(): Promise<BrowserPlatform> {
  const device = createPersistentDevice();
  const [database, fileSystem] = await Promise.all([
    openBrowserDatabase(),
    openBrowserFileSystem(device.services.clock),
  ]);
  return {
    ...device.services,
    device,
    database,
    fileSystem,
    keyValueStore: browserKeyValueStore,
    shareSheet: createBrowserShareSheet(fileSystem),
    documentPicker: createBrowserDocumentPicker(fileSystem),
    // The simulated phone has no auto-lock.
    keepScreenAwake: () => () => {},
    clipboard: { setText: text => void navigator.clipboard.writeText(text) },
    linkOpener: {
      openUrl: async url => void window.open(url, '_blank', 'noopener'),
      openMapsApp: async ({ lat, lon, label }) =>
        showSystemMessage(`Maps app: ${label} (${lat}, ${lon})`),
    },
    incomingLinks: createFakeIncomingLinks(new URLSearchParams(location.search).get('link')),
    seasonNotifier: createDisplayingNotifier(device),
    httpClient: createHttpClient(device.services.connectivity),
    // The launcher proxies both paths.
    backendUrl: `${location.origin}/backend-proxy`,
    tileServiceUrl: `${location.origin}/tile-proxy`,
    appVersion: version,
    referenceContent: REFERENCE_CONTENT,
    groundDataSource: browserGroundDataSource,
    MapView: lazy(async () => ({ default: (await import('./map/LeafletMapView')).LeafletMapView })),
    CameraView: lazy(async () => ({
      default: (await import('./BrowserCameraView')).BrowserCameraView,
    })),
    VideoPlayer: BrowserVideoPlayer,
    dateTimePicker: { presentation: 'inline', Picker: BrowserDateTimePicker },
  };
}
