// The task that confirms a Strava webhook event. It waits for a rate limit to
// reset; graphile-worker retries after any other failure.

import type { Task } from 'graphile-worker';
import type { AppContext } from '../context';
import {
  CONFIRM_STRAVA_EVENT_TASK,
  confirmStravaEvent,
  eventPayloadSchema,
} from '../services/connections/stravaEvents';
import { enqueueJob } from '../services/jobQueue';
import { PlatformRateLimitError } from '../services/platforms/platformError';

export function createStravaEventTask(context: AppContext): Task {
  return async rawPayload => {
    const payload = eventPayloadSchema.parse(rawPayload);
    try {
      await confirmStravaEvent(context, payload);
    } catch (error) {
      if (!(error instanceof PlatformRateLimitError)) {
        throw error;
      }
      await enqueueJob(context.database, CONFIRM_STRAVA_EVENT_TASK, payload, {
        runAt: error.resetsAt,
      });
    }
  };
}
