// Handlers of /imports. A file becomes a queued job and is never read.

import { MAX_UPLOAD_FILE_BYTES, type ImportKind } from '@quadrello/shared';
import { buildImportJob } from '../../standIns/importJob';
import { createErrorResponse } from '../responses';
import type { Handlers, SessionContext } from './context';

const FILE_KINDS: ImportKind[] = ['gpx', 'fit', 'tcx'];

function findFileKind(fileName: string): ImportKind | undefined {
  const plainName = fileName.toLowerCase().replace(/\.gz$/, '');
  return FILE_KINDS.find(kind => plainName.endsWith(`.${kind}`));
}

export const IMPORT_HANDLERS: Handlers<SessionContext> = {
  'POST /imports': async ({ database, account, request }) => {
    const file = (await request.formData()).get('file');
    if (file === null || typeof file === 'string') {
      return createErrorResponse(422, 'invalid_request');
    }
    if (file.size > MAX_UPLOAD_FILE_BYTES) {
      return createErrorResponse(413, 'too_large');
    }
    const kind = findFileKind(file.name);
    if (!kind) {
      return createErrorResponse(422, 'unsupported');
    }
    const job = buildImportJob({
      userId: account.user.id,
      kind,
      fileName: file.name,
      createdAt: new Date(database.getTimeMs()).toISOString(),
    });
    account.importJobs.unshift(job);
    return Response.json(job, { status: 202 });
  },

  'GET /imports': ({ account }) => Response.json({ jobs: account.importJobs }),
};
