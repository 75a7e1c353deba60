// Tests of import jobs that run concurrently, are interrupted or lose their data.

import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, utimes, writeFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { buildGpx } from '../../__tests__/support/activityFiles';
import {
  blockSkippedFiles,
  buildLongArchive,
  importFile,
  listUploads,
  LONG_ARCHIVE_RIDE_COUNT,
  uploadFile,
  waitForJob,
} from '../../__tests__/support/imports';
import { runDueJobs } from '../../__tests__/support/jobs';
import { setUpTestServer } from '../../__tests__/support/testServer';
import { createTestUser } from '../../__tests__/support/testUser';
import { runTransaction } from '../../db/client';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../services/durations';
import { removeAbandonedUploads } from '../../services/imports/abandonedUploads';
import {
  createImportJob,
  findImportJob,
} from '../../services/imports/importJobs';
import { IMPORT_ARCHIVE_TASK } from '../../services/imports/queueImport';
import { runImport } from '../../services/imports/runImport';
import { storeBatch } from '../../services/imports/storeBatch';
import { getJobDirectory, getUploadPath } from '../../services/imports/uploads';
import { enqueueJob } from '../../services/jobQueue';
import { ARCHIVE_CONCURRENCY } from '../jobRunner';

const server = setUpTestServer();
const COMPLETE_JOB = {
  state: 'done',
  ridesAdded: LONG_ARCHIVE_RIDE_COUNT,
  processedCount: LONG_ARCHIVE_RIDE_COUNT + 1,
};

/** Creates an archive job that is not in the queue and has no upload. */
async function createJob() {
  const user = await createTestUser(server);
  return createImportJob(server.context.database, {
    userId: user.id,
    kind: 'zip',
    state: 'processing',
    createdAt: new Date(),
  });
}

async function writeUpload(job, content, modifiedAt = new Date()) {
  const directory = getJobDirectory(server.context.config, job);
  const uploadPath = getUploadPath(server.context.config, job);
  await mkdir(directory, { recursive: true });
  await writeFile(uploadPath, content);
  await utimes(uploadPath, modifiedAt, modifiedAt);
  await utimes(directory, 0, 0);
}

function enqueueImport(job) {
  return enqueueJob(server.context.database, IMPORT_ARCHIVE_TASK, {
    importJobId: job.id,
    failureCount: 0,
  });
}

function reloadJob(job) {
  return findImportJob(server.context.database, job.id);
}

describe('concurrency', () => {
  it('imports a single file while archives occupy all their workers', async () => {
    const unblock = await blockSkippedFiles(server.context.database);
    const archive = await buildLongArchive();
    for (let index = 0; index < ARCHIVE_CONCURRENCY; index++) {
      const user = await createTestUser(server);
      const { body } = await uploadFile(user, 'export.zip', archive);
      await waitForJob(user, body.id, job => job.state === 'processing');
    }
    const job = await importFile(
      await createTestUser(server),
      'ride.gpx',
      buildGpx()
    );
    await unblock();
    expect(job.ridesAdded).toBe(1);
  });

  it('counts every file once when a job runs twice at the same time', async () => {
    const job = await createJob();
    await writeUpload(job, await buildLongArchive());
    const { signal } = new AbortController();
    // The slower run can fail, because the faster one deletes the upload.
    await Promise.allSettled([
      runImport(server.context, job.id, signal),
      runImport(server.context, job.id, signal),
    ]);
    expect(await reloadJob(job)).toMatchObject(COMPLETE_JOB);
  });

  it('refuses a batch that was parsed before heart rate was turned off', async () => {
    const job = await createJob();
    const isStored = await runTransaction(
      server.context.database,
      transaction =>
        storeBatch(transaction, job, {
          entries: [],
          startIndex: 0,
          hrUploadAllowed: true,
        })
    );
    expect(isStored).toBe(false);
  });

  it('leaves nothing behind when the account is deleted during an import', async () => {
    const user = await createTestUser(server);
    const { body: job } = await uploadFile(
      user,
      'export.zip',
      await buildLongArchive()
    );
    await user.api.delete('/account').expect(204);
    await runDueJobs(server.context);
    expect(await reloadJob(job)).toBeUndefined();
    expect(existsSync(getJobDirectory(server.context.config, job))).toBe(false);
  });
});

describe('unexpected errors', () => {
  it('completes the job once its upload is readable again', async () => {
    const job = await createJob();
    await enqueueImport(job);
    await runDueJobs(server.context);
    await writeUpload(job, await buildLongArchive());
    server.clock.advance(MS_PER_MINUTE);
    await runDueJobs(server.context);
    expect(await reloadJob(job)).toMatchObject(COMPLETE_JOB);
  });

  it('fails the job as internal when every retry fails', async () => {
    const job = await createJob();
    await enqueueImport(job);
    server.clock.advance(MS_PER_DAY);
    await runDueJobs(server.context);
    expect(await reloadJob(job)).toMatchObject({
      state: 'failed',
      error: 'internal',
    });
  });
});

describe('removeAbandonedUploads', () => {
  const YESTERDAY = new Date(Date.now() - MS_PER_DAY);

  async function isKept(job, modifiedAt) {
    await writeUpload(job, 'PK', modifiedAt);
    await removeAbandonedUploads(server.context);
    return (await listUploads(server.context.config, job.userId)).includes(
      job.id
    );
  }

  it('removes an old upload without a job', async () => {
    const { id: userId } = await createTestUser(server);
    expect(await isKept({ id: randomUUID(), userId }, YESTERDAY)).toBe(false);
  });

  it('keeps an upload that is still arriving', async () => {
    const { id: userId } = await createTestUser(server);
    expect(await isKept({ id: randomUUID(), userId }, new Date())).toBe(true);
  });

  it('removes the directory of a deleted user', async () => {
    const userId = randomUUID();
    await writeUpload({ id: randomUUID(), userId }, 'PK');
    await removeAbandonedUploads(server.context);
    const { uploadDirectory } = server.context.config;
    expect(await readdir(uploadDirectory)).not.toContain(userId);
  });

  it('keeps the old upload of an active job', async () => {
    expect(await isKept(await createJob(), YESTERDAY)).toBe(true);
  });
});
