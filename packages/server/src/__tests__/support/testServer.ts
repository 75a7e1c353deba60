// Runs the real server for one test file, on a temporary database and upload
// directory, with a settable clock and with mails and logs kept in memory.

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { afterAll, afterEach, beforeAll, inject } from 'vitest';
import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from '../../../../../dev/database';
import { parseConfig, type Environment } from '../../config/config';
import type { AppContext } from '../../context';
import { createLogger } from '../../logger';
import type { Mail } from '../../services/mail/mailer';
import { startServer, type ContextOverrides } from '../../startServer';

declare module 'vitest' {
  /** The bundles that globalSetup.ts builds. */
  interface ProvidedContext {
    parserWorkerUrl?: string;
    serverProcessUrl?: string;
  }
}

interface TestServerOptions {
  getEnvironment?: () => Environment | Promise<Environment>;
  getOverrides?: () => ContextOverrides | Promise<ContextOverrides>;
}

export interface TestServer {
  url: string;
  context: AppContext;
  temporaryDatabase: TemporaryDatabase;
  /** A client without a session. Paths omit `/api`. */
  api: supertest.Agent;
  /** Follows the system clock, and returns to it after each test. */
  clock: ReturnType<typeof createTestClock>;
  sentMails: Mail[];
  logLines: string[];
  /** Keeps the database, but changes `url`, `context` and `api`. */
  restart(): Promise<void>;
}

export const TEST_PUBLIC_URL = 'https://quadrello.test';
// A project without the server's globalSetup runs the parser from source.
const TEST_PARSER_WORKER_URL = new URL(
  inject('parserWorkerUrl') ?? '../../../../../dev/parserWorker.js',
  import.meta.url
);

function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(durationMs: number) {
      offsetMs += durationMs;
    },
    set(time: Date | string) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
    reset() {
      offsetMs = 0;
    },
  };
}

/** Call it at the top level of a test file; the result is filled in beforeAll. */
export function setUpTestServer(options: TestServerOptions = {}) {
  const server = {
    clock: createTestClock(),
    sentMails: [] as Mail[],
    logLines: [] as string[],
  } as TestServer;
  const cleanups: (() => Promise<void>)[] = [];

  beforeAll(async () => {
    const database = await createTemporaryDatabase();
    cleanups.push(database.drop);
    server.temporaryDatabase = database;
    const uploadDirectory = await mkdtemp(path.join(tmpdir(), 'quadrello-'));
    cleanups.push(() => rm(uploadDirectory, { recursive: true, force: true }));

    const config = parseConfig({
      DATABASE_URL: database.url,
      SMTP_URL: 'smtp://mail.quadrello.test',
      MAIL_FROM: 'Quadrello <hello@quadrello.test>',
      PUBLIC_URL: TEST_PUBLIC_URL,
      UPLOAD_DIRECTORY: uploadDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
      ...(await options.getEnvironment?.()),
    });
    const overrides: ContextOverrides = {
      clock: server.clock,
      parserWorkerUrl: TEST_PARSER_WORKER_URL,
      mailer: { sendMail: async mail => server.sentMails.push(mail) },
      logger: createLogger('info', {
        write: line => server.logLines.push(line),
      }),
      ...(await options.getOverrides?.()),
    };
    async function startInstance() {
      const instance = await startServer(config, overrides);
      server.context = instance.context;
      server.url = `http://127.0.0.1:${instance.port}`;
      server.api = supertest.agent(`${server.url}/api`);
      return instance;
    }
    let instance = await startInstance();
    cleanups.push(() => instance.stop());
    server.restart = async () => {
      await instance.stop();
      instance = await startInstance();
    };
  });

  afterEach(() => server.clock.reset());

  afterAll(async () => {
    for (const runCleanup of cleanups.toReversed()) {
      await runCleanup();
    }
  });

  return server;
}
