// Starts a sync on the app's request, and throttles the automatic ones.

import type { ImportJob, SyncTrigger } from '@quadrello/shared';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/client';
import { importJobs, type ImportJobRow } from '../../db/schema/imports';
import { ApiError } from '../../errors';
import {
  lockConnection,
  type ConnectionKey,
} from '../connections/connectionStore';
import { addMilliseconds, MS_PER_MINUTE } from '../durations';
import { serializeImportJob } from '../imports/importQueries';
import { listAvailablePlatforms } from '../platforms/providers';
import { startSync } from './syncLifecycle';

export const AUTOMATIC_SYNC_INTERVAL_MS = 30 * MS_PER_MINUTE;

async function findRecentJob(
  transaction: Transaction,
  { userId, platform }: ConnectionKey,
  now: Date
): Promise<ImportJobRow | undefined> {
  const jobs = await transaction
    .select()
    .from(importJobs)
    .where(
      and(
        eq(importJobs.userId, userId),
        eq(importJobs.platform, platform),
        gt(
          importJobs.createdAt,
          addMilliseconds(now, -AUTOMATIC_SYNC_INTERVAL_MS)
        )
      )
    )
    .orderBy(desc(importJobs.createdAt))
    .limit(1);
  return jobs.at(0);
}

/** A throttled request returns the job of the most recent sync. */
export function requestSync(
  { config, database, clock }: AppContext,
  key: ConnectionKey,
  trigger: SyncTrigger
): Promise<ImportJob> {
  return runTransaction(database, async transaction => {
    const connection = await lockConnection(transaction, key);
    if (!connection || !listAvailablePlatforms(config).includes(key.platform)) {
      throw new ApiError(
        404,
        'not_found',
        `${key.platform} is not connected or not configured`
      );
    }
    if (connection.state !== 'connected') {
      throw new ApiError(
        409,
        'reconnect_required',
        `the connection is ${connection.state}`
      );
    }
    const now = clock.now();
    const recentJob =
      trigger === 'automatic'
        ? await findRecentJob(transaction, key, now)
        : undefined;
    return serializeImportJob(
      recentJob ?? (await startSync(transaction, connection, trigger, now))
    );
  });
}
