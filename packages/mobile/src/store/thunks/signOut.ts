// Ends the session. Only account deletion removes rides from the device.

import { isRideUnderway } from '@quadrello/shared';
import { deleteAccount } from '../../services/api/account';
import { revokeSession } from '../../services/api/auth';
import {
  getCacheDirectory,
  getUserDirectory,
} from '../../services/storage/paths';
import { selectRide } from '../selectors/recording';
import { selectUserId } from '../selectors/settings';
import { serverQueries } from '../serverQueries';
import { signedOut, type SignOutReason } from '../slices/account';
import type { AppThunk, AsyncAppThunk } from '../types';
import { reportStorageFailure, warnRider } from './alerts';
import { saveRide, stopRide } from './rideControls';

function saveRideUnderway(reason: SignOutReason): AppThunk {
  return (dispatch, getState) => {
    const ride = selectRide(getState());
    if (ride && isRideUnderway(ride.state) && reason !== 'deleted') {
      if (reason === 'revoked') {
        dispatch(warnRider('signedOut'));
      }
      dispatch(stopRide());
      dispatch(saveRide());
    }
  };
}

function removeUserFiles(userId: string, reason: SignOutReason): AsyncAppThunk {
  return async (_dispatch, _getState, { fileSystem, rideFiles }) => {
    await rideFiles.waitUntilIdle();
    await fileSystem.removePath(
      reason === 'deleted'
        ? getUserDirectory(userId)
        : getCacheDirectory(userId)
    );
  };
}

export function endSession(reason: SignOutReason): AsyncAppThunk {
  return async (dispatch, getState, { http, tokenStorage }) => {
    const userId = selectUserId(getState());
    if (!userId) {
      return;
    }
    http.setSessionToken(null);
    dispatch(saveRideUnderway(reason));
    dispatch(signedOut(reason));
    dispatch(serverQueries.util.resetApiState());
    await Promise.all([
      tokenStorage.clearToken(),
      dispatch(removeUserFiles(userId, reason)),
    ]).catch(() => dispatch(reportStorageFailure()));
  };
}

/** Also works offline; the server's session then ends after a year unused. */
export function signOut(): AsyncAppThunk {
  return async (dispatch, _getState, { http }) => {
    await Promise.allSettled([
      revokeSession(http),
      dispatch(endSession('requested')),
    ]);
  };
}

export function deleteOwnAccount(): AsyncAppThunk {
  return async (dispatch, _getState, { http }) => {
    await deleteAccount(http);
    await dispatch(endSession('deleted'));
  };
}
