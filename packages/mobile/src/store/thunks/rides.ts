// Renames and deletes rides, whether they are on the device or on the server.

import { allowNotFound } from '../../services/api/apiError';
import { deleteRide, updateRideTitle } from '../../services/api/rides';
import { selectRide } from '../selectors/recording';
import { selectUnsentRide } from '../selectors/uploads';
import { invalidateTags } from '../serverQueries';
import { rideDeleted, rideRenamed } from '../slices/history';
import { rideTitleChanged } from '../slices/recording';
import { unsentRideChanged, unsentRideDeleted } from '../slices/uploads';
import type { AsyncAppThunk } from '../types';
import { refreshRideData } from './refresh';
import { confirmDeletions } from './rideDeletions';
import { appendToActiveRide, appendToRideFile } from './rideFiles';

export function renameRide(rideId: string, title: string): AsyncAppThunk {
  return async (dispatch, getState, { http }) => {
    const unsentRide = selectUnsentRide(getState(), rideId);
    if (selectRide(getState())?.id === rideId) {
      dispatch(rideTitleChanged(title));
      await dispatch(appendToActiveRide({ type: 'title', title }));
    } else if (unsentRide) {
      dispatch(unsentRideChanged({ id: rideId, title }));
      await dispatch(appendToRideFile(unsentRide, { type: 'title', title }));
    } else {
      dispatch(rideRenamed(await updateRideTitle(http, rideId, title)));
      dispatch(invalidateTags(['rides']));
    }
  };
}

export function deleteSavedRide(rideId: string): AsyncAppThunk {
  return async (dispatch, getState, { http, clock }) => {
    const unsentRide = selectUnsentRide(getState(), rideId);
    if (unsentRide) {
      dispatch(unsentRideDeleted(rideId));
      await dispatch(
        appendToRideFile(unsentRide, {
          type: 'state',
          state: 'discarded',
          timeMs: clock.getTimeMs(),
        })
      );
      void dispatch(confirmDeletions());
    } else {
      await allowNotFound(deleteRide(http, rideId));
      dispatch(rideDeleted(rideId));
      void dispatch(refreshRideData());
    }
  };
}
