// Heartbeats of the graphile-worker pools in all server processes.

import { pgTable, text } from 'drizzle-orm/pg-core';
import { dateTime } from '../columns';

export const workerPools = pgTable('worker_pools', {
  /** What graphile-worker writes to `locked_by` of a running job. */
  id: text().primaryKey(),
  heartbeatAt: dateTime().notNull().defaultNow(),
});
