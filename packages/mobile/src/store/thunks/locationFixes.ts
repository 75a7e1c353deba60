// What happens with each GPS fix, and when fixes stop arriving.

import { addRidePoint, FORCED_PAUSE_TIME_MS } from '../../helpers/activeRide';
import { acceptFix } from '../../helpers/fixFilter';
import type { LocationFailure, LocationFix } from '../../services/device';
import { selectIsRecording, selectRide } from '../selectors/recording';
import {
  getUnclaimedIds,
  selectClaimedTiles,
  selectHasLoadedTiles,
  selectRideTileIds,
} from '../selectors/tiles';
import {
  locationProblemChanged,
  pointAdded,
  signalLost,
  type LocationProblem,
} from '../slices/recording';
import type { AppThunk, AsyncAppThunk } from '../types';
import { alertNewTiles, warnRider } from './alerts';
import { pauseRide } from './rideControls';
import { appendToActiveRide } from './rideFiles';

export function handleFix(fix: LocationFix, subscribedAtMs: number): AppThunk {
  return (dispatch, getState, { clock }) => {
    const nowMs = clock.getTimeMs();
    const state = getState();
    const ride = selectRide(state);
    const lastPointTimeMs = ride?.totals.lastPoint?.timeMs ?? 0;
    const point = acceptFix(fix, { nowMs, subscribedAtMs, lastPointTimeMs });
    if (ride?.state !== 'recording' || !point) {
      return;
    }
    void dispatch(appendToActiveRide({ type: 'point', point }));

    const extendedRide = addRidePoint(
      ride,
      selectRideTileIds(state),
      point,
      fix.speedMps
    );
    const newTileIds = getUnclaimedIds(
      extendedRide.tileVisits.slice(ride.tileVisits.length),
      selectClaimedTiles(state)
    );
    // Without the account's tiles, any tile could be an old one.
    if (selectHasLoadedTiles(state)) {
      dispatch(alertNewTiles(newTileIds));
    }
    dispatch(pointAdded({ ...extendedRide, lastFixAtMs: nowMs }));
  };
}

function pauseForProblem(problem: LocationProblem): AppThunk {
  return dispatch => {
    dispatch(pauseRide(FORCED_PAUSE_TIME_MS));
    dispatch(locationProblemChanged(problem));
    dispatch(warnRider('locationOff'));
  };
}

export function handleSignalLoss(): AsyncAppThunk {
  return async (dispatch, getState, { permissions }) => {
    // iOS reports no failure when precise location is turned off.
    const access = await permissions.getLocationAccess();
    if (!selectIsRecording(getState())) {
      return;
    }
    if (access === 'granted') {
      dispatch(signalLost());
      dispatch(warnRider('signalLost'));
    } else {
      dispatch(pauseForProblem(access));
    }
  };
}

export function handleLocationFailure(failure: LocationFailure): AppThunk {
  return dispatch => {
    // Receivers report `unavailable` between fixes too; the timeout decides.
    if (failure !== 'unavailable') {
      dispatch(pauseForProblem(failure === 'servicesOff' ? failure : 'denied'));
    }
  };
}
