// Ends the session. Only account deletion removes rides from the device.

import { isRideTooShort, isRideUnderway } from '@quadrello/shared';
import { deleteAccount } from '../../services/api/account';
import { getErrorCode } from '../../services/api/apiError';
import { revokeSession } from '../../services/api/auth';
import {
  getCacheDirectory,
  getUserDirectory,
} from '../../services/storage/paths';
import { selectRide } from '../selectors/recording';
import { selectUserId } from '../selectors/settings';
import { serverQueries } from '../serverQueries';
import { signedOut, type SignOutReason } from '../slices/account';
import { accountDeletionChanged } from '../slices/session';
import type { AppThunk, AsyncAppThunk } from '../types';
import { warnRider } from './alerts';
import { reportStorageFailure } from './failures';
import { saveRide, stopRide } from './rideControls';

function saveRideUnderway(reason: SignOutReason): AppThunk {
  return (dispatch, getState) => {
    const ride = selectRide(getState());
    if (!ride || !isRideUnderway(ride.state) || reason === 'deleted') {
      return;
    }
    if (reason === 'revoked') {
      dispatch(warnRider('signedOut'));
    }
    // Stop would discard a shorter ride; it reopens paused at the next sign-in.
    if (!isRideTooShort(ride.totals)) {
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

/** A running deletion revokes the session before its own response arrives. */
export function handleUnauthorized(): AsyncAppThunk {
  return async (dispatch, getState) => {
    if (!getState().session.isDeletingAccount) {
      await dispatch(endSession('revoked'));
    }
  };
}

export function deleteOwnAccount(): AsyncAppThunk {
  return async (dispatch, _getState, { http }) => {
    dispatch(accountDeletionChanged(true));
    try {
      await deleteAccount(http);
    } catch (error) {
      dispatch(accountDeletionChanged(false));
      if (getErrorCode(error) === 'unauthorized') {
        await dispatch(endSession('revoked'));
      }
      throw error;
    }
    await dispatch(endSession('deleted'));
  };
}
