// Handles Strava's webhook events. They are unsigned, so an event only names
// what to look up: the API's answer decides what changes.

import { idSchema } from '@quadrello/shared';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/client';
import type { ConnectionRow } from '../../db/schema/connections';
import { enqueueJob } from '../jobQueue';
import { isPlatformError } from '../platforms/platformError';
import { getStravaProvider } from '../platforms/providers';
import type { StravaEvent } from '../platforms/strava/schemas';
import { recordListedItems } from '../sync/platformItems';
import { removeActivity } from '../sync/removeActivity';
import { startSync } from '../sync/syncLifecycle';
import { runAuthorizedRequest } from './accessTokens';
import {
  findConnection,
  findConnectionsByAccount,
  lockConnection,
} from './connectionStore';
import { markExpired, markRevoked } from './endConnection';

export const CONFIRM_STRAVA_EVENT_TASK = 'confirmStravaEvent';

export const eventPayloadSchema = z.object({
  connectionId: idSchema,
  /** Null for a deauthorization. */
  activityId: z.string().nullable(),
});
type EventPayload = z.infer<typeof eventPayloadSchema>;

export async function enqueueStravaEvent(
  { database }: AppContext,
  event: StravaEvent
): Promise<void> {
  const isActivityEvent =
    event.object_type === 'activity' &&
    ['create', 'delete'].includes(event.aspect_type);
  const isDeauthorization =
    event.object_type === 'athlete' && event.updates?.authorized === 'false';
  if (!isActivityEvent && !isDeauthorization) {
    return;
  }
  const connections = await findConnectionsByAccount(
    database,
    'strava',
    event.owner_id
  );
  for (const { id: connectionId } of connections) {
    const payload: EventPayload = {
      connectionId,
      activityId: isActivityEvent ? event.object_id : null,
    };
    await enqueueJob(database, CONFIRM_STRAVA_EVENT_TASK, payload);
  }
}

/** Does nothing when the connection has ended during the API request. */
async function changeConnection(
  { database, clock }: AppContext,
  connectionId: string,
  applyChange: (
    transaction: Transaction,
    connection: ConnectionRow,
    now: Date
  ) => Promise<void>
): Promise<void> {
  await runTransaction(database, async transaction => {
    const key = await findConnection(transaction, connectionId);
    const connection = key && (await lockConnection(transaction, key));
    if (connection?.id === connectionId && connection.state !== 'revoked') {
      await applyChange(transaction, connection, clock.now());
    }
  });
}

async function reconcileActivity(
  context: AppContext,
  connectionId: string,
  activityId: string
): Promise<void> {
  const activity = await runAuthorizedRequest(context, connectionId, access =>
    getStravaProvider(context).findActivity(access, activityId)
  );
  await changeConnection(
    context,
    connectionId,
    async (transaction, connection, now) => {
      if (activity) {
        await recordListedItems(transaction, connection, {
          kind: 'activity',
          items: [activity],
          listedByJobId: null,
        });
      } else {
        await removeActivity(transaction, connection, activityId);
      }
      await startSync(transaction, connection, 'webhook', now);
    }
  );
}

export async function confirmStravaEvent(
  context: AppContext,
  { connectionId, activityId }: EventPayload
): Promise<void> {
  const isDeauthorization = activityId === null;
  try {
    if (isDeauthorization) {
      await runAuthorizedRequest(context, connectionId, access =>
        getStravaProvider(context).checkAccess(access)
      );
    } else {
      await reconcileActivity(context, connectionId, activityId);
    }
  } catch (error) {
    if (!isPlatformError(error, 'unauthorized')) {
      throw error;
    }
    // Rejected tokens confirm a deauthorization; without one they have expired.
    await changeConnection(
      context,
      connectionId,
      isDeauthorization ? markRevoked : markExpired
    );
  }
}
