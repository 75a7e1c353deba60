// The task that runs one step of a platform sync. A step commits its result, the
// cursor and the next step's job together, so a sync survives any restart.

import { idSchema } from '@quadrello/shared';
import { eq } from 'drizzle-orm';
import type { Task } from 'graphile-worker';
import { z } from 'zod';
import type { AppContext } from '../context';
import { runTransaction, type Queryable } from '../db/client';
import {
  connections,
  platformSyncs,
  type SyncRow,
} from '../db/schema/connections';
import { users } from '../db/schema/users';
import { AccountDeletedError } from '../errors';
import { lockConnection } from '../services/connections/connectionStore';
import { getProvider } from '../services/platforms/providers';
import { importActivityBatch } from '../services/sync/importActivityBatch';
import { importRouteBatch } from '../services/sync/importRouteBatch';
import { listActivityPage, listRoutePage } from '../services/sync/listPages';
import {
  handleStepFailure,
  handleStepSuccess,
  type LockedSync,
} from '../services/sync/stepOutcomes';
import type { StepInput, SyncStep } from '../services/sync/syncStep';

const payloadSchema = z.object({ importJobId: idSchema });

const STEPS_BY_PHASE: Record<SyncRow['phase'], SyncStep> = {
  listActivities: listActivityPage,
  listRoutes: listRoutePage,
  importRoutes: importRouteBatch,
  importActivities: importActivityBatch,
};

type SyncState = Pick<StepInput, 'user' | 'connection' | 'sync'>;

/** Returns undefined when the sync has ended or the account is deleted. */
async function findSyncState(
  queryable: Queryable,
  importJobId: string
): Promise<SyncState | undefined> {
  const rows = await queryable
    .select({ user: users, connection: connections, sync: platformSyncs })
    .from(platformSyncs)
    .innerJoin(connections, eq(connections.id, platformSyncs.connectionId))
    .innerJoin(users, eq(users.id, platformSyncs.userId))
    .where(eq(platformSyncs.importJobId, importJobId));
  return rows.at(0);
}

/** Does nothing when the sync has ended or advanced since `sync` was read. */
async function commitIfCurrent(
  context: AppContext,
  { connection, sync }: SyncState,
  commitOutcome: (lockedSync: LockedSync) => Promise<void>
): Promise<void> {
  await runTransaction(context.database, async transaction => {
    await lockConnection(transaction, connection);
    const currentState = await findSyncState(transaction, sync.importJobId);
    if (currentState?.sync.stepCount === sync.stepCount) {
      await commitOutcome({ ...currentState, context, transaction });
    }
  }).catch((error: unknown) => {
    if (!(error instanceof AccountDeletedError)) {
      throw error;
    }
  });
}

export function createSyncStepTask(context: AppContext): Task {
  return async (payload, { abortSignal }) => {
    const { importJobId } = payloadSchema.parse(payload);
    const state = await findSyncState(context.database, importJobId);
    if (!state) {
      return;
    }
    try {
      const provider = getProvider(context, state.connection.platform);
      const runStep = STEPS_BY_PHASE[state.sync.phase];
      const commitStep = await runStep({
        ...state,
        context,
        provider,
        abortSignal,
      });
      await commitIfCurrent(context, state, lockedSync =>
        handleStepSuccess(lockedSync, commitStep)
      );
    } catch (error) {
      await commitIfCurrent(context, state, lockedSync =>
        handleStepFailure(lockedSync, error)
      );
    }
  };
}
