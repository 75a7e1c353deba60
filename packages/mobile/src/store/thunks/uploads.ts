// One upload attempt of an unsent ride, and what follows from its outcome.

import {
  computeRetryDelayMs,
  encodeApiSegments,
  getUploadFailureAction,
  type RideUploadResult,
} from '@quadrello/shared';
import type { UnsentRide } from '../../helpers/unsentRide';
import { ApiError, getErrorCode } from '../../services/api/apiError';
import { createRide, updateRideTitle } from '../../services/api/rides';
import type { RideKey } from '../../services/storage/rideFiles';
import {
  INITIAL_UPLOAD_STATUS,
  type UploadStatus,
} from '../../services/storage/rideRecords';
import { selectTimeZone, selectUserId } from '../selectors/settings';
import { selectUnsentRide } from '../selectors/uploads';
import {
  deletionConfirmed,
  rideUploaded,
  unsentRideChanged,
  uploadEnded,
  uploadStarted,
} from '../slices/uploads';
import type { AsyncAppThunk } from '../types';
import { refreshRideData } from './refresh';
import { confirmDeletions } from './rideDeletions';
import { appendToRideFile, removeRideFile } from './rideFiles';

function setUploadStatus(key: RideKey, status: UploadStatus): AsyncAppThunk {
  return async dispatch => {
    const append = dispatch(appendToRideFile(key, { type: 'upload', status }));
    dispatch(unsentRideChanged({ id: key.id, uploadStatus: status }));
    await append;
  };
}

function sendRide(key: RideKey): AsyncAppThunk<RideUploadResult> {
  return async (_dispatch, getState, { http, rideFiles }) => {
    const { id, title, segments } = await rideFiles.readRide(key);
    const state = getState();
    if (selectUserId(state) !== key.userId) {
      throw new ApiError('unauthorized', null);
    }
    // Points in a phone's file carry no heart rate; the watch uploads its own.
    const result = await createRide(
      http,
      {
        id,
        source: 'phone',
        title,
        deviceId: state.preferences.deviceId,
        segments: encodeApiSegments(segments),
      },
      selectTimeZone(state)
    );
    // The server keeps the title of the first attempt that reached it.
    const currentTitle = selectUnsentRide(getState(), id)?.title;
    return currentTitle && currentTitle !== result.ride.title
      ? { ...result, ride: await updateRideTitle(http, id, currentTitle) }
      : result;
  };
}

function handleUploadSuccess(
  ride: UnsentRide,
  result: RideUploadResult
): AsyncAppThunk {
  return async (dispatch, getState) => {
    dispatch(
      rideUploaded({
        ...result,
        recordingId: ride.id,
        tileIds: ride.tileVisits.map(visit => visit.tileId),
        localDate: getState().device.localDate,
      })
    );
    void dispatch(refreshRideData());
    await dispatch(removeRideFile(ride));
  };
}

function handleUploadFailure(ride: UnsentRide, error: unknown): AsyncAppThunk {
  return async (dispatch, _getState, { clock }) => {
    const action = getUploadFailureAction(
      error instanceof ApiError ? error.status : null
    );
    if (action === 'remove') {
      dispatch(deletionConfirmed(ride.id));
      await dispatch(removeRideFile(ride));
      return;
    }
    const failureCount = ride.uploadStatus.failureCount + 1;
    await dispatch(
      setUploadStatus(ride, {
        failureCount,
        nextAttemptAtMs: clock.getTimeMs() + computeRetryDelayMs(failureCount),
        rejectionCode: action === 'fail' ? getErrorCode(error) : null,
      })
    );
  };
}

export function uploadRide(ride: UnsentRide): AsyncAppThunk {
  return async (dispatch, getState) => {
    dispatch(uploadStarted(ride.id));
    const outcomeHandler = await dispatch(sendRide(ride)).then(
      result => handleUploadSuccess(ride, result),
      (error: unknown) => handleUploadFailure(ride, error)
    );
    // A sign-out or a deletion during the request takes the ride off the queue.
    if (selectUnsentRide(getState(), ride.id)) {
      await dispatch(outcomeHandler);
    }
    dispatch(uploadEnded());
    await dispatch(confirmDeletions());
  };
}

export function retryUpload(key: RideKey): AsyncAppThunk {
  return setUploadStatus(key, INITIAL_UPLOAD_STATUS);
}
