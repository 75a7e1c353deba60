// Pause, Stop, Save and Discard. `chosenAtMs` is given when the rider made the
// choice on the watch.

import { isRideTooShort, isRideUnderway } from '@quadrello/shared';
import type { ActiveRide, ActiveRideState } from '../../helpers/activeRide';
import { createUnsentRide } from '../../helpers/unsentRide';
import { INITIAL_UPLOAD_STATUS } from '../../services/storage/rideRecords';
import { selectIsRecording, selectRide } from '../selectors/recording';
import { selectIsPhoneWorkout } from '../selectors/watch';
import { noticeShown } from '../slices/notices';
import {
  rideClosed,
  rideStateChanged,
  type ClosedRide,
} from '../slices/recording';
import { rideQueued } from '../slices/uploads';
import type { AppThunk } from '../types';
import {
  appendToActiveRide,
  appendToRideFile,
  removeRideFile,
} from './rideFiles';
import { savePhoneWorkout } from './workouts';

export function changeRideState(
  state: ActiveRideState,
  chosenAtMs?: number
): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const timeMs = chosenAtMs ?? clock.getTimeMs();
    void dispatch(appendToActiveRide({ type: 'state', state, timeMs }));
    dispatch(rideStateChanged({ state, timeMs }));
  };
}

function closeRide(
  { jointId, totals }: ActiveRide,
  state: ClosedRide['state']
): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(
      rideClosed({
        jointId,
        totals,
        state,
        stateChangedAtMs: clock.getTimeMs(),
      })
    );
  };
}

export function pauseRide(chosenAtMs?: number): AppThunk {
  return (dispatch, getState) => {
    if (selectIsRecording(getState())) {
      dispatch(changeRideState('paused', chosenAtMs));
    }
  };
}

export function discardRide(): AppThunk {
  return (dispatch, getState) => {
    const ride = selectRide(getState());
    if (ride) {
      dispatch(closeRide(ride, 'discarded'));
      void dispatch(removeRideFile(ride));
    }
  };
}

export function stopRide(chosenAtMs?: number): AppThunk {
  return (dispatch, getState) => {
    const ride = selectRide(getState());
    if (!ride || !isRideUnderway(ride.state)) {
      return;
    }
    if (isRideTooShort(ride.totals)) {
      dispatch(discardRide());
      dispatch(noticeShown({ kind: 'rideTooShort' }));
    } else {
      dispatch(changeRideState('finished', chosenAtMs));
    }
  };
}

export function saveRide(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const ride = selectRide(getState());
    if (ride?.state !== 'finished') {
      return;
    }
    void dispatch(
      appendToRideFile(ride, {
        type: 'state',
        state: 'saved',
        timeMs: clock.getTimeMs(),
      })
    );
    if (selectIsPhoneWorkout(getState(), ride.jointId)) {
      // File operations run in order, so this read precedes the file's removal.
      void dispatch(savePhoneWorkout(ride));
    }
    dispatch(rideQueued(createUnsentRide(ride, INITIAL_UPLOAD_STATUS)));
    dispatch(closeRide(ride, 'saved'));
    dispatch(noticeShown({ kind: 'rideSaved' }));
  };
}
