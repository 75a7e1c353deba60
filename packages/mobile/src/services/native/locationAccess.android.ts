// Android's location permission and location switch.

import { Linking, NativeModules } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import type { LocationAccess } from '../device';

/** Implemented by LocationSettingsModule.kt. */
interface LocationSettingsModule {
  isLocationEnabled(): Promise<boolean>;
}

const locationSettings: LocationSettingsModule =
  NativeModules.LocationSettingsModule;

const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;
// Android 12 ignores a request for the fine permission alone.
const LOCATION_PERMISSIONS = [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];

/** Never resolves to `denied`, which Android reveals only to a request. */
export async function getLocationAccess(): Promise<LocationAccess> {
  const statuses = await checkMultiple(LOCATION_PERMISSIONS);
  if (statuses[ACCESS_FINE_LOCATION] === 'granted') {
    const isEnabled = await locationSettings.isLocationEnabled();
    return isEnabled ? 'granted' : 'servicesOff';
  }
  return statuses[ACCESS_COARSE_LOCATION] === 'granted'
    ? 'approximate'
    : 'requestable';
}

export async function requestLocationAccess(): Promise<LocationAccess> {
  await requestMultiple(LOCATION_PERMISSIONS);
  const access = await getLocationAccess();
  return access === 'requestable' ? 'denied' : access;
}

export function openLocationSettings(): Promise<void> {
  return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
}
