// Sends one HTTP request with a timeout, which Android's fetch does not have.

import type { DeviceServices } from '../device';
import { ApiError } from './apiError';

export const BASE_TIMEOUT_MS = 20_000;

// A long ride must still upload over a slow mobile connection.
const MIN_UPLOAD_BYTES_PER_MS = 10;
const RESPONSE_BODY_TIMEOUT_MS = 120_000;

interface TextRequest {
  method: string;
  headers: Record<string, string>;
  body?: string;
  /** Extends the timeout for a response of several megabytes. */
  hasLargeResponse?: boolean;
}

export interface TextResponse {
  status: number;
  bodyText: string;
  etag?: string | null;
}

export async function fetchText(
  { fetch, clock }: Pick<DeviceServices, 'fetch' | 'clock'>,
  url: string,
  { hasLargeResponse, ...init }: TextRequest
): Promise<TextResponse> {
  const timeoutMs =
    (hasLargeResponse ? RESPONSE_BODY_TIMEOUT_MS : BASE_TIMEOUT_MS) +
    (init.body?.length ?? 0) / MIN_UPLOAD_BYTES_PER_MS;
  const controller = new AbortController();
  const cancelTimeout = clock.startTimer(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    return {
      status: response.status,
      bodyText: await response.text(),
      etag: response.headers.get('ETag'),
    };
  } catch {
    throw new ApiError('network', null);
  } finally {
    cancelTimeout();
  }
}
