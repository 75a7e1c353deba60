// Calls of /auth.

import { sessionSchema, type Session } from '@quadrello/shared';
import { requestJson, sendRequest } from './http';

export async function requestSignInLink(
  email: string,
  locale: string
): Promise<void> {
  await sendRequest('/auth/link', {
    method: 'POST',
    body: { email, locale, client: 'web' },
  });
}

export function verifySignInLink(token: string): Promise<Session> {
  return requestJson('/auth/verify', sessionSchema, {
    method: 'POST',
    body: { token },
  });
}

export async function deleteSession(): Promise<void> {
  await sendRequest('/auth/session', { method: 'DELETE' });
}
