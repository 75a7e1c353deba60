// The connection pool, its Drizzle client, and transactions.

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { DriverError } from './errors';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 30_000;
// Releases the locks of a process whose host has disappeared.
const IDLE_TRANSACTION_TIMEOUT_MS = 120_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export function createConnectionPool(
  databaseUrl: string,
  logger: Logger,
  maxConnectionCount: number
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
  });
  const logConnectionError = (error: Error): void => {
    logger.warn({ err: error }, 'database connection lost');
  };
  // Without these listeners, a dropped connection would end the process. The
  // pool reports idle connections; one that is in use reports for itself.
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = createConnectionPool(databaseUrl, logger, MAX_CONNECTION_COUNT);
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/**
 * Replaces `database.transaction`, which never returns its connection to the
 * pool when BEGIN fails.
 */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  const client = await database.$client.connect().catch((error: unknown) => {
    throw new DriverError(error);
  });
  try {
    return await drizzle(client, DRIZZLE_OPTIONS).transaction(callback);
  } finally {
    client.release();
  }
}
