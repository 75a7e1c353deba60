// Answers the requests of the paired watch.

import {
  WATCH_SYNC_INTERVAL_MS,
  watchEnvelopeSchema,
  watchRequestSchema,
  type WatchReply,
  type WatchRequest,
} from '@quadrello/shared';
import { parseJson } from '../../helpers/json';
import { WorkoutTransfer } from '../../helpers/workoutTransfer';
import { selectUserId } from '../selectors/settings';
import { watchReportChanged } from '../slices/watch';
import { syncWithWatch } from '../thunks/watchSync';
import { receiveWorkoutChunk } from '../thunks/workouts';
import type { AsyncAppThunk, EffectContext } from '../types';
import { runWhile, waitForStartup } from './observeState';

const WATCH_REPORT_LIFETIME_MS = 5 * WATCH_SYNC_INTERVAL_MS;

function answerRequest(
  transfer: WorkoutTransfer,
  request: WatchRequest
): AsyncAppThunk<WatchReply> {
  return async (dispatch, getState, { http }) => {
    const { requestId } = request;
    const userId = selectUserId(getState());
    const sessionToken = http.getSessionToken();
    if (!userId || !sessionToken) {
      return { type: 'error', requestId, code: 'signed_out' };
    }
    if (request.type === 'session') {
      return { type: 'session', requestId, sessionToken, userId };
    }
    if (request.userId !== userId) {
      return { type: 'error', requestId, code: 'different_user' };
    }
    if (request.type === 'sync') {
      return dispatch(syncWithWatch(request));
    }
    return {
      type: 'workoutChunk',
      requestId,
      isComplete: await dispatch(receiveWorkoutChunk(transfer, request)),
    };
  };
}

async function createReply(
  context: EffectContext,
  transfer: WorkoutTransfer,
  requestJson: string
): Promise<WatchReply> {
  const message = parseJson(requestJson);
  const requestId =
    watchEnvelopeSchema.safeParse(message).data?.requestId ?? '';
  const request = watchRequestSchema.safeParse(message).data;
  if (!request) {
    return { type: 'error', requestId, code: 'invalid_request' };
  }
  await waitForStartup(context);
  try {
    return await context.dispatch(answerRequest(transfer, request));
  } catch {
    return { type: 'error', requestId, code: 'failed' };
  }
}

export function startWatchEffects(context: EffectContext): void {
  const { dispatch, services } = context;
  const transfer = new WorkoutTransfer();
  services.watchConnection.onRequest(async requestJson =>
    JSON.stringify(await createReply(context, transfer, requestJson))
  );
  runWhile(
    context,
    state => state.watch.report,
    () =>
      services.clock.startTimer(
        () => dispatch(watchReportChanged(null)),
        WATCH_REPORT_LIFETIME_MS
      )
  );
}
