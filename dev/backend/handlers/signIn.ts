// Handlers of the calls that need no session.

import {
  googleSignInRequestSchema,
  signInLinkRequestSchema,
  verifyLinkRequestSchema,
} from '@quadrello/shared';
import { createEmptyResponse, createErrorResponse } from '../responses';
import type { Handlers, PublicContext } from './context';

export const SIGN_IN_HANDLERS: Handlers<PublicContext> = {
  'POST /auth/link': async ({ database, request }) => {
    const identity = signInLinkRequestSchema.parse(await request.json());
    database.identitiesByLinkToken.set(crypto.randomUUID(), identity);
    return createEmptyResponse();
  },

  'POST /auth/verify': async ({ database, request }) => {
    const { token } = verifyLinkRequestSchema.parse(await request.json());
    const identity = database.identitiesByLinkToken.get(token);
    if (!identity) {
      return createErrorResponse(401, 'invalid_link');
    }
    database.identitiesByLinkToken.delete(token);
    return Response.json(database.createSession(identity));
  },

  'POST /auth/google': async ({ database, request }) => {
    const { idToken, locale } = googleSignInRequestSchema.parse(
      await request.json()
    );
    const email = database.emailsByGoogleIdToken.get(idToken);
    return email
      ? Response.json(database.createSession({ email, locale }))
      : createErrorResponse(401, 'invalid_google_token');
  },
};
