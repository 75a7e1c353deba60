// The list of the user's routes. Their geometry is kept in files.

import type { RouteSummary } from '@quadrello/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  applyCachedData,
  applyRequestResult,
  applyRequestStart,
  createRemoteData,
} from '../remoteData';

export const routesSlice = createSlice({
  name: 'routes',
  initialState: createRemoteData<RouteSummary[]>(),
  reducers: {
    cacheLoaded: applyCachedData<RouteSummary[]>,
    requestStarted: applyRequestStart<RouteSummary[]>,
    requestSettled: applyRequestResult<RouteSummary[]>,
    routeDeleted(state, action: PayloadAction<string>) {
      state.data &&= state.data.filter(route => route.id !== action.payload);
    },
  },
});
