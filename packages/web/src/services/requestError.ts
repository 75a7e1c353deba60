// The error of a failed API request.

import { errorResponseSchema, type ApiErrorCode } from '@quadrello/shared';

type RequestErrorCode = ApiErrorCode | 'network' | 'idle_timeout';

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    message: string
  ) {
    super(message);
  }
}

/** A body in another format comes from a proxy in front of the server. */
export function parseErrorResponse(
  status: number,
  body: unknown
): RequestError {
  const error = errorResponseSchema.safeParse(body).data?.error;
  return error
    ? new RequestError(error.code, error.message)
    : new RequestError(
        'unavailable',
        `Unexpected response with status ${status}`
      );
}

export function getErrorCode(error: Error): RequestErrorCode {
  return error instanceof RequestError ? error.code : 'internal';
}
