// Lets a test run the background jobs without waiting for their delays.

import { sql } from 'drizzle-orm';
import { vi } from 'vitest';
import type { AppContext } from '../../context';

export const POLL_OPTIONS = { timeout: 50_000, interval: 25 };

/** Makes every job that is due on the test clock available; returns their count. */
async function releaseDueJobs({ database, clock }: AppContext) {
  const isDue = sql`run_at <= greatest(now(), ${clock.now()}) and attempts < max_attempts`;
  await database.execute(sql`
    select graphile_worker.reschedule_jobs(array[id], run_at => now())
    from graphile_worker.jobs where ${isDue} and run_at > now()
  `);
  // A runner without this notification would find the jobs at its next poll.
  await database.execute(sql`select pg_notify('jobs:insert', '{"count":1}')`);
  const { rows } = await database.execute(sql`
    select id from graphile_worker.jobs where ${isDue} or locked_at is not null
  `);
  return rows.length;
}

/** Resolves when no job is running or due on the test clock. */
export async function runDueJobs(context: AppContext) {
  await vi.waitUntil(
    async () => (await releaseDueJobs(context)) === 0,
    POLL_OPTIONS
  );
}
