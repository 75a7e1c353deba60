// Creates the stand-ins of all device services except MapView. The phone's
// tests and the browser preview share them.

import type { DeviceServices } from '@quadrello/mobile/src/services/device';
import { ManualClock } from './clock';
import { FakeFileSystem } from './fileSystem';
import {
  FakeFilePicker,
  FakeFileSharing,
  FakeFileUpload,
} from './fileTransfer';
import { FakeGoogleSignIn } from './googleSignIn';
import { FakeHealthStore } from './healthStore';
import { FakeLocation } from './location';
import { FakeHaptics, FakeNotifications } from './notifications';
import { FakePermissions } from './permissions';
import {
  createStorageContents,
  FakeKeyValueStorage,
  FakeTokenStorage,
  type StorageContents,
} from './storage';
import {
  FakeAppLifecycle,
  FakeConnectivity,
  FakeDeepLinks,
  FakeDeviceLocale,
  FakeKeepAwake,
} from './system';
import { FakeWatchConnection } from './watchConnection';

interface StandInOptions {
  /** Answers the app's requests while the device is online. */
  fetch: DeviceServices['fetch'];
  serverUrl?: string;
  /** Read and written in place. */
  storage?: StorageContents;
  clock?: ManualClock;
}

export interface StandIns extends Omit<DeviceServices, 'MapView'> {
  storage: StorageContents;
  location: FakeLocation;
  permissions: FakePermissions;
  notifications: FakeNotifications;
  haptics: FakeHaptics;
  fileSystem: FakeFileSystem;
  filePicker: FakeFilePicker;
  fileUpload: FakeFileUpload;
  fileSharing: FakeFileSharing;
  connectivity: FakeConnectivity;
  appLifecycle: FakeAppLifecycle;
  healthStore: FakeHealthStore;
  watchConnection: FakeWatchConnection;
  googleSignIn: FakeGoogleSignIn;
  deepLinks: FakeDeepLinks;
  deviceLocale: FakeDeviceLocale;
  keepAwake: FakeKeepAwake;
  clock: ManualClock;
}

export function createStandIns({
  fetch,
  serverUrl = 'https://quadrello.test',
  storage = createStorageContents(),
  clock = new ManualClock(),
}: StandInOptions): StandIns {
  const connectivity = new FakeConnectivity();
  const filePicker = new FakeFilePicker();

  async function fetchWhenOnline(
    url: string,
    init: RequestInit
  ): Promise<Response> {
    if (!connectivity.isOnline()) {
      throw new TypeError('Network request failed');
    }
    return fetch(url, init);
  }

  return {
    storage,
    buildInfo: { serverUrl, appVersion: '0.1.0', systemVersion: 'stand-in' },
    fetch: fetchWhenOnline,
    generateId: () => crypto.randomUUID(),
    location: new FakeLocation(),
    permissions: new FakePermissions(),
    notifications: new FakeNotifications(),
    haptics: new FakeHaptics(),
    tokenStorage: new FakeTokenStorage(storage.secrets),
    keyValueStorage: new FakeKeyValueStorage(storage.items),
    fileSystem: new FakeFileSystem(storage.files),
    filePicker,
    fileUpload: new FakeFileUpload(filePicker, fetchWhenOnline),
    fileSharing: new FakeFileSharing(),
    connectivity,
    appLifecycle: new FakeAppLifecycle(),
    healthStore: new FakeHealthStore(),
    watchConnection: new FakeWatchConnection(),
    googleSignIn: new FakeGoogleSignIn(),
    deepLinks: new FakeDeepLinks(),
    deviceLocale: new FakeDeviceLocale(),
    keepAwake: new FakeKeepAwake(),
    clock,
  };
}
