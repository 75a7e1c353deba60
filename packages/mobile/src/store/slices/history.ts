// The loaded pages of the ride list: all rides, and those of a chosen source.

import type { Ride, RidePage, RideSource } from '@quadrello/shared';
import {
  createAction,
  createSlice,
  type ActionReducerMapBuilder,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  applyCachedData,
  applyRequestResult,
  applyRequestStart,
  createRemoteData,
  type RemoteData,
} from '../remoteData';
import { rideUploaded } from './uploads';

export interface RideListState extends RemoteData<RidePage> {
  /** Null lists all rides. */
  source: RideSource | null;
}

export const rideRenamed = createAction<Ride>('history/rideRenamed');
export const rideDeleted = createAction<string>('history/rideDeleted');

const initialState: RideListState = { ...createRemoteData(), source: null };

const requestReducers = {
  requestStarted: applyRequestStart<RidePage>,
  requestSettled: applyRequestResult<RidePage>,
};

function addRideChangeCases(
  builder: ActionReducerMapBuilder<RideListState>
): void {
  builder
    .addCase(rideUploaded, ({ data, source }, { payload: { ride } }) => {
      if (data && (source === null || source === ride.source)) {
        data.rides = [
          ride,
          ...data.rides.filter(({ id }) => id !== ride.id),
        ].sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
      }
    })
    .addCase(rideRenamed, ({ data }, { payload }) => {
      if (data) {
        data.rides = data.rides.map(ride =>
          ride.id === payload.id ? payload : ride
        );
      }
    })
    .addCase(rideDeleted, ({ data }, { payload }) => {
      if (data) {
        data.rides = data.rides.filter(ride => ride.id !== payload);
      }
    });
}

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: { ...requestReducers, cacheLoaded: applyCachedData<RidePage> },
  extraReducers: addRideChangeCases,
});

export const filteredHistorySlice = createSlice({
  name: 'filteredHistory',
  initialState,
  reducers: {
    ...requestReducers,
    sourceChanged: (_state, action: PayloadAction<RideSource | null>) => ({
      ...initialState,
      source: action.payload,
    }),
  },
  extraReducers: addRideChangeCases,
});
