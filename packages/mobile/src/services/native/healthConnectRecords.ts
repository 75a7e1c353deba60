// Converts a workout into Health Connect records.

import { MAX_ACCURACY_M, type TrackPoint } from '@quadrello/shared';
import {
  ExerciseType,
  RecordingMethod,
  type ExerciseSessionRecord,
  type HealthConnectRecord,
} from 'react-native-health-connect';
import type { Workout } from '../device';
import { selectHeartRates, selectRoutePoints } from './workoutSamples';

type ExerciseRoute = NonNullable<ExerciseSessionRecord['exerciseRoute']>;
type RouteLocation = ExerciseRoute['route'][number];

// The library throws on a point without altitude, which rides do not record.
const UNKNOWN_ALTITUDE_ACCURACY_M = 10_000;

function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

function convertPoint(point: TrackPoint): RouteLocation {
  return {
    time: formatTime(point.timeMs),
    latitude: point.lat,
    longitude: point.lon,
    horizontalAccuracy: {
      value: point.accuracyM ?? MAX_ACCURACY_M,
      unit: 'meters',
    },
    altitude: { value: 0, unit: 'meters' },
    verticalAccuracy: { value: UNKNOWN_ALTITUDE_ACCURACY_M, unit: 'meters' },
  };
}

/** Health Connect keeps one record per clientRecordId, so a retry is safe. */
function addMetadata(
  record: HealthConnectRecord,
  rideId: string
): HealthConnectRecord {
  return {
    ...record,
    metadata: {
      clientRecordId: `${rideId}:${record.recordType}`,
      recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
    },
  };
}

export function buildRecords(workout: Workout): HealthConnectRecord[] {
  const interval = {
    startTime: formatTime(workout.startedAtMs),
    endTime: formatTime(workout.endedAtMs),
  };
  const route = selectRoutePoints(workout).map(convertPoint);
  const heartRates = selectHeartRates(workout);
  const records: HealthConnectRecord[] = [
    {
      recordType: 'ExerciseSession',
      ...interval,
      exerciseType: ExerciseType.BIKING,
      title: workout.title,
      exerciseRoute: route.length > 0 ? { route } : undefined,
    },
    {
      recordType: 'Distance',
      ...interval,
      distance: { value: workout.distanceM, unit: 'meters' },
    },
  ];
  if (heartRates.length > 0) {
    records.push({
      recordType: 'HeartRate',
      ...interval,
      samples: heartRates.map(({ timeMs, hr }) => ({
        time: formatTime(timeMs),
        beatsPerMinute: hr,
      })),
    });
  }
  if (workout.activeKilocalories !== undefined) {
    records.push({
      recordType: 'ActiveCaloriesBurned',
      ...interval,
      energy: { value: workout.activeKilocalories, unit: 'kilocalories' },
    });
  }
  return records.map(record => addMetadata(record, workout.rideId));
}
