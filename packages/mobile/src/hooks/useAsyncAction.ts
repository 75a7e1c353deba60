// Dispatches a thunk that the user waits for, and tracks its progress and error.

import { useState } from 'react';
import { getErrorCode, type ErrorCode } from '../services/api/apiError';
import type { AsyncAppThunk } from '../store/types';
import { useAppDispatch } from './useAppStore';

interface AsyncAction {
  isPending: boolean;
  errorCode: ErrorCode | null;
  /** Never rejects: a failure sets `errorCode` and skips `onSuccess`. */
  runThunk<T>(
    thunk: AsyncAppThunk<T>,
    onSuccess?: (result: T) => void
  ): Promise<void>;
}

export function useAsyncAction(): AsyncAction {
  const dispatch = useAppDispatch();
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  return {
    isPending,
    errorCode,
    async runThunk(thunk, onSuccess) {
      setIsPending(true);
      setErrorCode(null);
      try {
        const result = await dispatch(thunk);
        onSuccess?.(result);
      } catch (error) {
        setErrorCode(getErrorCode(error));
      } finally {
        setIsPending(false);
      }
    },
  };
}
