// /account: settings, deletion and the export of all rides.

import { accountUpdateSchema } from '@quadrello/shared';
import { Router, type Request } from 'express';
import type { AppContext } from '../context';
import {
  authenticateRequest,
  getSessionUser,
} from '../middleware/authenticate';
import { deleteAccount } from '../services/account/deleteAccount';
import { serializeUser, updateUser } from '../services/account/users';
import {
  createExportTicket,
  redeemExportTicket,
} from '../services/auth/exportTickets';
import { createRideArchive } from '../services/exports/rideArchive';
import { sendDownload } from './helpers/download';

export function createAccountRouter(context: AppContext): Router {
  const router = Router();

  router.get('/', (_request, response) => {
    response.json(serializeUser(getSessionUser(response)));
  });

  router.patch('/', async (request, response) => {
    const user = getSessionUser(response);
    const update = accountUpdateSchema.parse(request.body);
    response.json(await updateUser(context.database, user, update));
  });

  router.delete('/', async (_request, response) => {
    await deleteAccount(context, getSessionUser(response).id);
    response.sendStatus(204);
  });

  router.post('/export-tickets', async (_request, response) => {
    const user = getSessionUser(response);
    const ticket = await createExportTicket(context, user.id);
    response.status(201).json({ ticket });
  });

  return router;
}

/** Returns the user id of the request's ticket or, without one, of its session. */
async function authorizeExport(
  context: AppContext,
  request: Request
): Promise<string> {
  const { ticket } = request.query;
  if (typeof ticket === 'string') {
    return redeemExportTicket(context, ticket);
  }
  const user = await authenticateRequest(context, request);
  return user.id;
}

/** Checks credentials itself, so it is mounted before requireSession. */
export function createAccountExportRouter(context: AppContext): Router {
  const router = Router();

  router.get('/export', async (request, response) => {
    const userId = await authorizeExport(context, request);
    await sendDownload(response, {
      fileName: 'quadrello-rides.zip',
      mediaType: 'application/zip',
      content: await createRideArchive(context.database, userId),
    });
  });

  return router;
}
