// /auth: sign-in by e-mail link or Google, and sign-out.

import {
  googleSignInRequestSchema,
  signInLinkRequestSchema,
  verifyLinkRequestSchema,
} from '@quadrello/shared';
import express, { Router } from 'express';
import type { AppContext } from '../context';
import { getSessionToken, requireSession } from '../middleware/authenticate';
import {
  createGoogleKeyResolver,
  signInWithGoogle,
} from '../services/auth/googleSignIn';
import { revokeSession } from '../services/auth/sessions';
import { redeemSignInLink, sendSignInLink } from '../services/auth/signInLinks';

export function createAuthRouter(context: AppContext): Router {
  const resolveGoogleKey = createGoogleKeyResolver(context.googleJwksUrl);
  const router = Router();
  router.use(express.json());

  router.post('/link', async (request, response) => {
    const body = signInLinkRequestSchema.parse(request.body);
    // request.ip is undefined once the client has disconnected.
    await sendSignInLink(context, body, request.ip ?? 'unknown');
    response.sendStatus(204);
  });

  router.post('/verify', async (request, response) => {
    const { token } = verifyLinkRequestSchema.parse(request.body);
    response.json(await redeemSignInLink(context, token));
  });

  router.post('/google', async (request, response) => {
    const body = googleSignInRequestSchema.parse(request.body);
    response.json(await signInWithGoogle(context, resolveGoogleKey, body));
  });

  router.delete(
    '/session',
    requireSession(context),
    async (request, response) => {
      await revokeSession(context.database, getSessionToken(request));
      response.sendStatus(204);
    }
  );

  return router;
}
