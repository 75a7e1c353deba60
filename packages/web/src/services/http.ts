// Sends API requests with the session token, and throws RequestError on failure.

import type { z } from 'zod';
import { parseErrorResponse, RequestError } from './requestError';
import { getSessionToken } from './session';

export const API_BASE_PATH = '/api';

const REQUEST_TIMEOUT_MS = 60_000;

interface RequestOptions {
  method?: 'POST' | 'DELETE';
  body?: object;
}

export function getAuthorizationHeaders(): Record<string, string> {
  const sessionToken = getSessionToken();
  return sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};
}

export async function sendRequest(
  path: string,
  { method, body }: RequestOptions = {}
): Promise<Response> {
  const response = await fetch(API_BASE_PATH + path, {
    method,
    headers: {
      ...getAuthorizationHeaders(),
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch((error: Error) => {
    throw new RequestError(
      'network',
      `Request to ${path} failed: ${error.message}`
    );
  });

  if (!response.ok) {
    const errorBody: unknown = await response.json().catch(() => null);
    throw parseErrorResponse(response.status, errorBody);
  }
  return response;
}

export async function requestJson<Result>(
  path: string,
  schema: z.ZodType<Result>,
  options?: RequestOptions
): Promise<Result> {
  const response = await sendRequest(path, options);
  return schema.parse(await response.json());
}
