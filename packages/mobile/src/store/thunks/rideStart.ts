// Start and Resume, which both need location access and the foreground service.

import { createActiveRide } from '../../helpers/activeRide';
import { RIDE_FILE_VERSION } from '../../services/storage/rideRecords';
import { buildRideNotification } from '../rideNotification';
import { selectFollowedRoute, selectRide } from '../selectors/recording';
import { selectJoinableWatchRide } from '../selectors/watch';
import { selectUserId } from '../selectors/settings';
import { deviceChanged } from '../slices/device';
import { noticeShown } from '../slices/notices';
import {
  locationProblemChanged,
  preparationChanged,
  rideOpened,
  type LocationProblem,
} from '../slices/recording';
import type { AppThunk, AsyncAppThunk } from '../types';
import { changeRideState } from './rideControls';
import { appendToActiveRide } from './rideFiles';

function openNewRide(userId: string): AppThunk {
  return (dispatch, getState, { clock, generateId }) => {
    const id = generateId();
    const jointId = selectJoinableWatchRide(getState())?.jointId ?? id;
    const timeMs = clock.getTimeMs();
    dispatch(
      rideOpened(
        createActiveRide({ id, userId, jointId, stateChangedAtMs: timeMs })
      )
    );
    void dispatch(
      appendToActiveRide(
        { type: 'header', version: RIDE_FILE_VERSION, jointId },
        { type: 'route', routeId: selectFollowedRoute(getState())?.id ?? null },
        { type: 'state', state: 'recording', timeMs }
      )
    );
  };
}

function checkLocationAccess(): AsyncAppThunk<boolean> {
  return async (dispatch, _getState, { permissions }) => {
    const access = await permissions.getLocationAccess();
    dispatch(locationProblemChanged(access === 'granted' ? null : access));
    return access === 'granted';
  };
}

function startForegroundService(): AsyncAppThunk {
  return async (dispatch, getState, { permissions, notifications, i18n }) => {
    dispatch(
      deviceChanged({
        canNotify: await permissions.requestNotificationPermission(),
      })
    );
    await notifications.startRideNotification(
      buildRideNotification(getState(), i18n.t)
    );
  };
}

function prepareAndRecord(chosenAtMs?: number): AsyncAppThunk {
  return async (dispatch, getState, { notifications }) => {
    const pausedRide = selectRide(getState());
    if (!(await dispatch(checkLocationAccess()))) {
      return;
    }
    if (!pausedRide || pausedRide.isRecovered) {
      await dispatch(startForegroundService());
    }
    const userId = selectUserId(getState());
    if (userId && !pausedRide) {
      dispatch(openNewRide(userId));
    } else if (selectRide(getState())?.state === 'paused') {
      dispatch(changeRideState('recording', chosenAtMs));
    } else {
      // The session or the ride ended while a permission prompt was open.
      await notifications.stopRideNotification();
    }
  };
}

/**
 * Starts a ride, or resumes the paused one. `chosenAtMs` is given when the rider
 * resumed on the watch.
 */
export function startRecording(chosenAtMs?: number): AsyncAppThunk {
  return async (dispatch, getState) => {
    const { ride, isPreparing } = getState().recording;
    if (isPreparing || (ride && ride.state !== 'paused')) {
      return;
    }
    dispatch(preparationChanged(true));
    try {
      await dispatch(prepareAndRecord(chosenAtMs));
    } catch {
      dispatch(noticeShown({ kind: 'recordingUnavailable' }));
    } finally {
      dispatch(preparationChanged(false));
    }
  };
}

/** Shows the system prompt, and records when the rider grants access. */
function requestLocationAndRecord(): AsyncAppThunk {
  return async (dispatch, _getState, { permissions }) => {
    const access = await permissions.requestLocationAccess();
    if (access === 'granted') {
      await dispatch(startRecording());
    } else {
      dispatch(locationProblemChanged(access));
    }
  };
}

export function resolveLocationProblem(
  problem: LocationProblem
): AsyncAppThunk {
  return (dispatch, _getState, { permissions }) => {
    dispatch(locationProblemChanged(null));
    switch (problem) {
      case 'requestable':
        return dispatch(requestLocationAndRecord());
      case 'servicesOff':
        return permissions.openLocationSettings();
      case 'denied':
      case 'approximate':
        return permissions.openAppSettings();
    }
  };
}
