import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { ReferenceContent } from '../types/reference';
import type { CameraViewProps, VideoPlayerProps } from './camera';
import type { DateTimePicker } from './dateTimePicker';
import type {
  AppLifecycle,
  Clock,
  Connectivity,
  DeviceLocale,
  LocationProvider,
  Permissions,
  Unsubscribe,
} from './device';
import type { Clipboard, DocumentPicker, IncomingLinks, LinkOpener, ShareSheet } from './exchange';
import type { GroundDataSource } from './groundData';
import type { MapViewProps } from './map';
import type { SeasonNotifier } from './notifier';
import type { Database, FileSystem, KeyValueStore } from './storage';

/** Everything that `App` needs from outside JavaScript. An entry point builds it and passes it in. */
export interface PlatformServices {
  database: Database;
  keyValueStore: KeyValueStore;
  fileSystem: FileSystem;
  clock: Clock;
  locale: DeviceLocale;
  lifecycle: AppLifecycle;
  connectivity: Connectivity;
  /** Suspends the auto-lock until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  permissions: Permissions;
  location: LocationProvider;
  shareSheet: ShareSheet;
  documentPicker: DocumentPicker;
  clipboard: Clipboard;
  linkOpener: LinkOpener;
  incomingLinks: IncomingLinks;
  seasonNotifier: SeasonNotifier;
  /** Carries every HTTP request of the app. It has no base URL and no default timeout. */
  httpClient: AxiosInstance;
  /** Base URL of the Zalaz backend, without a trailing slash. */
  backendUrl: string;
  /** Base URL of the GURS map services, without a trailing slash. */
  tileServiceUrl: string;
  appVersion: string;
  referenceContent: ReferenceContent;
  groundDataSource: GroundDataSource;
  MapView: ComponentType<MapViewProps>;
  CameraView: ComponentType<CameraViewProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  dateTimePicker: DateTimePicker;
}
