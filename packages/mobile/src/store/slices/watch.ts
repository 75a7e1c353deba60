// What the paired watch last reported.

import type { LiveRide } from '@quadrello/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface WatchReport {
  ride: LiveRide | null;
  routeId: string | null;
}

interface WatchState {
  /** Null when the watch has not synced recently. */
  report: WatchReport | null;
  /** The last watch ride that the phone joined or offered to join. */
  offeredJointId: string | null;
}

const initialState: WatchState = { report: null, offeredJointId: null };

export const watchSlice = createSlice({
  name: 'watch',
  initialState,
  reducers: {
    watchReportChanged(state, action: PayloadAction<WatchReport | null>) {
      state.report = action.payload;
    },
    watchRideOffered(state, action: PayloadAction<string>) {
      state.offeredJointId = action.payload;
    },
  },
});

export const { watchReportChanged, watchRideOffered } = watchSlice.actions;
