// Mounts the routers of /api: first the public ones, then those for a session.

import express, { Router } from 'express';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import { requireSession } from '../middleware/authenticate';
import { createAccountExportRouter, createAccountRouter } from './account';
import { createAuthRouter } from './auth';
import {
  createConnectionCallbackRouter,
  createConnectionsRouter,
} from './connections';
import { createFeedbackRouter } from './feedback';
import { createHealthRouter } from './health';
import { createImportsRouter } from './imports';
import { createProgressRouter } from './progress';
import { createRidesRouter } from './rides';
import { createRoutesRouter } from './routes';
import { createScoreRouter } from './score';
import { createTilesRouter } from './tiles';
import { createWatchRouter } from './watch';
import { createWebhooksRouter } from './webhooks';

export function createApiRouter(context: AppContext): Router {
  const router = Router();

  router.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  router.use('/health', createHealthRouter(context));
  router.use('/auth', createAuthRouter(context));
  router.use('/account', createAccountExportRouter(context));
  router.use('/connections', createConnectionCallbackRouter());
  router.use('/webhooks', createWebhooksRouter(context));

  router.use(requireSession(context));
  // These two read their bodies themselves, with higher size limits.
  router.use('/rides', createRidesRouter(context));
  router.use('/feedback', createFeedbackRouter(context));

  router.use(express.json());
  router.use('/account', createAccountRouter(context));
  router.use('/score', createScoreRouter(context));
  router.use('/tiles', createTilesRouter(context));
  router.use('/progress', createProgressRouter(context));
  router.use('/watch', createWatchRouter(context));
  router.use('/imports', createImportsRouter(context));
  router.use('/routes', createRoutesRouter(context));
  router.use('/connections', createConnectionsRouter(context));

  router.use(() => {
    throw new ApiError(404, 'not_found', 'no route matches method and path');
  });

  return router;
}
