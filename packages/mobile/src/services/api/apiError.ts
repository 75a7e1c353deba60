// The error of every failed API call.

import type { ApiErrorCode } from '@quadrello/shared';

export type ErrorCode = ApiErrorCode | 'network' | 'unreadable_file';

export class ApiError extends Error {
  /** `status` is null when no response arrived. */
  constructor(
    readonly code: ErrorCode,
    readonly status: number | null
  ) {
    super(`request failed with code ${code} and status ${status}`);
    this.name = 'ApiError';
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ApiError ? error.code : 'internal';
}

/** Resolves to null when the server answers `request` with `not_found`. */
export async function allowNotFound<T>(request: Promise<T>): Promise<T | null> {
  try {
    return await request;
  } catch (error) {
    if (getErrorCode(error) === 'not_found') {
      return null;
    }
    throw error;
  }
}
