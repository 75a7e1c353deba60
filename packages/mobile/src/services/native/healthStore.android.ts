// Writes workouts to Health Connect.

import type { HealthSaveField } from '@quadrello/shared';
import { Linking } from 'react-native';
import {
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
  type Permission,
  type WriteExerciseRoutePermission,
} from 'react-native-health-connect';
import type { HealthAccess, HealthStore, Workout } from '../device';
import { buildRecords } from './healthConnectRecords';

const PLAY_STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

const PERMISSIONS_BY_FIELD: Record<
  HealthSaveField,
  (Permission | WriteExerciseRoutePermission)[]
> = {
  workout: [
    { accessType: 'write', recordType: 'ExerciseSession' },
    { accessType: 'write', recordType: 'Distance' },
  ],
  route: [{ accessType: 'write', recordType: 'ExerciseRoute' }],
  heartRate: [{ accessType: 'write', recordType: 'HeartRate' }],
  calories: [{ accessType: 'write', recordType: 'ActiveCaloriesBurned' }],
};

/** Up to Android 13, Health Connect is an app that the user installs. */
async function isInstalled(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
}

async function requestWriteAccess(
  fields: HealthSaveField[]
): Promise<HealthAccess> {
  if (!(await isInstalled())) {
    return 'unavailable';
  }
  await initialize();
  const requested = fields.flatMap(field => PERMISSIONS_BY_FIELD[field]);
  const granted = await requestPermission(requested);
  const grantedTypes = granted.map(permission => permission.recordType);
  return requested.every(({ recordType }) => grantedTypes.includes(recordType))
    ? 'granted'
    : 'denied';
}

async function saveWorkout(workout: Workout): Promise<void> {
  await initialize();
  // insertRecords accepts only one record type a call.
  for (const record of buildRecords(workout)) {
    await insertRecords([record]);
  }
}

async function openSettings(): Promise<void> {
  if (await isInstalled()) {
    openHealthConnectSettings();
  } else {
    await Linking.openURL(PLAY_STORE_URL);
  }
}

export const healthStore: HealthStore = {
  displayName: 'Health Connect',
  requestWriteAccess,
  saveWorkout,
  openSettings,
};
