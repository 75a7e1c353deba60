// Selects the route points or heart rates that a health store accepts.

import type { TrackPoint } from '@quadrello/shared';
import type { Workout } from '../device';

/** Keeps a route below Health Connect's limit of 1,000,000 bytes a record. */
export const MAX_SAMPLE_COUNT = 8000;

/**
 * Returns at most MAX_SAMPLE_COUNT samples, evenly spaced by index, whose times
 * increase strictly from `startedAtMs` up to, but excluding, `endedAtMs`.
 */
function selectSamples<Sample extends { timeMs: number }>(
  samples: Sample[],
  { startedAtMs, endedAtMs }: Workout
): Sample[] {
  const validSamples: Sample[] = [];
  let minTimeMs = startedAtMs;
  for (const sample of samples) {
    if (sample.timeMs >= minTimeMs && sample.timeMs < endedAtMs) {
      validSamples.push(sample);
      minTimeMs = sample.timeMs + 1;
    }
  }
  const stride = Math.ceil(validSamples.length / MAX_SAMPLE_COUNT);
  return validSamples.filter((_sample, index) => index % stride === 0);
}

export function selectRoutePoints(workout: Workout): TrackPoint[] {
  return selectSamples(workout.route ?? [], workout);
}

/** Omits the value 0, which a sensor reports without skin contact. */
export function selectHeartRates(
  workout: Workout
): NonNullable<Workout['heartRates']> {
  const heartRates = workout.heartRates ?? [];
  return selectSamples(
    heartRates.filter(sample => sample.hr > 0),
    workout
  );
}
