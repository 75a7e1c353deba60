// The device capabilities that an entry point passes to the app.

import type { ComponentType } from 'react';
import type { FilePicker, FileSharing, FileUpload } from './fileTransfer';
import type { GoogleSignIn } from './googleSignIn';
import type { HealthStore } from './healthStore';
import type { LocationService, PermissionService } from './location';
import type { MapViewProps } from './mapView';
import type { HapticsService, NotificationService } from './notifications';
import type { FileSystem, KeyValueStorage, TokenStorage } from './storage';
import type {
  AppLifecycle,
  Clock,
  Connectivity,
  DeepLinks,
  DeviceLocale,
  KeepAwake,
} from './system';
import type { WatchConnection } from './watchConnection';

export type * from './fileTransfer';
export type * from './googleSignIn';
export type * from './healthStore';
export type * from './location';
export type * from './mapView';
export type * from './notifications';
export type * from './storage';
export type * from './subscription';
export type * from './system';
export type * from './watchConnection';

interface BuildInfo {
  /** The server's PUBLIC_URL, without a trailing slash. */
  serverUrl: string;
  appVersion: string;
  /** For the feedback log, such as "android 35". */
  systemVersion: string;
}

export interface DeviceServices {
  buildInfo: BuildInfo;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  /** Returns a random UUID. */
  generateId: () => string;
  location: LocationService;
  permissions: PermissionService;
  notifications: NotificationService;
  haptics: HapticsService;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  fileSystem: FileSystem;
  filePicker: FilePicker;
  fileUpload: FileUpload;
  fileSharing: FileSharing;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  healthStore: HealthStore;
  watchConnection: WatchConnection;
  googleSignIn: GoogleSignIn;
  deepLinks: DeepLinks;
  deviceLocale: DeviceLocale;
  keepAwake: KeepAwake;
  clock: Clock;
  MapView: ComponentType<MapViewProps>;
}
