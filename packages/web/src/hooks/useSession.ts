// Reads and ends the browser's session from components.

import { useSyncExternalStore } from 'react';
import { useNavigate } from 'react-router';
import {
  clearSession,
  getSessionToken,
  subscribeToSession,
} from '../services/session';

export function useSessionToken(): string | null {
  return useSyncExternalStore(subscribeToSession, getSessionToken);
}

/** Returns a function that opens `destinationPath` and clears the session. */
export function useEndSession(): (destinationPath: string) => Promise<void> {
  const navigate = useNavigate();
  return async destinationPath => {
    // SessionGuard must unmount first, or it would redirect to the sign-in form.
    await navigate(destinationPath, { replace: true, flushSync: true });
    clearSession();
  };
}
