// Writes workouts to HealthKit.

import {
  AuthorizationStatus,
  authorizationStatusFor,
  isHealthDataAvailable,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
  type ObjectTypeIdentifier,
  type SampleTypeIdentifierWriteable,
} from '@kingstinct/react-native-healthkit';
import type { HealthSaveField } from '@quadrello/shared';
import { Linking } from 'react-native';
import type { HealthAccess, HealthStore, Workout } from '../device';
import {
  buildLocations,
  buildQuantities,
  SAMPLE_TYPES,
} from './healthKitSamples';

const HEALTH_APP_URL = 'x-apple-health://';

const TYPES_BY_FIELD: Record<HealthSaveField, SampleTypeIdentifierWriteable[]> =
  {
    workout: [SAMPLE_TYPES.workout, SAMPLE_TYPES.distance],
    // HealthKit raises an exception when the route type is requested alone.
    route: [SAMPLE_TYPES.workout, SAMPLE_TYPES.route],
    heartRate: [SAMPLE_TYPES.heartRate],
    calories: [SAMPLE_TYPES.calories],
  };

function isAuthorized(type: ObjectTypeIdentifier): boolean {
  return authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized;
}

async function requestWriteAccess(
  fields: HealthSaveField[]
): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) {
    return 'unavailable';
  }
  const types = [...new Set(fields.flatMap(field => TYPES_BY_FIELD[field]))];
  // The result says only that the request completed, not what the user chose.
  await requestAuthorization({ toShare: types });
  return types.every(isAuthorized) ? 'granted' : 'denied';
}

function assertAuthorized(types: Set<ObjectTypeIdentifier>): void {
  for (const type of types) {
    if (!isAuthorized(type)) {
      throw new Error(`HealthKit has not granted write access to ${type}`);
    }
  }
}

async function saveWorkout(workout: Workout): Promise<void> {
  const quantities = buildQuantities(workout);
  const locations = buildLocations(workout);
  const types = new Set<ObjectTypeIdentifier>(
    quantities.map(sample => sample.quantityType)
  );
  if (locations.length > 0) {
    types.add(SAMPLE_TYPES.route);
  }
  // The workout is saved before its samples. If those were then refused, a
  // retry would save the workout a second time.
  assertAuthorized(types);
  const savedWorkout = await saveWorkoutSample(
    WorkoutActivityType.cycling,
    quantities,
    new Date(workout.startedAtMs),
    new Date(workout.endedAtMs)
  );
  if (locations.length > 0) {
    await savedWorkout.saveWorkoutRoute(locations);
  }
}

export const healthStore: HealthStore = {
  displayName: 'Apple Health',
  requestWriteAccess,
  saveWorkout,
  openSettings: () => Linking.openURL(HEALTH_APP_URL),
};
