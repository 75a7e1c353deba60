// Assembles the device services of the phone from the native adapters.

import { Platform } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import { version } from '../../../package.json';
import { BUILD_CONFIG } from '../../config/buildConfig';
import type { DeviceServices } from '../device';
import { showAlert } from './alertNotification';
import { connectivity } from './connectivity';
import { deviceLocale } from './deviceLocale';
import { filePicker } from './filePicker';
import { fileSharing } from './fileSharing';
import { fileSystem } from './fileSystem';
import { fileUpload } from './fileUpload';
import { createGoogleSignIn } from './googleSignIn';
import { healthStore } from './healthStore';
import { keepAwake } from './keepAwake';
import { keyValueStorage } from './keyValueStorage';
import { location } from './location';
import MapboxMapView from './map/MapboxMapView';
import SvgMapView from './map/SvgMapView';
import { permissions } from './permissions';
import { rideNotification } from './rideNotification';
import { appLifecycle, clock, deepLinks, haptics } from './system';
import { tokenStorage } from './tokenStorage';
import { watchConnection } from './watchConnection';

export { registerBackgroundTasks } from './backgroundTasks';

export function createNativeServices(): DeviceServices {
  return {
    buildInfo: {
      serverUrl: BUILD_CONFIG.serverUrl,
      appVersion: version,
      systemVersion: `${Platform.OS} ${Platform.Version}`,
    },
    fetch,
    generateId: () => generateUuid(),
    location,
    permissions,
    notifications: { ...rideNotification, showAlert },
    haptics,
    tokenStorage,
    keyValueStorage,
    fileSystem,
    filePicker,
    fileUpload,
    fileSharing,
    connectivity,
    appLifecycle,
    healthStore,
    watchConnection,
    googleSignIn: createGoogleSignIn({
      webClientId: BUILD_CONFIG.googleWebClientId,
      iosClientId: BUILD_CONFIG.googleIosClientId,
    }),
    deepLinks,
    deviceLocale,
    keepAwake,
    clock,
    // Mapbox throws a native exception when a map is created without a token.
    MapView: BUILD_CONFIG.mapboxAccessToken ? MapboxMapView : SvgMapView,
  };
}
