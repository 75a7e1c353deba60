// Creates the server's dependencies, applies migrations and starts serving.

import { mkdir } from 'node:fs/promises';
import { createApp } from './app';
import type { Config } from './config/config';
import type { AppContext } from './context';
import { createDatabase } from './db/client';
import { applyMigrations } from './db/migrate';
import { startHttpServer } from './httpServer';
import { startJobRunner } from './jobs/jobRunner';
import { createLogger } from './logger';
import { PARSER_WORKER_URL, WEBSITE_DIRECTORY } from './paths';
import { createSmtpMailer } from './services/mail/mailer';
import { createParserPool } from './services/parsing/parserPool';

export type ContextOverrides = Partial<
  Pick<
    AppContext,
    'mailer' | 'logger' | 'clock' | 'googleJwksUrl' | 'websiteDirectory'
  >
> & { parserWorkerUrl?: URL };

export interface RunningServer {
  port: number;
  context: AppContext;
  /** Lets running requests finish, then closes all connections. */
  stop(): Promise<void>;
}

const GOOGLE_JWKS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

export async function startServer(
  config: Config,
  { parserWorkerUrl = PARSER_WORKER_URL, ...overrides }: ContextOverrides = {}
): Promise<RunningServer> {
  const logger = overrides.logger ?? createLogger(config.logLevel);
  const database = createDatabase(config.databaseUrl, logger);
  const context: AppContext = {
    config,
    database,
    logger,
    mailer: createSmtpMailer(config),
    clock: { now: () => new Date() },
    parserPool: createParserPool(parserWorkerUrl, logger),
    googleJwksUrl: GOOGLE_JWKS_URL,
    websiteDirectory: WEBSITE_DIRECTORY,
    ...overrides,
  };

  await mkdir(config.uploadDirectory, { recursive: true });
  await applyMigrations(database);
  const httpServer = await startHttpServer(createApp(context), config);
  const jobRunner = await startJobRunner(context);
  logger.info({ port: httpServer.port }, 'server started');

  async function stop(): Promise<void> {
    await Promise.all([httpServer.stop(), jobRunner.stop()]);
    await context.parserPool.close();
    await database.$client.end();
    logger.info('server stopped');
  }

  return { port: httpServer.port, context, stop };
}
