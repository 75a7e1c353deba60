// Sends the feedback draft. A failed request keeps it.

import { createFeedback } from '../../services/api/feedback';
import { feedbackSent } from '../slices/feedback';
import type { AsyncAppThunk } from '../types';

/** `logText` is the log exactly as the form offered it for reading. */
export function sendFeedback(logText: string): AsyncAppThunk {
  return async (dispatch, getState, { http }) => {
    const { kind, text, includesLog } = getState().feedback;
    await createFeedback(http, {
      kind,
      text,
      log: includesLog ? logText : undefined,
    });
    dispatch(feedbackSent());
  };
}
