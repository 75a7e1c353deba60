// Answers the watch's periodic sync: follows its ride state and reports the
// phone's own.

import {
  resolveJointState,
  type LiveRide,
  type WatchReply,
  type WatchRequest,
} from '@quadrello/shared';
import { selectFollowedRoute, selectRide } from '../selectors/recording';
import { selectJoinableWatchRide } from '../selectors/watch';
import {
  selectAccountSettings,
  selectDistanceUnit,
  selectLocale,
} from '../selectors/settings';
import { watchReportChanged, watchRideOffered } from '../slices/watch';
import type { AppThunk, AsyncAppThunk, RootState } from '../types';
import { postNotification } from './alerts';
import { reportError } from './failures';
import { discardRide, pauseRide, saveRide, stopRide } from './rideControls';
import { appendToActiveRide } from './rideFiles';
import { startRecording } from './rideStart';
import { openRoute } from './routes';

type SyncRequest = Extract<WatchRequest, { type: 'sync' }>;

function getPhoneRide(
  { recording }: RootState,
  nowMs: number
): LiveRide | null {
  const ride = recording.ride ?? recording.closedRide;
  return (
    ride && {
      jointId: ride.jointId,
      state: ride.state,
      stateAgeS: Math.max(0, nowMs - ride.stateChangedAtMs) / 1000,
      durationS: ride.totals.durationMs / 1000,
      distanceM: ride.totals.distanceM,
    }
  );
}

/** Records the watch's ride on the phone too, along the watch's route. */
export function joinWatchRide(): AsyncAppThunk {
  return async (dispatch, getState) => {
    const routeId = getState().watch.report?.routeId;
    await dispatch(startRecording());
    if (routeId && selectRide(getState())) {
      await dispatch(openRoute(routeId)).catch(error =>
        dispatch(reportError(error))
      );
    }
  };
}

/** Also true when the phone's process died during the ride, unseen. */
function shouldOfferRide(state: RootState, watchRide: LiveRide): boolean {
  const ride = selectRide(state);
  const wasInterrupted =
    ride?.jointId === watchRide.jointId &&
    ride.isRecovered &&
    !state.device.isForeground;
  return (
    watchRide.state === 'recording' &&
    (wasInterrupted || selectJoinableWatchRide(state) !== null)
  );
}

/** Location cannot start from the background, so the rider is told, once. */
function offerWatchRide(jointId: string): AppThunk {
  return (dispatch, getState, { i18n: { t } }) => {
    const { watch, device } = getState();
    if (watch.offeredJointId === jointId) {
      return;
    }
    dispatch(watchRideOffered(jointId));
    if (device.isForeground) {
      void dispatch(joinWatchRide());
    } else if (device.canNotify) {
      dispatch(postNotification(t('watch.recording'), t('watch.openToJoin')));
    }
  };
}

function followWatchRide(watchRide: LiveRide): AsyncAppThunk {
  return async (dispatch, getState, { clock }) => {
    const state = getState();
    const phoneRide = getPhoneRide(state, clock.getTimeMs());
    const nextState = phoneRide && resolveJointState(phoneRide, watchRide);
    if (nextState === phoneRide?.state) {
      return;
    }
    const chosenAtMs = clock.getTimeMs() - watchRide.stateAgeS * 1000;
    switch (nextState) {
      case 'recording':
        return state.recording.locationProblem
          ? undefined
          : dispatch(startRecording(chosenAtMs));
      case 'paused':
        return dispatch(pauseRide(chosenAtMs));
      case 'finished':
        return dispatch(stopRide(chosenAtMs));
      case 'saved':
        return dispatch(saveRide());
      case 'discarded':
        return dispatch(discardRide());
    }
  };
}

/** The samples go into the ride file for the health store, never to the server. */
function storeHeartRates({ ride, heartRates }: SyncRequest): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const isJointRide = ride && ride.jointId === selectRide(state)?.jointId;
    const isChosen =
      selectAccountSettings(state).healthSaveFields.includes('heartRate');
    if (isJointRide && isChosen && heartRates.length > 0) {
      const samples = heartRates.map(({ t, hr }) => ({
        timeMs: Date.parse(t),
        hr,
      }));
      void dispatch(appendToActiveRide({ type: 'heartRates', samples }));
    }
  };
}

export function syncWithWatch(request: SyncRequest): AsyncAppThunk<WatchReply> {
  return async (dispatch, getState, { clock }) => {
    const { requestId, ride = null, routeId = null } = request;
    dispatch(watchReportChanged({ ride, routeId }));
    dispatch(storeHeartRates(request));
    if (ride && shouldOfferRide(getState(), ride)) {
      dispatch(offerWatchRide(ride.jointId));
    } else if (ride) {
      await dispatch(followWatchRide(ride));
    }

    const state = getState();
    const { hrUploadAllowed, healthSaveFields } = selectAccountSettings(state);
    return {
      type: 'sync',
      requestId,
      settings: {
        locale: selectLocale(state),
        distanceUnit: selectDistanceUnit(state),
        hrUploadAllowed,
        healthSaveFields,
      },
      ride: getPhoneRide(state, clock.getTimeMs()),
      routeId: selectFollowedRoute(state)?.id ?? null,
    };
  };
}
