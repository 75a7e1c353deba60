// Dismisses a transient message some time after it appears.

import type { UnknownAction } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useAppDispatch } from './useAppStore';

const DISPLAY_DURATION_MS = 7000;

/** A new `message` restarts the timer. */
export function useAutoDismiss(
  message: object | null,
  createDismissal: () => UnknownAction
): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!message) {
      return undefined;
    }
    const timeout = setTimeout(
      () => dispatch(createDismissal()),
      DISPLAY_DURATION_MS
    );
    return () => clearTimeout(timeout);
  }, [message, createDismissal, dispatch]);
}
