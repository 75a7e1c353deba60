// /connections: connect, list, sync and disconnect platforms.

import {
  APP_LINKS,
  connectionCompletionSchema,
  PLATFORMS,
  syncQuerySchema,
  type Platform,
} from '@quadrello/shared';
import { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import { getSessionUser } from '../middleware/authenticate';
import {
  completeAuthorization,
  startAuthorization,
} from '../services/connections/authorization';
import { listConnections } from '../services/connections/connectionQueries';
import type { ConnectionKey } from '../services/connections/connectionStore';
import { disconnectPlatform } from '../services/connections/endConnection';
import { requestSync } from '../services/sync/requestSync';

const callbackQuerySchema = z
  .object({
    code: z.string(),
    state: z.string(),
    scope: z.string(),
    error: z.string(),
  })
  .partial();

function parsePlatform({ params }: Request): Platform {
  const platform = PLATFORMS.find(name => name === params.platform);
  if (!platform) {
    throw new ApiError(
      404,
      'not_found',
      `platform must be one of ${PLATFORMS.join(', ')}`
    );
  }
  return platform;
}

function getConnectionKey(request: Request, response: Response): ConnectionKey {
  return {
    userId: getSessionUser(response).id,
    platform: parsePlatform(request),
  };
}

/**
 * The browser has no session, so the callback only passes the platform's answer
 * to the app, which completes the connection with its own session.
 */
export function createConnectionCallbackRouter(): Router {
  const router = Router();

  router.get('/:platform/callback', (request, response) => {
    const platform = parsePlatform(request);
    const query = new URLSearchParams(callbackQuerySchema.parse(request.query));
    response.redirect(`${APP_LINKS.connectionCallback}/${platform}?${query}`);
  });

  return router;
}

export function createConnectionsRouter(context: AppContext): Router {
  const router = Router();

  router.get('/', async (_request, response) => {
    response.json(await listConnections(context, getSessionUser(response).id));
  });

  router.post('/:platform', async (request, response) => {
    const key = getConnectionKey(request, response);
    response.json(await startAuthorization(context, key));
  });

  router.post('/:platform/complete', async (request, response) => {
    const key = getConnectionKey(request, response);
    const completion = connectionCompletionSchema.parse(request.body);
    response.json(await completeAuthorization(context, key, completion));
  });

  router.post('/:platform/sync', async (request, response) => {
    const key = getConnectionKey(request, response);
    const { trigger } = syncQuerySchema.parse(request.query);
    response.status(202).json(await requestSync(context, key, trigger));
  });

  router.delete('/:platform', async (request, response) => {
    await disconnectPlatform(context, getConnectionKey(request, response));
    response.status(204).end();
  });

  return router;
}
