// Authenticates a request to the in-memory backend and calls its handler.

import { ZodError } from 'zod';
import type { Database } from './database';
import { ACCOUNT_HANDLERS } from './handlers/account';
import { IMPORT_HANDLERS } from './handlers/imports';
import { RIDE_HANDLERS } from './handlers/rides';
import { SCORE_HANDLERS } from './handlers/score';
import { SIGN_IN_HANDLERS } from './handlers/signIn';
import { createErrorResponse } from './responses';

const SESSION_HANDLERS = {
  ...ACCOUNT_HANDLERS,
  ...IMPORT_HANDLERS,
  ...RIDE_HANDLERS,
  ...SCORE_HANDLERS,
};
const UUID_PATTERN = /[0-9a-f-]{36}/;

/** Returns the method and API path, such as `DELETE /rides/:id`. */
export function getRoute({ method, url }: Request): string {
  const path = new URL(url).pathname.replace(/^\/api/, '');
  return `${method} ${path.replace(UUID_PATTERN, ':id')}`;
}

async function callHandler(
  database: Database,
  request: Request
): Promise<Response> {
  const route = getRoute(request);
  if (route in SIGN_IN_HANDLERS) {
    return SIGN_IN_HANDLERS[route]({ database, request });
  }
  const authorization = request.headers.get('Authorization') ?? '';
  const sessionToken = authorization.replace('Bearer ', '');
  const account = database.accountsBySessionToken.get(sessionToken);
  if (!account) {
    return createErrorResponse(401, 'unauthorized');
  }
  if (!(route in SESSION_HANDLERS)) {
    return createErrorResponse(404, 'not_found');
  }
  const { pathname, searchParams } = new URL(request.url);
  return SESSION_HANDLERS[route]({
    database,
    request,
    account,
    sessionToken,
    resourceId: UUID_PATTERN.exec(pathname)?.[0] ?? '',
    query: Object.fromEntries(searchParams),
  });
}

export async function handleRequest(
  database: Database,
  request: Request
): Promise<Response> {
  try {
    return await callHandler(database, request);
  } catch (error) {
    if (error instanceof ZodError) {
      return createErrorResponse(422, 'invalid_request');
    }
    if (error instanceof SyntaxError) {
      return createErrorResponse(400, 'malformed_request');
    }
    throw error;
  }
}
