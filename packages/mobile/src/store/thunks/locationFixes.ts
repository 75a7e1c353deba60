// What happens with each GPS fix, and when fixes stop arriving.

import { acceptFix, addRidePoint } from '../../helpers/activeRide';
import type { LocationFailure, LocationFix } from '../../services/device';
import { selectRide } from '../selectors/recording';
import {
  selectClaimedTiles,
  selectHasLoadedTiles,
  selectRideTileIds,
} from '../selectors/tiles';
import {
  locationProblemChanged,
  pointAdded,
  signalLost,
} from '../slices/recording';
import type { AppThunk } from '../types';
import { alertNewTiles, warnRider } from './alerts';
import { pauseRide } from './rideControls';
import { appendToActiveRide } from './rideFiles';

export function handleFix(fix: LocationFix): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const ride = selectRide(state);
    const point = ride?.state === 'recording' ? acceptFix(ride, fix) : null;
    if (!ride || !point) {
      return;
    }
    void dispatch(appendToActiveRide({ type: 'point', point }));

    const extendedRide = addRidePoint(
      ride,
      selectRideTileIds(state),
      point,
      fix.speedMps
    );
    const newTileIds = extendedRide.tileVisits
      .slice(ride.tileVisits.length)
      .map(visit => visit.tileId)
      .filter(tileId => !selectClaimedTiles(state).has(tileId));
    // Without the account's tiles, any tile could be an old one.
    if (selectHasLoadedTiles(state)) {
      dispatch(alertNewTiles(newTileIds));
    }
    dispatch(pointAdded(extendedRide));
  };
}

export function handleSignalLoss(): AppThunk {
  return dispatch => {
    dispatch(signalLost());
    dispatch(warnRider('signalLost'));
  };
}

export function handleLocationFailure(failure: LocationFailure): AppThunk {
  return (dispatch, getState) => {
    // Receivers report `unavailable` between fixes too; the timeout decides.
    if (failure !== 'unavailable') {
      // The rider did not choose this pause, so it must not carry to the watch.
      dispatch(pauseRide(selectRide(getState())?.stateChangedAtMs));
      dispatch(
        locationProblemChanged(
          failure === 'servicesOff' ? 'servicesOff' : 'denied'
        )
      );
      dispatch(warnRider('locationOff'));
    }
  };
}
