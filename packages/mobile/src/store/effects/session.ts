// What runs while a user is signed in: syncing, push messages and uploads.

import { selectIsSessionOpen, selectUnsentUpdate } from '../selectors/settings';
import { selectNextUpload } from '../selectors/uploads';
import { syncAccount } from '../thunks/account';
import { syncPlatformsOnStart } from '../thunks/connections';
import { handlePushMessage } from '../thunks/imports';
import { retryAndSync, syncWithServer } from '../thunks/sync';
import { handleUnauthorized } from '../thunks/signOut';
import { refreshTiles } from '../thunks/tiles';
import { uploadRide } from '../thunks/uploads';
import type { EffectContext } from '../types';
import { runWhile } from './observeState';

export const SYNC_RETRY_DELAY_MS = 60_000;

export function startSessionEffects(context: EffectContext): void {
  const { dispatch, getState } = context;
  const { clock, diagnosticLog, http, pushChannel } = context.services;
  http.setUnauthorizedListener(() => void dispatch(handleUnauthorized()));
  pushChannel.onMessage(message => dispatch(handlePushMessage(message)));

  runWhile(context, selectIsSessionOpen, () => {
    // The watch can start the app in the background, where the backoff holds.
    void dispatch(
      getState().device.isForeground ? retryAndSync() : syncWithServer()
    );
    dispatch(syncPlatformsOnStart()).catch(() =>
      diagnosticLog.addEntry('platform sync on start failed')
    );
    return pushChannel.register();
  });

  runWhile(context, selectNextUpload, ride => {
    const startUpload = (): void => void dispatch(uploadRide(ride));
    const delayMs = ride.uploadStatus.nextAttemptAtMs - clock.getTimeMs();
    if (delayMs > 0) {
      return clock.startTimer(startUpload, delayMs);
    }
    // Android runs no timer in the background, so a due upload uses none.
    startUpload();
    return undefined;
  });

  runWhile(
    context,
    state =>
      state.session.accountSync === 'failed' && selectUnsentUpdate(state),
    () =>
      clock.startTimer(() => void dispatch(syncAccount()), SYNC_RETRY_DELAY_MS)
  );

  runWhile(
    context,
    state => state.device.isOnline && state.tiles.errorCode,
    () =>
      clock.startTimer(() => void dispatch(refreshTiles()), SYNC_RETRY_DELAY_MS)
  );
}
