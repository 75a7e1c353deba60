// Requires a valid bearer token, and gives later handlers the session's user.

import type { Request, RequestHandler, Response } from 'express';
import type { AppContext } from '../context';
import type { UserRow } from '../db/schema/users';
import { ApiError } from '../errors';
import { resumeSession } from '../services/auth/sessions';

export function getSessionToken(request: Request): string {
  const match = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '');
  if (!match) {
    throw new ApiError(
      401,
      'unauthorized',
      'the Authorization header must be "Bearer <sessionToken>"'
    );
  }
  return match[1];
}

export async function authenticateRequest(
  context: AppContext,
  request: Request
): Promise<UserRow> {
  const user = await resumeSession(context, getSessionToken(request));
  if (!user) {
    throw new ApiError(
      401,
      'unauthorized',
      'sessionToken is unknown, revoked or expired'
    );
  }
  return user;
}

export function requireSession(context: AppContext): RequestHandler {
  return async (request, response, next) => {
    response.locals.user = await authenticateRequest(context, request);
    next();
  };
}

export function hasSession(response: Response): boolean {
  return response.locals.user !== undefined;
}

/** Valid only in handlers that are mounted after requireSession. */
export function getSessionUser(response: Response): UserRow {
  return response.locals.user;
}
