// Writes to ride files and tells the rider when storage fails.

import type { RideKey } from '../../services/storage/rideFiles';
import type { RideRecord } from '../../services/storage/rideRecords';
import { selectRide } from '../selectors/recording';
import { writeFailureChanged } from '../slices/recording';
import type { AsyncAppThunk } from '../types';
import { warnRider } from './alerts';
import { reportStorageFailure } from './failures';

/** Warns once when writes start to fail; the next write retries them. */
export function appendToActiveRide(...records: RideRecord[]): AsyncAppThunk {
  return async (dispatch, getState, { rideFiles }) => {
    const ride = selectRide(getState());
    if (!ride) {
      return;
    }
    const hasFailed = await rideFiles.appendRecords(ride, records).then(
      () => false,
      () => true
    );
    const { recording } = getState();
    if (
      recording.ride?.id === ride.id &&
      recording.hasWriteFailure !== hasFailed
    ) {
      dispatch(writeFailureChanged(hasFailed));
      if (hasFailed) {
        dispatch(warnRider('writeFailed'));
      }
    }
  };
}

export function appendToRideFile(
  key: RideKey,
  record: RideRecord
): AsyncAppThunk {
  return (dispatch, _getState, { rideFiles }) =>
    rideFiles
      .appendRecords(key, [record])
      .catch(() => dispatch(reportStorageFailure()));
}

export function removeRideFile(key: RideKey): AsyncAppThunk {
  return (dispatch, _getState, { rideFiles }) =>
    rideFiles.removeRide(key).catch(() => dispatch(reportStorageFailure()));
}
