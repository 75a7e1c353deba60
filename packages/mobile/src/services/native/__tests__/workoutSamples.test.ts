// Tests of the sample selection for health stores.

import {
  MAX_SAMPLE_COUNT,
  selectHeartRates,
  selectRoutePoints,
} from '../workoutSamples';
import { WORKOUT } from './fixtures';

function selectTimes(timesMs) {
  const route = timesMs.map(timeMs => ({ lat: 41.9, lon: -87.7, timeMs }));
  const workout = { ...WORKOUT, startedAtMs: 0, endedAtMs: 50_000, route };
  return selectRoutePoints(workout).map(point => point.timeMs);
}

it('omits a point at the end time', () => {
  expect(selectTimes([0, 50_000])).toEqual([0]);
});

it('omits a point whose time does not increase', () => {
  expect(selectTimes([0, 2000, 2000, 1000, 3000])).toEqual([0, 2000, 3000]);
});

it('downsamples a long route over its whole length', () => {
  const timesMs = Array.from(
    { length: 2 * MAX_SAMPLE_COUNT },
    (_, index) => index
  );

  expect(selectTimes(timesMs)).toEqual(
    timesMs.filter(timeMs => timeMs % 2 === 0)
  );
});

it('omits a heart rate of 0', () => {
  const heartRates = [{ timeMs: WORKOUT.startedAtMs, hr: 0 }];

  expect(selectHeartRates({ ...WORKOUT, heartRates })).toEqual([]);
});
