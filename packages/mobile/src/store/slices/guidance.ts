// The route that is open or followed, and the rider's progress along it.

import {
  INITIAL_GUIDANCE_STATE,
  startRejoining,
  updateGuidance,
  type GuidanceState,
} from '@quadrello/shared';
import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { FollowedRoute } from '../../helpers/followedRoute';
import { pointAdded, rideClosed } from './recording';

interface GuidanceSliceState {
  route: FollowedRoute | null;
  progress: GuidanceState;
}

const initialState: GuidanceSliceState = {
  route: null,
  progress: INITIAL_GUIDANCE_STATE,
};

export const guidanceSlice = createSlice({
  name: 'guidance',
  initialState,
  reducers: {
    routeOpened: (_state, action: PayloadAction<GuidanceSliceState>) =>
      action.payload,
    routeClosed: () => initialState,
    rejoinRequested(state) {
      state.progress = startRejoining(state.progress);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(pointAdded, (state, action) => {
        // Reading the line through the draft would proxy every visited point.
        const { route, progress } = current(state);
        const point = action.payload.totals.lastPoint;
        if (route && point) {
          state.progress = updateGuidance(route.line, progress, point);
        }
      })
      .addCase(rideClosed, () => initialState),
});

export const { routeOpened, routeClosed, rejoinRequested } =
  guidanceSlice.actions;
