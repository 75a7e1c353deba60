// Builds the health-store workout of a ride from the fields that the user chose.

import {
  HEALTH_SAVE_FIELDS,
  summarizeTrack,
  stripHeartRate,
  type HealthSaveField,
  type TrackSegment,
} from '@quadrello/shared';
import type { Workout } from '../services/device';

// The app reads no body weight, so the estimate assumes one.
const ASSUMED_BODY_MASS_KG = 75;
const RESTING_MET = 1;

// Metabolic equivalents of bicycling, from the 2011 Compendium of Physical
// Activities.
const SLOWEST_MET = 4;
const METS_BY_SPEED = [
  { minSpeedKmh: 32, met: 15.8 },
  { minSpeedKmh: 25.7, met: 12 },
  { minSpeedKmh: 22.5, met: 10 },
  { minSpeedKmh: 19.3, met: 8 },
  { minSpeedKmh: 16, met: 6.8 },
];

export interface WorkoutSource {
  jointId: string;
  title: string;
  segments: TrackSegment[];
}

/** One MET is 1 kcal per kilogram and hour. */
export function estimateActiveKilocalories(
  distanceM: number,
  durationS: number
): number {
  const hours = durationS / 3600;
  const speedKmh = distanceM / 1000 / hours;
  const met =
    METS_BY_SPEED.find(row => speedKmh >= row.minSpeedKmh)?.met ?? SLOWEST_MET;
  return Math.round((met - RESTING_MET) * ASSUMED_BODY_MASS_KG * hours);
}

/** Returns null when saving is off or the track is too short. */
export function buildWorkout(
  { jointId, title, segments }: WorkoutSource,
  fields: readonly HealthSaveField[]
): Workout | null {
  const summary = fields.includes('workout') ? summarizeTrack(segments) : null;
  if (!summary) {
    return null;
  }
  const { startedAtMs, endedAtMs, distanceM, durationS } = summary;
  const workout: Workout = {
    rideId: jointId,
    title,
    startedAtMs,
    endedAtMs,
    distanceM,
  };
  const heartRates = segments
    .flat()
    .flatMap(({ timeMs, hr }) => (hr ? [{ timeMs, hr }] : []));
  if (fields.includes('route')) {
    workout.route = stripHeartRate(segments).flat();
  }
  if (fields.includes('heartRate') && heartRates.length > 0) {
    workout.heartRates = heartRates;
  }
  if (fields.includes('calories')) {
    workout.activeKilocalories = estimateActiveKilocalories(
      distanceM,
      durationS
    );
  }
  return workout;
}

/** Returns the fields whose write access `workout` needs. */
export function getWorkoutFields(workout: Workout): HealthSaveField[] {
  const valuesByField: Record<HealthSaveField, unknown> = {
    workout,
    route: workout.route,
    heartRate: workout.heartRates,
    calories: workout.activeKilocalories,
  };
  return HEALTH_SAVE_FIELDS.filter(field => valuesByField[field] !== undefined);
}
