// Where an uploaded file stays until its import job ends:
// UPLOAD_DIRECTORY/<user id>/<job id>/upload.

import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../../config/config';
import type { ImportJobRow } from '../../db/schema/imports';

export type JobIdentity = Pick<ImportJobRow, 'id' | 'userId'>;

// A running import can add a file while its directory is being removed.
const REMOVAL_OPTIONS = { recursive: true, force: true, maxRetries: 3 };

export function getUserUploadDirectory(
  config: Pick<Config, 'uploadDirectory'>,
  userId: string
): string {
  return path.join(config.uploadDirectory, userId);
}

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
  await rm(getJobDirectory(config, job), REMOVAL_OPTIONS);
}

export async function removeUserUploads(
  config: Config,
  userId: string
): Promise<void> {
  await rm(getUserUploadDirectory(config, userId), REMOVAL_OPTIONS);
}
