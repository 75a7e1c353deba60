// Calls of /imports.

import type {
  ImportJob,
  ImportJobDetail,
  ImportJobList,
} from '@quadrello/shared';
import type { PickedFile } from '../device';
import type { HttpClient } from './httpClient';

export function uploadActivityFile(
  http: HttpClient,
  file: PickedFile,
  onProgress: (fraction: number) => void
): Promise<ImportJob> {
  return http.uploadFile('/imports', file, onProgress);
}

export async function fetchImportJobs(http: HttpClient): Promise<ImportJob[]> {
  const { jobs } = await http.requestJson<ImportJobList>('GET', '/imports');
  return jobs;
}

export function fetchImportJob(
  http: HttpClient,
  jobId: string
): Promise<ImportJobDetail> {
  return http.requestJson('GET', `/imports/${jobId}`);
}
