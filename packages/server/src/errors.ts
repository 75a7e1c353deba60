// The error that services and routes throw to produce an error response.

import type { ApiErrorCode } from '@quadrello/shared';
import type { ZodError } from 'zod';

/** `message` is sent and logged, so it must not contain personal data. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ApiErrorCode,
    message: string,
    options?: ErrorOptions
  ) {
    super(message, options);
  }
}

/** Names the first invalid field. `parentPath` leads to the validated value. */
export class ValidationError extends ApiError {
  constructor({ issues: [issue] }: ZodError, parentPath: PropertyKey[] = []) {
    const fieldName = [...parentPath, ...issue.path].join('.') || 'body';
    super(422, 'invalid_request', `${fieldName}: ${issue.message}`);
  }
}

/** The account was deleted while one of its requests or jobs was running. */
export class AccountDeletedError extends ApiError {
  constructor() {
    super(401, 'unauthorized', 'the account has been deleted');
  }
}

export class RateLimitError extends ApiError {
  constructor(
    message: string,
    readonly retryAfterS: number
  ) {
    super(429, 'rate_limited', message);
  }
}
