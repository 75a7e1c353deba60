// Ties location updates, the signal timeout and the off-route warning to the
// state of the ride. Location is read only in the state `recording`.

import { selectIsRecording, selectRide } from '../selectors/recording';
import { warnRider } from '../thunks/alerts';
import {
  handleFix,
  handleLocationFailure,
  handleSignalLoss,
} from '../thunks/locationFixes';
import type { EffectContext } from '../types';
import { observeState, runWhile } from './observeState';

export const SIGNAL_TIMEOUT_MS = 30_000;

export function startRecordingEffects(context: EffectContext): void {
  const { dispatch, getState } = context;
  const { clock, location } = context.services;

  runWhile(context, selectIsRecording, () => {
    const subscribedAtMs = clock.getTimeMs();
    return location.watchPosition(
      fix => dispatch(handleFix(fix, subscribedAtMs)),
      failure => dispatch(handleLocationFailure(failure))
    );
  });

  // The totals change with every accepted fix, which restarts the timer.
  runWhile(
    context,
    state => selectIsRecording(state) && selectRide(state)?.totals,
    () =>
      clock.startTimer(
        () => void dispatch(handleSignalLoss()),
        SIGNAL_TIMEOUT_MS
      )
  );

  observeState(
    context,
    state => state.guidance.progress.status,
    status => {
      if (status === 'offRoute' && selectIsRecording(getState())) {
        dispatch(warnRider('offRoute'));
      }
    }
  );
}
