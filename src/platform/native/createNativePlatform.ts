import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import axios from 'axios';
import { getLocales } from 'react-native-localize';
import { GURS_SERVICE_URL } from '../../data/gursServiceUrl';
import { REFERENCE_CONTENT } from '../../data/referenceContent';
import type { PlatformServices } from '../PlatformServices';
import { bundledGroundDataSource } from './bundledGroundDataSource';
import { createLazyView } from './createLazyView';
import { keepScreenAwake } from './keepScreenAwake';
import { createNativeConnectivity } from './nativeConnectivity';
import { createNativeDatabase } from './nativeDatabase';
import { getNativeDateTimePicker } from './nativeDateTimePicker';
import { createNativeDocumentPicker } from './nativeDocumentPicker';
import { createNativeFileSystem } from './nativeFileSystem';
import { nativeLifecycle } from './nativeLifecycle';
import { nativeIncomingLinks, nativeLinkOpener } from './nativeLinks';
import { createNativeLocation } from './nativeLocation';
import { createNativePermissions } from './nativePermissions';
import { createNativeSeasonNotifier } from './nativeSeasonNotifier';
import { createNativeShareSheet } from './nativeShareSheet';

type BuildSettings = Pick<PlatformServices, 'backendUrl' | 'appVersion'>;

export function createNativePlatform({ backendUrl, appVersion }: BuildSettings): PlatformServices {
  const clock = { now: (): Date => new Date() };
  const fileSystem = createNativeFileSystem();
  const permissions = createNativePermissions();
  return {
    database: createNativeDatabase(),
    keyValueStore: createAsyncStorage('preferences'),
    fileSystem,
    clock,
    locale: { getLanguageCodes: () => getLocales().map(locale => locale.languageCode) },
    lifecycle: nativeLifecycle,
    connectivity: createNativeConnectivity(nativeLifecycle),
    keepScreenAwake,
    permissions,
    location: createNativeLocation(),
    shareSheet: createNativeShareSheet(fileSystem),
    documentPicker: createNativeDocumentPicker(fileSystem),
    clipboard: { setText: text => Clipboard.setString(text) },
    linkOpener: nativeLinkOpener,
    incomingLinks: nativeIncomingLinks,
    seasonNotifier: createNativeSeasonNotifier(permissions, clock),
    httpClient: axios.create(),
    backendUrl: backendUrl.replace(/\/+$/, ''),
    tileServiceUrl: GURS_SERVICE_URL,
    appVersion,
    referenceContent: REFERENCE_CONTENT,
    groundDataSource: bundledGroundDataSource,
    MapView: createLazyView(async () => (await import('./map/NativeMapView')).NativeMapView),
    CameraView: createLazyView(async () => (await import('./NativeCameraView')).NativeCameraView),
    VideoPlayer: createLazyView(
      async () => (await import('./NativeVideoPlayer')).NativeVideoPlayer,
    ),
    dateTimePicker: getNativeDateTimePicker(),
  };
}
