// /routes: the routes that a user can follow.

import { MAX_UPLOAD_FILE_BYTES } from '@quadrello/shared';
import { Router } from 'express';
import type { AppContext } from '../context';
import { getSessionUser } from '../middleware/authenticate';
import { importRoute } from '../services/plannedRoutes/importRoute';
import { getRoute, listRoutes } from '../services/plannedRoutes/routeQueries';
import { deleteRoute } from '../services/plannedRoutes/routeStore';
import { receiveFileInMemory } from './helpers/fileUpload';
import { parseIdParameter } from './helpers/parameters';

export function createRoutesRouter(context: AppContext): Router {
  const router = Router();

  router.post('/', async (request, response) => {
    const userId = getSessionUser(response).id;
    const upload = await receiveFileInMemory(
      request,
      response,
      MAX_UPLOAD_FILE_BYTES
    );
    response.status(201).json(await importRoute(context, userId, upload));
  });

  router.get('/', async (_request, response) => {
    const userId = getSessionUser(response).id;
    response.json({ routes: await listRoutes(context.database, userId) });
  });

  router.get('/:id', async (request, response) => {
    const userId = getSessionUser(response).id;
    const routeId = parseIdParameter(request.params.id);
    response.json(await getRoute(context.database, userId, routeId));
  });

  router.delete('/:id', async (request, response) => {
    const userId = getSessionUser(response).id;
    const routeId = parseIdParameter(request.params.id);
    await deleteRoute(context.database, userId, routeId);
    response.status(204).end();
  });

  return router;
}
