// Uploads files in tests and waits for their import jobs.

import { readdir } from 'node:fs/promises';
import {
  importJobDetailSchema,
  isImportActive,
  type ImportJobDetail,
} from '@quadrello/shared';
import { onTestFinished, vi } from 'vitest';
import type { Config } from '../../config/config';
import type { Database } from '../../db/client';
import { getUserUploadDirectory } from '../../services/imports/uploads';
import { buildGpx, buildRideSegments } from './activityFiles';
import { buildZip } from './archives';
import { POLL_OPTIONS } from './jobs';
import type { TestUser } from './testUser';

type Client = Pick<TestUser, 'api'>;

export function uploadFile({ api }: Client, fileName: string, content: Buffer) {
  const path = fileName.endsWith('.zip') ? '/imports/archive' : '/imports';
  return api.post(path).attach('file', content, fileName);
}

export function waitForJob(
  { api }: Client,
  jobId: string,
  isExpected = (job: ImportJobDetail) => !isImportActive(job)
) {
  return vi.waitUntil(async () => {
    const { body } = await api.get(`/imports/${jobId}`);
    const job = importJobDetailSchema.parse(body);
    return isExpected(job) && job;
  }, POLL_OPTIONS);
}

/** Resolves with the job once it has ended. */
export async function importFile(
  client: Client,
  fileName: string,
  content: Buffer
) {
  const { body } = await uploadFile(client, fileName, content).expect(202);
  return waitForJob(client, body.id);
}

export async function importArchive(
  client: Client,
  entries: Record<string, Buffer | string>
) {
  return importFile(client, 'export.zip', await buildZip(entries));
}

export function listUploads(
  config: Pick<Config, 'uploadDirectory'>,
  userId: string
) {
  return readdir(getUserUploadDirectory(config, userId));
}

export const LONG_ARCHIVE_RIDE_COUNT = 150;

/** Returns more than one batch of rides, followed by one corrupt file. */
export function buildLongArchive() {
  const rideEntries = Array.from(
    { length: LONG_ARCHIVE_RIDE_COUNT },
    (_, index) => [
      `${index}.gpx`,
      buildGpx({ segments: buildRideSegments(index) }),
    ]
  );
  return buildZip({ ...Object.fromEntries(rideEntries), 'last.gpx': '<gpx>' });
}

/**
 * Blocks every batch with a skipped file inside its transaction, and so the last
 * batch of buildLongArchive. Returns the function that unblocks them.
 */
export async function blockSkippedFiles(database: Database) {
  const client = await database.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query('begin; lock table skipped_files in exclusive mode');
  return () => client.query('rollback');
}
