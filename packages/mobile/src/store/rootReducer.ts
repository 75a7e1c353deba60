// Combines the slices, and clears everything of a user at sign-out.

import { combineSlices, type Action } from '@reduxjs/toolkit';
import { serverQueries } from './serverQueries';
import { accountSlice, signedOut } from './slices/account';
import { deviceSlice } from './slices/device';
import { feedbackSlice } from './slices/feedback';
import { fileUploadsSlice } from './slices/fileUploads';
import { guidanceSlice } from './slices/guidance';
import { filteredHistorySlice, historySlice } from './slices/history';
import { noticesSlice } from './slices/notices';
import { preferencesSlice } from './slices/preferences';
import { recordingSlice } from './slices/recording';
import { routesSlice } from './slices/routes';
import { sessionSlice } from './slices/session';
import { tilesSlice } from './slices/tiles';
import { uploadsSlice } from './slices/uploads';
import { watchSlice } from './slices/watch';
import { workoutFailureSlice, writtenWorkoutIdsSlice } from './slices/workouts';

const combinedReducer = combineSlices(
  accountSlice,
  deviceSlice,
  feedbackSlice,
  fileUploadsSlice,
  filteredHistorySlice,
  guidanceSlice,
  historySlice,
  noticesSlice,
  preferencesSlice,
  recordingSlice,
  routesSlice,
  serverQueries,
  sessionSlice,
  tilesSlice,
  uploadsSlice,
  watchSlice,
  workoutFailureSlice,
  writtenWorkoutIdsSlice
);

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(
  state: RootState | undefined,
  action: Action
): RootState {
  if (state && signedOut.match(action)) {
    const { account, device, preferences, serverQueries, writtenWorkoutIds } =
      state;
    return combinedReducer(
      { account, device, preferences, serverQueries, writtenWorkoutIds },
      action
    );
  }
  return combinedReducer(state, action);
}
