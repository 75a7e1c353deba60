// The upload queue. It mirrors the saved ride files and is rebuilt from them.

import type { RideUploadResult, TileId } from '@quadrello/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { UnsentRide } from '../../helpers/unsentRide';

interface UploadsState {
  /** Oldest first. */
  rides: UnsentRide[];
  /** Rides deleted here, of which an earlier upload may have arrived. */
  deletedRideIds: string[];
  uploadingRideId: string | null;
}

type UnsentRideUpdate = Pick<UnsentRide, 'id'> & Partial<UnsentRide>;

interface CompletedUpload extends RideUploadResult {
  /** Differs from `ride.id` when the upload joined an existing ride. */
  recordingId: string;
  tileIds: TileId[];
  localDate: string;
}

const initialState: UploadsState = {
  rides: [],
  deletedRideIds: [],
  uploadingRideId: null,
};

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    rideQueued(state, action: PayloadAction<UnsentRide>) {
      state.rides.push(action.payload);
      state.rides.sort(
        (a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt)
      );
    },
    unsentRideChanged(state, action: PayloadAction<UnsentRideUpdate>) {
      state.rides = state.rides.map(ride =>
        ride.id === action.payload.id ? { ...ride, ...action.payload } : ride
      );
    },
    unsentRideDeleted(state, action: PayloadAction<string>) {
      state.rides = state.rides.filter(ride => ride.id !== action.payload);
      state.deletedRideIds.push(action.payload);
    },
    deletionConfirmed(state, action: PayloadAction<string>) {
      state.rides = state.rides.filter(ride => ride.id !== action.payload);
      state.deletedRideIds = state.deletedRideIds.filter(
        rideId => rideId !== action.payload
      );
    },
    retryDelaysCleared(state) {
      for (const ride of state.rides) {
        ride.uploadStatus.nextAttemptAtMs = 0;
      }
    },
    uploadStarted(state, action: PayloadAction<string>) {
      state.uploadingRideId = action.payload;
    },
    uploadEnded(state) {
      state.uploadingRideId = null;
    },
    rideUploaded(state, action: PayloadAction<CompletedUpload>) {
      state.rides = state.rides.filter(
        ride => ride.id !== action.payload.recordingId
      );
    },
  },
});

export const {
  rideQueued,
  unsentRideChanged,
  unsentRideDeleted,
  deletionConfirmed,
  retryDelaysCleared,
  uploadStarted,
  uploadEnded,
  rideUploaded,
} = uploadsSlice.actions;
