// Adds background jobs to graphile-worker's queue, inside the caller's transaction.

import { sql } from 'drizzle-orm';
import type { Queryable } from '../db/client';

export interface JobOptions {
  runAt?: Date;
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
  /** Smaller numbers run first. The default is 0. */
  priority?: number;
  maxAttempts?: number;
}

export async function enqueueJob(
  queryable: Queryable,
  taskName: string,
  payload: object,
  { runAt, jobKey, priority, maxAttempts }: JobOptions = {}
): Promise<void> {
  await queryable.execute(sql`
    select graphile_worker.add_job(
      identifier => ${taskName},
      payload => ${JSON.stringify(payload)},
      run_at => ${runAt ?? null},
      job_key => ${jobKey ?? null},
      priority => ${priority ?? null},
      max_attempts => ${maxAttempts ?? null}
    )
  `);
}
