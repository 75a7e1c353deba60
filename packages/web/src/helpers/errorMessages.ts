// Chooses the message that tells a rider why something failed.

import type { ImportJob } from '@quadrello/shared';
import type { ParseKeys } from 'i18next';
import { getErrorCode } from '../services/requestError';

export function getRequestErrorKey(error: Error): ParseKeys {
  return getErrorCode(error) === 'network' ? 'errors.network' : 'errors.server';
}

export function getUploadErrorKey(error: Error): ParseKeys {
  switch (getErrorCode(error)) {
    case 'idle_timeout':
    case 'network':
      return 'import.errors.interrupted';
    default:
      return 'errors.server';
  }
}

export function getJobErrorKey({ kind, error }: ImportJob): ParseKeys {
  switch (error) {
    case null:
    case 'internal':
    case 'unavailable':
    case 'reconnect_required':
      return 'errors.server';
    case 'too_large':
      return kind === 'zip'
        ? 'import.errors.archiveContentTooLarge'
        : 'import.reasons.too_large.text';
    default:
      return kind === 'zip'
        ? 'import.errors.archiveUnreadable'
        : `import.reasons.${error}.text`;
  }
}
