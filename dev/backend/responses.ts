// Builds the error responses and empty responses of the in-memory backend.

import type { ApiErrorCode, ErrorResponse } from '@quadrello/shared';

export function createErrorResponse(
  status: number,
  code: ApiErrorCode
): Response {
  const body: ErrorResponse = {
    error: { code, message: `Request failed with status ${status}` },
  };
  return Response.json(body, { status });
}

export function createEmptyResponse(status = 204): Response {
  return new Response(null, { status });
}
