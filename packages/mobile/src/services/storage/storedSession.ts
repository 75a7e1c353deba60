// The session in secure storage. It names its user, because the persisted user
// is written separately and can be outdated.

import { parseJson } from '../../helpers/json';
import type { TokenStorage } from '../device';

interface StoredSession {
  userId: string;
  sessionToken: string;
}

export async function readStoredSession(
  tokenStorage: TokenStorage
): Promise<StoredSession | null> {
  const text = await tokenStorage.getToken();
  return (parseJson(text ?? '') as StoredSession | undefined) ?? null;
}

export function writeStoredSession(
  tokenStorage: TokenStorage,
  session: StoredSession
): Promise<void> {
  return tokenStorage.setToken(JSON.stringify(session));
}
