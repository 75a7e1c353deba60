// Rebuilds the current ride and the upload queue from a user's ride files.

import { INITIAL_GUIDANCE_STATE, updateGuidance } from '@quadrello/shared';
import { restoreActiveRide } from '../../helpers/activeRide';
import { createUnsentRide } from '../../helpers/unsentRide';
import type { RideKey } from '../../services/storage/rideFiles';
import type { StoredRide } from '../../services/storage/rideRecords';
import { selectRide } from '../selectors/recording';
import { routeOpened } from '../slices/guidance';
import { rideOpened } from '../slices/recording';
import { rideQueued, unsentRideDeleted } from '../slices/uploads';
import type { AsyncAppThunk } from '../types';
import { reportStorageFailure } from './failures';
import { readCachedRoute } from './routeCache';

// Every tenth fix is enough to tell the passes of a route apart.
const REPLAY_POINT_INTERVAL = 10;

/** Replays the track, so that progress is right on a route that overlaps. */
function restoreGuidance(
  userId: string,
  { routeId, routeStartIndex, segments }: StoredRide
): AsyncAppThunk {
  return async dispatch => {
    const route = routeId && (await dispatch(readCachedRoute(userId, routeId)));
    if (route) {
      const progress = segments
        .flat()
        .slice(routeStartIndex)
        .filter((_point, index) => index % REPLAY_POINT_INTERVAL === 0)
        .reduce(
          (state, point) => updateGuidance(route.line, state, point),
          INITIAL_GUIDANCE_STATE
        );
      dispatch(routeOpened({ route, progress }));
    }
  };
}

function restoreRide(key: RideKey): AsyncAppThunk {
  return async (dispatch, getState, { rideFiles }) => {
    const stored = await rideFiles.readRide(key);
    if (stored.state === 'discarded') {
      dispatch(unsentRideDeleted(key.id));
      return;
    }
    const ride = restoreActiveRide(key.userId, stored);
    // Only a failed write leaves a second unsaved ride. It is kept as saved.
    if (stored.state === 'saved' || selectRide(getState())) {
      dispatch(rideQueued(createUnsentRide(ride, stored.uploadStatus)));
    } else {
      dispatch(rideOpened(ride));
      await dispatch(restoreGuidance(key.userId, stored));
    }
  };
}

/** An unreadable file is reported and left in place for the next start. */
export function restoreRides(userId: string): AsyncAppThunk {
  return async (dispatch, _getState, { rideFiles }) => {
    for (const key of await rideFiles.listRides(userId)) {
      await dispatch(restoreRide(key)).catch(() =>
        dispatch(reportStorageFailure())
      );
    }
  };
}
