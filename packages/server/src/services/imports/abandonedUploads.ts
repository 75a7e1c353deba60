// Removes the files that remain when a process is killed during an upload, an
// import or an account deletion.

import { lstat, readdir } from 'node:fs/promises';
import path from 'node:path';
import { idSchema, isImportActive } from '@quadrello/shared';
import type { AppContext } from '../../context';
import { findUser } from '../account/users';
import { MS_PER_HOUR } from '../durations';
import { findImportJob } from './importJobs';
import {
  getJobDirectory,
  getUserUploadDirectory,
  removeJobDirectory,
  removeUserUploads,
  type JobIdentity,
} from './uploads';

const ABANDONED_UPLOAD_AGE_MS = MS_PER_HOUR;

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

async function removeAbandonedJobDirectories(
  context: AppContext,
  userId: string
): Promise<void> {
  const { config } = context;
  for (const id of await listIds(getUserUploadDirectory(config, userId))) {
    if (await isAbandoned(context, { id, userId })) {
      await removeJobDirectory(config, { id, userId });
    }
  }
}

export async function removeAbandonedUploads(
  context: AppContext
): Promise<void> {
  const { config, database } = context;
  for (const userId of await listIds(config.uploadDirectory)) {
    if (await findUser(database, userId)) {
      await removeAbandonedJobDirectories(context, userId);
    } else {
      await removeUserUploads(config, userId);
    }
  }
}
