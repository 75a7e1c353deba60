// /imports: uploads of activity files and archives, and the state of their jobs.

import { MAX_ARCHIVE_BYTES, MAX_UPLOAD_FILE_BYTES } from '@quadrello/shared';
import {
  Router,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import { getSessionUser } from '../middleware/authenticate';
import { getActivityFormat } from '../services/activityFiles/fileNames';
import {
  getImportJobDetail,
  listImportJobs,
} from '../services/imports/importQueries';
import {
  queueImport,
  type ReceivedUpload,
} from '../services/imports/queueImport';
import { receiveFileToDisk } from './helpers/fileUpload';
import { parseIdParameter } from './helpers/parameters';

type UploadReceiver = (
  request: Request,
  response: Response,
  uploadPath: string
) => Promise<ReceivedUpload>;

async function receiveActivityFile(
  request: Request,
  response: Response,
  uploadPath: string
): Promise<ReceivedUpload> {
  const fileName = await receiveFileToDisk(
    request,
    response,
    uploadPath,
    MAX_UPLOAD_FILE_BYTES
  );
  const kind = getActivityFormat(fileName);
  if (!kind) {
    throw new ApiError(
      422,
      'unsupported',
      'file name must end in .gpx, .fit or .tcx, optionally with .gz'
    );
  }
  return { fileName, kind };
}

async function receiveArchive(
  request: Request,
  response: Response,
  uploadPath: string
): Promise<ReceivedUpload> {
  const fileName = await receiveFileToDisk(
    request,
    response,
    uploadPath,
    MAX_ARCHIVE_BYTES
  );
  return { fileName, kind: 'zip' };
}

function createUploadHandler(
  context: AppContext,
  receiveUpload: UploadReceiver
): RequestHandler {
  return async (request, response) => {
    const userId = getSessionUser(response).id;
    const job = await queueImport(context, userId, uploadPath =>
      receiveUpload(request, response, uploadPath)
    );
    response.status(202).json(job);
  };
}

export function createImportsRouter(context: AppContext): Router {
  const router = Router();

  router.post('/', createUploadHandler(context, receiveActivityFile));
  router.post('/archive', createUploadHandler(context, receiveArchive));

  router.get('/', async (_request, response) => {
    const userId = getSessionUser(response).id;
    response.json({ jobs: await listImportJobs(context.database, userId) });
  });

  router.get('/:id', async (request, response) => {
    const userId = getSessionUser(response).id;
    const jobId = parseIdParameter(request.params.id);
    response.json(await getImportJobDetail(context.database, userId, jobId));
  });

  return router;
}
