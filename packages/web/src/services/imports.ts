// Calls of /imports.

import {
  importJobDetailSchema,
  importJobListSchema,
  importJobSchema,
  type ImportJob,
  type ImportJobDetail,
} from '@quadrello/shared';
import { isArchive } from '../helpers/importFiles';
import { uploadFile, type UploadOptions } from './fileUpload';
import { requestJson } from './http';

export async function createImportJob(
  file: File,
  options: UploadOptions
): Promise<ImportJob> {
  const path = isArchive(file) ? '/imports/archive' : '/imports';
  return importJobSchema.parse(await uploadFile(path, file, options));
}

export function fetchImportJob(jobId: string): Promise<ImportJobDetail> {
  return requestJson(`/imports/${jobId}`, importJobDetailSchema);
}

/** Omits platform syncs, which are managed in the app. */
export async function fetchFileImportJobs(): Promise<ImportJob[]> {
  const { jobs } = await requestJson('/imports', importJobListSchema);
  return jobs.filter(job => job.kind !== 'platform');
}
