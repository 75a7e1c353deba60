// Shows a failure that no screen is waiting for as a notice.

import { getErrorCode } from '../../services/api/apiError';
import { noticeShown } from '../slices/notices';
import type { AppThunk } from '../types';

export function reportStorageFailure(): AppThunk {
  return dispatch => {
    dispatch(noticeShown({ kind: 'storageFailed' }));
  };
}

export function reportError(error: unknown): AppThunk {
  return dispatch => {
    const errorCode = getErrorCode(error);
    // The sign-in screen explains an ended session.
    if (errorCode !== 'unauthorized') {
      dispatch(noticeShown({ kind: 'error', errorCode }));
    }
  };
}
