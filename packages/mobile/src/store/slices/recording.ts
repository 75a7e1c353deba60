// The current ride, from Start until it is saved or discarded.

import { endTrackSegment, type TileId } from '@quadrello/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ActiveRide, ActiveRideState } from '../../helpers/activeRide';
import { closeTrackTail } from '../../helpers/trackLine';
import type { LocationAccess } from '../../services/device';

export type LocationProblem = Exclude<LocationAccess, 'granted'>;

interface TileAlert {
  tileId: TileId;
  /** Set when this tile completed a larger square. */
  grownSquareSize: number | null;
}

export interface ClosedRide extends Pick<
  ActiveRide,
  'jointId' | 'stateChangedAtMs' | 'totals'
> {
  state: 'saved' | 'discarded';
}

interface RecordingState {
  ride: ActiveRide | null;
  /** Kept so that the watch learns how a joint ride ended. */
  closedRide: ClosedRide | null;
  /** True while Start or Resume waits for permissions or the notification. */
  isPreparing: boolean;
  locationProblem: LocationProblem | null;
  hasWriteFailure: boolean;
  tileAlert: TileAlert | null;
}

const initialState: RecordingState = {
  ride: null,
  closedRide: null,
  isPreparing: false,
  locationProblem: null,
  hasWriteFailure: false,
  tileAlert: null,
};

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    preparationChanged(state, action: PayloadAction<boolean>) {
      state.isPreparing = action.payload;
    },
    locationProblemChanged(
      state,
      action: PayloadAction<LocationProblem | null>
    ) {
      state.locationProblem = action.payload;
    },
    rideOpened(state, action: PayloadAction<ActiveRide>) {
      state.ride = action.payload;
    },
    pointAdded(state, action: PayloadAction<ActiveRide>) {
      state.ride = action.payload;
    },
    rideStateChanged(
      state,
      action: PayloadAction<{ state: ActiveRideState; timeMs: number }>
    ) {
      const { ride } = state;
      state.tileAlert = null;
      if (ride) {
        ride.state = action.payload.state;
        ride.stateChangedAtMs = action.payload.timeMs;
        ride.isRecovered = false;
        ride.totals = endTrackSegment(ride.totals);
        ride.line = closeTrackTail(ride.line);
        ride.signal = 'searching';
        ride.speedMps = 0;
      }
    },
    signalLost({ ride }) {
      if (ride) {
        ride.signal = 'lost';
        ride.speedMps = 0;
      }
    },
    rideTitleChanged({ ride }, action: PayloadAction<string>) {
      if (ride) {
        ride.title = action.payload;
      }
    },
    writeFailureChanged(state, action: PayloadAction<boolean>) {
      state.hasWriteFailure = action.payload;
    },
    tileAlertRaised(state, action: PayloadAction<TileAlert>) {
      state.tileAlert = action.payload;
    },
    tileAlertDismissed(state) {
      state.tileAlert = null;
    },
    rideClosed: (_state, action: PayloadAction<ClosedRide>) => ({
      ...initialState,
      closedRide: action.payload,
    }),
  },
});

export const {
  preparationChanged,
  locationProblemChanged,
  rideOpened,
  pointAdded,
  rideStateChanged,
  signalLost,
  rideTitleChanged,
  writeFailureChanged,
  tileAlertRaised,
  tileAlertDismissed,
  rideClosed,
} = recordingSlice.actions;
