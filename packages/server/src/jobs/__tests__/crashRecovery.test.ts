// Tests that an import survives SIGKILL of the server process that runs it.

import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, inject, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../../../../dev/database';
import {
  blockSkippedFiles,
  buildLongArchive,
  LONG_ARCHIVE_RIDE_COUNT,
  uploadFile,
  waitForJob,
} from '../../__tests__/support/imports';
import { TEST_PUBLIC_URL } from '../../__tests__/support/testServer';
import {
  createSessionClient,
  createTestUser,
} from '../../__tests__/support/testUser';
import { createDatabase } from '../../db/client';
import { rides } from '../../db/schema/rides';
import { tiles } from '../../db/schema/tiles';
import { createLogger } from '../../logger';
import { unlockAbandonedJobs } from '../crashRecovery';

async function createStorage() {
  const { url: databaseUrl, drop } = await createTemporaryDatabase();
  const database = createDatabase(databaseUrl, createLogger('silent'));
  const uploadDirectory = await mkdtemp(path.join(tmpdir(), 'quadrello-'));
  onTestFinished(async () => {
    await database.$client.end();
    await drop();
    await rm(uploadDirectory, { recursive: true });
  });
  return { database, databaseUrl, uploadDirectory };
}

async function startServerProcess({ database, databaseUrl, uploadDirectory }) {
  const child = fork(new URL(inject('serverProcessUrl')), {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      UPLOAD_DIRECTORY: uploadDirectory,
      SMTP_URL: 'smtp://mail.quadrello.test',
      MAIL_FROM: 'hello@quadrello.test',
      PUBLIC_URL: TEST_PUBLIC_URL,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'silent',
    },
  });
  const exit = once(child, 'exit');
  const kill = async () => {
    child.kill('SIGKILL');
    await exit;
  };
  onTestFinished(kill);
  const [port] = await once(child, 'message');
  return {
    url: `http://127.0.0.1:${port}`,
    context: { database },
    clock: { now: () => new Date() },
    kill,
  };
}

it('resumes an archive in another process and counts every file once', async () => {
  const storage = await createStorage();
  const { database } = storage;
  const firstServer = await startServerProcess(storage);
  const user = await createTestUser(firstServer);
  const unblock = await blockSkippedFiles(database);
  const { body } = await uploadFile(
    user,
    'export.zip',
    await buildLongArchive()
  );
  await waitForJob(user, body.id, job => job.processedCount > 0);
  const secondServer = await startServerProcess(storage);

  await firstServer.kill();
  await unblock();
  await unlockAbandonedJobs(database, 0);

  const api = createSessionClient(secondServer, user.sessionToken);
  const job = await waitForJob({ api }, body.id);
  expect(job).toMatchObject({
    state: 'done',
    ridesAdded: LONG_ARCHIVE_RIDE_COUNT,
    tilesAdded: await database.$count(tiles),
    skippedFiles: [{ reason: 'corrupt' }],
  });
  expect(await database.$count(rides)).toBe(LONG_ARCHIVE_RIDE_COUNT);
});
