// How a device treats a ride upload that did not succeed.

const INITIAL_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 30 * 60_000;

export type UploadFailureAction = 'retry' | 'fail' | 'remove' | 'signOut';

/** `failureCount` is 1 after the first failed attempt. */
export function computeRetryDelayMs(failureCount: number): number {
  return Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS
  );
}

/** `httpStatus` is null after a timeout or a network error. */
export function getUploadFailureAction(
  httpStatus: number | null
): UploadFailureAction {
  switch (httpStatus) {
    case 401:
      return 'signOut';
    case 410:
      return 'remove';
    case 409:
    case 413:
    case 422:
      return 'fail';
    default:
      return 'retry';
  }
}
