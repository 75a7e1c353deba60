// Which rides have been written to the health store, and a write that failed.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Workout } from '../../services/device';

// A watch repeats a transfer for days at most, so older ids cannot recur.
const MAX_WRITTEN_ID_COUNT = 200;

interface WorkoutFailure {
  workout: Workout;
  reason: 'denied' | 'unavailable' | 'failed';
}

export const workoutFailureSlice = createSlice({
  name: 'workoutFailure',
  initialState: null as WorkoutFailure | null,
  reducers: {
    workoutWriteFailed: (_state, action: PayloadAction<WorkoutFailure>) =>
      action.payload,
    workoutFailureDismissed: () => null,
  },
});

export const { workoutWriteFailed, workoutFailureDismissed } =
  workoutFailureSlice.actions;

export const writtenWorkoutIdsSlice = createSlice({
  name: 'writtenWorkoutIds',
  initialState: [] as string[],
  reducers: {
    workoutWriteStarted: (state, action: PayloadAction<string>) =>
      [...state, action.payload].slice(-MAX_WRITTEN_ID_COUNT),
  },
  extraReducers: builder =>
    builder.addCase(workoutWriteFailed, (state, action) =>
      state.filter(rideId => rideId !== action.payload.workout.rideId)
    ),
});

export const { workoutWriteStarted } = writtenWorkoutIdsSlice.actions;
