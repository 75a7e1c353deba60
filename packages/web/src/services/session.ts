// The browser's session. It lives in localStorage because a sign-in link opens
// in a new tab, and all tabs must sign in and out together.

import { WEBSITE_PATHS } from '@quadrello/shared';
import { readStoredValue } from './storage';

const TOKEN_STORAGE_KEY = 'quadrello.sessionToken';
const RETURN_PATH_STORAGE_KEY = 'quadrello.returnPath';

const listeners = new Set<() => void>();
let isRevoked = false;

function notifyListeners(): void {
  listeners.forEach(listener => listener());
}

window.addEventListener('storage', event => {
  if (event.key === TOKEN_STORAGE_KEY) {
    notifyListeners();
  }
});

export function subscribeToSession(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function getSessionToken(): string | null {
  return readStoredValue(TOKEN_STORAGE_KEY);
}

export function saveSessionToken(sessionToken: string): void {
  localStorage.setItem(TOKEN_STORAGE_KEY, sessionToken);
  isRevoked = false;
  notifyListeners();
}

export function clearSession(): void {
  localStorage.removeItem(TOKEN_STORAGE_KEY);
  localStorage.removeItem(RETURN_PATH_STORAGE_KEY);
  isRevoked = false;
  notifyListeners();
}

/** Ends a session whose token the server has rejected. */
export function markSessionRevoked(): void {
  localStorage.removeItem(TOKEN_STORAGE_KEY);
  isRevoked = true;
  notifyListeners();
}

export function isSessionRevoked(): boolean {
  return isRevoked;
}

/** Returns the path to open after sign-in. */
export function getReturnPath(): string {
  return readStoredValue(RETURN_PATH_STORAGE_KEY) ?? WEBSITE_PATHS.account;
}

export function saveReturnPath(path: string): void {
  localStorage.setItem(RETURN_PATH_STORAGE_KEY, path);
}
