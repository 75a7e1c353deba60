// Turns every thrown error into a response with a stable error code.

import type { ErrorResponse } from '@quadrello/shared';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isDatabaseUnavailable, isUserForeignKeyViolation } from '../db/errors';
import {
  AccountDeletedError,
  ApiError,
  RateLimitError,
  ValidationError,
} from '../errors';

/** What Express and its body parser throw for a request they cannot read. */
const unreadableRequestSchema = z.object({
  status: z.int().min(400).max(499),
  limit: z.number().optional(),
});

function convertError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof z.ZodError) {
    return new ValidationError(error);
  }
  if (isUserForeignKeyViolation(error)) {
    return new AccountDeletedError();
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, 'unavailable', 'the database is unavailable');
  }
  const unreadableRequest = unreadableRequestSchema.safeParse(error).data;
  if (unreadableRequest?.limit) {
    const message = `the body exceeds ${unreadableRequest.limit} bytes`;
    return new ApiError(413, 'too_large', message);
  }
  if (unreadableRequest) {
    return new ApiError(400, 'malformed_request', 'the request is malformed');
  }
  return new ApiError(500, 'internal', 'the request failed unexpectedly');
}

export function handleErrors(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const apiError = convertError(error);
    const { status, code, message } = apiError;
    if (status >= 500) {
      logger.error({ err: error }, 'request failed');
    }
    if (response.headersSent) {
      // Ending the response normally would make a partial download look complete.
      response.destroy();
      return;
    }
    if (apiError instanceof RateLimitError) {
      response.set('Retry-After', String(apiError.retryAfterS));
    }
    const body: ErrorResponse = { error: { code, message } };
    response.status(status).json(body);
  };
}
