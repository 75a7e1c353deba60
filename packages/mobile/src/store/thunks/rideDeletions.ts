// Completes the deletion of unsent rides. When a response was lost, the server
// has a ride that the device still counts as unsent.

import { allowNotFound } from '../../services/api/apiError';
import { deleteRide, fetchRide } from '../../services/api/rides';
import type { RideKey } from '../../services/storage/rideFiles';
import { selectUserId } from '../selectors/settings';
import { rideDeleted } from '../slices/history';
import { deletionConfirmed } from '../slices/uploads';
import type { AsyncAppThunk } from '../types';
import { refreshRideData } from './refresh';
import { removeRideFile } from './rideFiles';

function confirmDeletion(key: RideKey): AsyncAppThunk {
  return async (dispatch, _getState, { http }) => {
    const serverCopy = await allowNotFound(fetchRide(http, key.id));
    // A merged ride also holds the watch's recording, which was not deleted.
    if (serverCopy?.ride.source === 'phone') {
      await deleteRide(http, key.id);
      dispatch(rideDeleted(serverCopy.ride.id));
      void dispatch(refreshRideData());
    }
    dispatch(deletionConfirmed(key.id));
    await dispatch(removeRideFile(key));
  };
}

/** A deletion that fails stays queued for the next call. */
export function confirmDeletions(): AsyncAppThunk {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const { deletedRideIds, uploadingRideId } = getState().uploads;
    if (userId) {
      await Promise.allSettled(
        deletedRideIds
          .filter(id => id !== uploadingRideId)
          .map(id => dispatch(confirmDeletion({ id, userId })))
      );
    }
  };
}
