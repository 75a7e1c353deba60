// The ways in which a request to a platform fails.

/** `unauthorized` concerns the rider's token or code, never the client secret. */
export type PlatformErrorCode =
  | 'unauthorized'
  | 'not_found'
  | 'malformed_response'
  | 'rate_limited'
  | 'unavailable';

/** `message` is logged, so it must not contain tokens or response bodies. */
export class PlatformError extends Error {
  constructor(
    readonly code: PlatformErrorCode,
    message: string,
    options?: ErrorOptions
  ) {
    super(message, options);
  }
}

export class PlatformRateLimitError extends PlatformError {
  constructor(readonly resetsAt: Date) {
    super('rate_limited', `rate limit resets at ${resetsAt.toISOString()}`);
  }
}

export function isPlatformError(
  error: unknown,
  code: PlatformErrorCode
): boolean {
  return error instanceof PlatformError && error.code === code;
}
