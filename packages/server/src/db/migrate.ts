// Applies pending migrations. A lock serializes processes that start together.

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { MIGRATIONS_DIRECTORY } from '../paths';
import type { Database } from './client';

const MIGRATION_LOCK_ID = 16_384;

export async function applyMigrations(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: database.$client });
  } finally {
    // Destroying the connection releases the advisory lock.
    client.release(true);
  }
}
