// Sends HTTP requests to a platform and maps their failures to PlatformError.

import {
  PlatformError,
  PlatformRateLimitError,
  type PlatformErrorCode,
} from './platformError';

const REQUEST_TIMEOUT_MS = 20_000;

export interface PlatformResponse {
  path: string;
  status: number;
  headers: Headers;
  body: Buffer;
}

export async function sendRequest(
  url: string,
  options: RequestInit
): Promise<PlatformResponse> {
  const path = new URL(url).pathname;
  try {
    const response = await fetch(url, {
      ...options,
      // A redirect would repeat a body with secrets to another address.
      redirect: 'manual',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = Buffer.from(await response.arrayBuffer());
    return { path, status: response.status, headers: response.headers, body };
  } catch (cause) {
    throw new PlatformError('unavailable', `request to ${path} failed`, {
      cause,
    });
  }
}

/** Throws unless the status is 200. The default code is `unavailable`. */
export function checkStatus(
  { path, status }: PlatformResponse,
  codesByStatus: Partial<Record<number, PlatformErrorCode>> = {}
): void {
  if (status !== 200) {
    throw new PlatformError(
      codesByStatus[status] ?? 'unavailable',
      `${path} returned status ${status}`
    );
  }
}

/** Returns the body of an API resource. `getResetTime` reads a 429's headers. */
export async function fetchResource(
  url: string,
  accessToken: string,
  getResetTime: (headers: Headers) => Date
): Promise<Buffer> {
  const response = await sendRequest(url, {
    headers: { Authorization: `Bearer ${accessToken}` },
  });
  if (response.status === 429) {
    throw new PlatformRateLimitError(getResetTime(response.headers));
  }
  checkStatus(response, { 401: 'unauthorized', 404: 'not_found' });
  return response.body;
}
