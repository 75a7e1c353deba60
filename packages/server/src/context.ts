// The dependencies that routes, services and jobs receive.

import type { Logger } from 'pino';
import type { Config } from './config/config';
import type { Database } from './db/client';
import type { Mailer } from './services/mail/mailer';
import type { ParserPool } from './services/parsing/parserPool';

export interface Clock {
  now(): Date;
}

export interface AppContext {
  config: Config;
  database: Database;
  mailer: Mailer;
  logger: Logger;
  clock: Clock;
  parserPool: ParserPool;
  /** The address of the keys that sign Google ID tokens. */
  googleJwksUrl: string;
  /** Holds the built website. */
  websiteDirectory: string;
}
