// Mounts the routers of /api: first the public ones, then those for a session.

import { BYTES_PER_MB } from '@quadrello/shared';
import express, { Router } from 'express';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import { requireSession } from '../middleware/authenticate';
import { createHealthRouter } from './health';
import { createImportsRouter } from './imports';
import { createRoutesRouter } from './routes';

export function createApiRouter(context: AppContext): Router {
  const parseJsonBody = express.json({ limit: BYTES_PER_MB });
  const router = Router();

  router.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  router.use('/health', createHealthRouter(context));

  router.use(requireSession(context));
  router.use(parseJsonBody);
  router.use('/imports', createImportsRouter(context));
  router.use('/routes', createRoutesRouter(context));

  router.use(() => {
    throw new ApiError(404, 'not_found', 'no route matches method and path');
  });

  return router;
}
