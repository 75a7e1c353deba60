// The task that revokes the tokens of an ended connection.

import type { Task } from 'graphile-worker';
import type { AppContext } from '../context';
import {
  revokeTokens,
  storedGrantSchema,
} from '../services/connections/tokenRevocation';

export function createRevokeTokensTask(context: AppContext): Task {
  return async (payload, { job }) => {
    try {
      await revokeTokens(context, storedGrantSchema.parse(payload));
    } catch (error) {
      if (job.attempts < job.max_attempts) {
        throw error;
      }
      // graphile-worker keeps a job that fails its last attempt, and with it the
      // tokens in its payload.
      context.logger.error({ err: error }, 'token revocation abandoned');
    }
  };
}
