// Writes rides to the health store, each at most once.

import { attachHeartRate, type HealthSaveField } from '@quadrello/shared';
import { getRideTitle } from '../../helpers/rideTitle';
import {
  buildWorkout,
  getWorkoutFields,
  type WorkoutSource,
} from '../../helpers/workout';
import type {
  WorkoutChunk,
  WorkoutTransfer,
} from '../../helpers/workoutTransfer';
import type { Workout } from '../../services/device';
import type { RideKey } from '../../services/storage/rideFiles';
import { selectIsPhoneWorkout } from '../selectors/watch';
import { selectAccountSettings, selectFormats } from '../selectors/settings';
import { workoutWriteFailed, workoutWriteStarted } from '../slices/workouts';
import type { AsyncAppThunk } from '../types';
import { reportStorageFailure } from './failures';

export function writeWorkout(workout: Workout): AsyncAppThunk {
  return async (dispatch, getState, { healthStore }) => {
    const state = getState();
    if (state.writtenWorkoutIds.includes(workout.rideId)) {
      return;
    }
    dispatch(workoutWriteStarted(workout.rideId));
    try {
      // The choice may come from another phone, so this one may not have asked
      // yet. A prompt is possible only in the foreground.
      const access = state.device.isForeground
        ? await healthStore.requestWriteAccess(getWorkoutFields(workout))
        : 'granted';
      if (access === 'granted') {
        await healthStore.saveWorkout(workout);
      } else {
        dispatch(workoutWriteFailed({ workout, reason: access }));
      }
    } catch {
      dispatch(workoutWriteFailed({ workout, reason: 'failed' }));
    }
  };
}

function saveWorkout(
  source: WorkoutSource,
  fields: HealthSaveField[]
): AsyncAppThunk {
  return async (dispatch, getState, { i18n }) => {
    const workout = buildWorkout(source, fields);
    if (workout) {
      const title = getRideTitle(i18n.t, selectFormats(getState()), {
        title: workout.title,
        startedAt: workout.startedAtMs,
      });
      await dispatch(writeWorkout({ ...workout, title }));
    }
  };
}

/** Adds the heart rate that the watch sent during a joint ride. */
export function savePhoneWorkout(key: RideKey): AsyncAppThunk {
  return async (dispatch, getState, { rideFiles }) => {
    // Read before the file, because a sign-out can directly follow the save.
    const fields = selectAccountSettings(getState()).healthSaveFields;
    if (!fields.includes('workout')) {
      return;
    }
    try {
      const { jointId, title, segments, heartRates } =
        await rideFiles.readRide(key);
      const source = {
        jointId,
        title,
        segments: attachHeartRate(segments, heartRates),
      };
      await dispatch(saveWorkout(source, fields));
    } catch {
      dispatch(reportStorageFailure());
    }
  };
}

/** Resolves to true when the watch can delete its copy of the ride. */
export function receiveWorkoutChunk(
  transfer: WorkoutTransfer,
  chunk: WorkoutChunk
): AsyncAppThunk<boolean> {
  return async (dispatch, getState) => {
    const { jointId } = chunk;
    const isWritten = (): boolean =>
      getState().writtenWorkoutIds.includes(jointId);
    const fields = selectAccountSettings(getState()).healthSaveFields;
    if (
      !fields.includes('workout') ||
      isWritten() ||
      selectIsPhoneWorkout(getState(), jointId)
    ) {
      return true;
    }
    const segments = transfer.addChunk(chunk);
    if (!segments) {
      return false;
    }
    await dispatch(saveWorkout({ jointId, title: '', segments }, fields));
    // In the foreground the rider is offered a retry; otherwise the watch retries.
    if (!isWritten() && !getState().device.isForeground) {
      throw new Error(`writing workout ${jointId} failed in the background`);
    }
    return true;
  };
}
