// The when-in-use location permission of iOS and its precision.

import Geolocation from 'react-native-geolocation-service';
import {
  check,
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
} from 'react-native-permissions';
import type { LocationAccess } from '../device';

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISION_PURPOSE_KEY = 'RideRecording';

export async function getLocationAccess(): Promise<LocationAccess> {
  const status = await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  if (status === 'granted') {
    const accuracy = await checkLocationAccuracy();
    return accuracy === 'full' ? 'granted' : 'approximate';
  }
  // The library's `denied` means that the user has not been asked yet.
  if (status === 'denied') {
    return 'requestable';
  }
  // The status is already determined, so this call shows no prompt.
  const authorization = await Geolocation.requestAuthorization('whenInUse');
  return authorization === 'disabled' ? 'servicesOff' : 'denied';
}

export async function requestLocationAccess(): Promise<LocationAccess> {
  await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  const access = await getLocationAccess();
  if (access !== 'approximate') {
    return access;
  }
  // The request rejects when iOS declines to show its prompt.
  const accuracy = await requestLocationAccuracy({
    purposeKey: PRECISION_PURPOSE_KEY,
  }).catch(() => 'reduced');
  return accuracy === 'full' ? 'granted' : 'approximate';
}

/** iOS has no public link to its location switch. */
export function openLocationSettings(): Promise<void> {
  return openSettings('application');
}
