// Converts a workout into HealthKit's quantity samples and route locations.

import type {
  LocationForSaving,
  QuantitySampleForSaving,
} from '@kingstinct/react-native-healthkit';
import { MAX_ACCURACY_M } from '@quadrello/shared';
import type { Workout } from '../device';
import { selectHeartRates, selectRoutePoints } from './workoutSamples';

export const SAMPLE_TYPES = {
  workout: 'HKWorkoutTypeIdentifier',
  distance: 'HKQuantityTypeIdentifierDistanceCycling',
  route: 'HKWorkoutRouteTypeIdentifier',
  heartRate: 'HKQuantityTypeIdentifierHeartRate',
  calories: 'HKQuantityTypeIdentifierActiveEnergyBurned',
} as const;

/** Core Location's value for a course, speed or accuracy that is not known. */
const UNKNOWN_VALUE = -1;

export function buildQuantities(workout: Workout): QuantitySampleForSaving[] {
  const interval = {
    startDate: new Date(workout.startedAtMs),
    endDate: new Date(workout.endedAtMs),
  };
  const quantities: QuantitySampleForSaving[] = [
    {
      ...interval,
      quantityType: SAMPLE_TYPES.distance,
      quantity: workout.distanceM,
      unit: 'm',
    },
  ];
  if (workout.activeKilocalories !== undefined) {
    quantities.push({
      ...interval,
      quantityType: SAMPLE_TYPES.calories,
      quantity: workout.activeKilocalories,
      unit: 'kcal',
    });
  }
  for (const sample of selectHeartRates(workout)) {
    quantities.push({
      startDate: new Date(sample.timeMs),
      endDate: new Date(sample.timeMs),
      quantityType: SAMPLE_TYPES.heartRate,
      quantity: sample.hr,
      unit: 'count/min',
    });
  }
  return quantities;
}

export function buildLocations(workout: Workout): LocationForSaving[] {
  return selectRoutePoints(workout).map(point => ({
    date: new Date(point.timeMs),
    latitude: point.lat,
    longitude: point.lon,
    horizontalAccuracy: point.accuracyM ?? MAX_ACCURACY_M,
    altitude: 0,
    verticalAccuracy: UNKNOWN_VALUE,
    course: UNKNOWN_VALUE,
    speed: UNKNOWN_VALUE,
  }));
}
