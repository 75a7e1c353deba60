// Creates the dev database and temporary databases on the PostgreSQL server
// that DATABASE_URL names. The database in that URL is used only to connect.

import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

export interface TemporaryDatabase {
  url: string;
  /** Ends all connections, and refuses new ones until endOutage. */
  startOutage(): Promise<void>;
  endOutage(): Promise<void>;
  drop(): Promise<void>;
}

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/postgres';
const DEV_DATABASE_NAME = 'quadrello_dev';
const CONNECTION_TIMEOUT_MS = 10_000;

/** Its message is complete, so entry points print it without a stack trace. */
export class DatabaseUnreachableError extends Error {
  constructor({ host, port, user }: pg.Client, cause: NodeJS.ErrnoException) {
    super(
      `Cannot connect to PostgreSQL at ${host}:${port} as "${user}" ` +
        `(${cause.message || cause.code}). Start PostgreSQL, or set ` +
        'DATABASE_URL=postgres://user:password@host:5432/postgres ' +
        'with a role that may create databases.'
    );
  }
}

function getServerUrl(): URL {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  // pg falls back to $USER, which containers often leave unset.
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER || userInfo().username);
  }
  return url;
}

function getDatabaseUrl(databaseName: string): string {
  const url = getServerUrl();
  url.pathname = databaseName;
  return url.href;
}

async function runStatement(
  statement: string,
  parameters: string[] = []
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getServerUrl().href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: Error) => {
    throw new DatabaseUnreachableError(client, error);
  });
  try {
    return await client.query(statement, parameters);
  } finally {
    await client.end();
  }
}

/** A server installed without a locale defaults to SQL_ASCII, not UTF-8. */
async function createDatabase(databaseName: string): Promise<void> {
  await runStatement(
    `create database ${databaseName} template template0 encoding 'UTF8'`
  );
}

/** Throws DatabaseUnreachableError unless PostgreSQL accepts a connection. */
export async function checkDatabaseConnection(): Promise<void> {
  await runStatement('select 1');
}

/** Returns the URL of the dev database, after creating it if it is missing. */
export async function ensureDevDatabase(): Promise<string> {
  const { rowCount } = await runStatement(
    'select from pg_database where datname = $1',
    [DEV_DATABASE_NAME]
  );
  if (rowCount === 0) {
    await createDatabase(DEV_DATABASE_NAME);
  }
  return getDatabaseUrl(DEV_DATABASE_NAME);
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `quadrello_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(databaseName);
  return {
    url: getDatabaseUrl(databaseName),
    async startOutage() {
      await runStatement(
        `alter database ${databaseName} allow_connections false`
      );
      await runStatement(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1',
        [databaseName]
      );
    },
    async endOutage() {
      await runStatement(
        `alter database ${databaseName} allow_connections true`
      );
    },
    async drop() {
      await runStatement(`drop database ${databaseName} with (force)`);
    },
  };
}
