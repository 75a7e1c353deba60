// Where an uploaded file stays until its import job ends:
// UPLOAD_DIRECTORY/<user id>/<job id>/upload.

import { lstat, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { idSchema, isImportActive } from '@quadrello/shared';
import type { Config } from '../../config/config';
import type { AppContext } from '../../context';
import type { ImportJobRow } from '../../db/schema/imports';
import { MS_PER_HOUR } from '../durations';
import { getUserUploadDirectory } from '../uploadDirectory';
import { findImportJob } from './importJobs';

export type JobIdentity = Pick<ImportJobRow, 'id' | 'userId'>;

const ABANDONED_UPLOAD_AGE_MS = MS_PER_HOUR;

export function getJobDirectory(config: Config, job: JobIdentity): string {
  return path.join(getUserUploadDirectory(config, job.userId), job.id);
}

export function getUploadPath(config: Config, job: JobIdentity): string {
  return path.join(getJobDirectory(config, job), 'upload');
}

export async function removeJobDirectory(
  config: Config,
  job: JobIdentity
): Promise<void> {
  await rm(getJobDirectory(config, job), { recursive: true, force: true });
}

async function listIds(directory: string): Promise<string[]> {
  const names = await readdir(directory);
  return names.filter(name => idSchema.safeParse(name).success);
}

async function isAbandoned(
  { config, database }: AppContext,
  identity: JobIdentity
): Promise<boolean> {
  const job = await findImportJob(database, identity.id);
  if (job) {
    return !isImportActive(job);
  }
  // An upload in progress has no job yet, but its file keeps changing.
  const directory = getJobDirectory(config, identity);
  const names = ['.', ...(await readdir(directory))];
  const stats = await Promise.all(
    names.map(name => lstat(path.join(directory, name)))
  );
  return stats.every(
    ({ mtimeMs }) => Date.now() - mtimeMs > ABANDONED_UPLOAD_AGE_MS
  );
}

/** Removes what a process left behind when it was killed during an upload. */
export async function removeAbandonedUploads(
  context: AppContext
): Promise<void> {
  const { config } = context;
  for (const userId of await listIds(config.uploadDirectory)) {
    for (const id of await listIds(getUserUploadDirectory(config, userId))) {
      if (await isAbandoned(context, { id, userId })) {
        await removeJobDirectory(config, { id, userId });
      }
    }
  }
}
