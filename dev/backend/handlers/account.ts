// Handlers of sign-out, /account and /feedback.

import { accountUpdateSchema, feedbackRequestSchema } from '@quadrello/shared';
import { createEmptyResponse } from '../responses';
import type { Handlers, SessionContext } from './context';

export const ACCOUNT_HANDLERS: Handlers<SessionContext> = {
  'DELETE /auth/session': ({ database, sessionToken }) => {
    database.accountsBySessionToken.delete(sessionToken);
    return createEmptyResponse();
  },

  'GET /account': ({ account }) => Response.json(account.user),

  'PATCH /account': async ({ account, request }) => {
    const update = accountUpdateSchema.parse(await request.json());
    account.user = { ...account.user, ...update };
    return Response.json(account.user);
  },

  'DELETE /account': ({ database, account }) => {
    database.deleteAccount(account);
    return createEmptyResponse();
  },

  'POST /feedback': async ({ account, request }) => {
    account.feedback.push(feedbackRequestSchema.parse(await request.json()));
    return createEmptyResponse(201);
  },
};
