import { REFERENCE_CONTENT } from '../../src/data/referenceContent';
import type { PickedDocument, SharedFile, ShareRequest } from '../../src/platform/exchange';
import type { PlatformServices } from '../../src/platform/PlatformServices';
import { createEmptyDatabase } from '../support/testDatabase';
import { FakeCameraView } from './FakeCameraView';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeDevice, type DeviceChanges } from './fakeDevice';
import { createFakeGroundDataSource } from './fakeGroundDataSource';
import { createFakeHttpClient, type RequestHandler } from './fakeHttpClient';
import { createFakeIncomingLinks } from './fakeIncomingLinks';
import { FakeMapView } from './FakeMapView';
import { createFakeSeasonNotifier } from './fakeSeasonNotifier';
import { FakeVideoPlayer } from './FakeVideoPlayer';
import { createMemoryFileSystem } from './memoryFileSystem';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';

/** A freshly installed phone. Rendering the app on the same platform again simulates a restart. */
export async function createFakePlatform(deviceChanges: DeviceChanges = {}) {
  const onOpenSettings = jest.fn();
  const device = createFakeDevice({ now: '2027-01-15T10:00', ...deviceChanges }, onOpenSettings);
  const requestHandlers: RequestHandler[] = [];
  const services = {
    ...device.services,
    database: await createEmptyDatabase(),
    keyValueStore: createMemoryKeyValueStore(),
    fileSystem: createMemoryFileSystem({ clock: device.services.clock }),
    shareSheet: {
      share: jest.fn(async (_request: ShareRequest): Promise<'shared' | 'dismissed'> => 'shared'),
    },
    documentPicker: {
      pickDocument: jest.fn(async (): Promise<PickedDocument | null> => null),
      saveDocument: jest.fn(async (_file: SharedFile): Promise<'saved' | 'dismissed'> => 'saved'),
    },
    keepScreenAwake: jest.fn(() => jest.fn()),
    clipboard: { setText: jest.fn() },
    linkOpener: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openMapsApp: jest.fn().mockResolvedValue(undefined),
    },
    incomingLinks: createFakeIncomingLinks(null),
    seasonNotifier: createFakeSeasonNotifier(device.services),
    httpClient: createFakeHttpClient(requestHandlers, device.services.connectivity),
    backendUrl: 'https://backend.test',
    tileServiceUrl: 'https://tiles.test',
    appVersion: '1.0.0',
    referenceContent: REFERENCE_CONTENT,
    groundDataSource: createFakeGroundDataSource(),
    MapView: FakeMapView,
    CameraView: FakeCameraView,
    VideoPlayer: FakeVideoPlayer,
    dateTimePicker: { presentation: 'dialog', Picker: FakeDateTimePicker },
  } satisfies PlatformServices;
  return { ...services, device, requestHandlers, onOpenSettings };
}

export type FakePlatform = Awaited<ReturnType<typeof createFakePlatform>>;
