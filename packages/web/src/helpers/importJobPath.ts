// The address of an import job's view, which lets it survive a reload.

import { idSchema, WEBSITE_PATHS } from '@quadrello/shared';

const JOB_PARAMETER = 'job';

export function getImportJobPath(jobId: string): string {
  return `${WEBSITE_PATHS.archiveImport}?${JOB_PARAMETER}=${jobId}`;
}

export function parseImportJobId(search: string): string | undefined {
  return idSchema.safeParse(new URLSearchParams(search).get(JOB_PARAMETER))
    .data;
}
