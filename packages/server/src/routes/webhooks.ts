// /webhooks: Strava's subscription check and events. Strava signs neither, so
// the path contains a secret.

import express, { Router, type RequestParamHandler } from 'express';
import { z } from 'zod';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import { hashText } from '../services/auth/tokens';
import { enqueueStravaEvent } from '../services/connections/stravaEvents';
import { parseJson } from '../services/platforms/json';
import {
  eventSchema,
  type StravaEvent,
} from '../services/platforms/strava/schemas';

const challengeSchema = z.object({ 'hub.challenge': z.string() });

function requireWebhookToken({ config }: AppContext): RequestParamHandler {
  const expectedToken = config.platforms?.strava?.webhookToken;
  return (_request, _response, next, token: string) => {
    // The time of a comparison of hashes reveals nothing about expectedToken.
    if (!expectedToken || hashText(token) !== hashText(expectedToken)) {
      throw new ApiError(404, 'not_found', 'the webhook token is unknown');
    }
    next();
  };
}

function parseEvent(body: Buffer): StravaEvent {
  try {
    return parseJson(body, eventSchema);
  } catch {
    throw new ApiError(400, 'malformed_request', 'body is not a Strava event');
  }
}

export function createWebhooksRouter(context: AppContext): Router {
  const router = Router();
  router.param('token', requireWebhookToken(context));

  router.get('/strava/:token', (request, response) => {
    response.json(challengeSchema.parse(request.query));
  });

  // express.json would round ids above 2^53.
  const readRawBody = express.raw({ type: 'application/json' });
  router.post('/strava/:token', readRawBody, async (request, response) => {
    await enqueueStravaEvent(context, parseEvent(request.body));
    response.status(200).end();
  });

  return router;
}
