// Returns the jobs of a dead server process to the queue. graphile-worker alone
// would keep them locked for four hours.

import { lt, sql } from 'drizzle-orm';
import type { Queryable } from '../db/client';
import { workerPools } from '../db/schema/workerPools';

export async function recordHeartbeat(
  queryable: Queryable,
  poolId: string
): Promise<void> {
  await queryable
    .insert(workerPools)
    .values({ id: poolId })
    .onConflictDoUpdate({
      target: workerPools.id,
      set: { heartbeatAt: sql`now()` },
    });
}

/**
 * A process that was only unreachable can still be running an unlocked job, so
 * every task must tolerate a second, concurrent run.
 */
export async function unlockAbandonedJobs(
  queryable: Queryable,
  heartbeatTimeoutS: number
): Promise<void> {
  const deadline = sql`now() - make_interval(secs => ${heartbeatTimeoutS})`;
  await queryable
    .delete(workerPools)
    .where(lt(workerPools.heartbeatAt, deadline));
  // The age of the lock protects a new pool before its first heartbeat.
  await queryable.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${deadline}
      and locked_by not in (select id from ${workerPools})
    having count(*) > 0
  `);
}
