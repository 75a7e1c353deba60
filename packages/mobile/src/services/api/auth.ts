// Calls of /auth.

import type {
  GoogleSignInRequest,
  Session,
  SignInLinkRequest,
} from '@quadrello/shared';
import type { HttpClient } from './httpClient';

export async function requestSignInLink(
  http: HttpClient,
  body: SignInLinkRequest
): Promise<void> {
  await http.sendRequest('POST', '/auth/link', { body });
}

export function verifySignInLink(
  http: HttpClient,
  token: string
): Promise<Session> {
  return http.requestJson('POST', '/auth/verify', { body: { token } });
}

export function verifyGoogleToken(
  http: HttpClient,
  body: GoogleSignInRequest
): Promise<Session> {
  return http.requestJson('POST', '/auth/google', { body });
}

export async function revokeSession(http: HttpClient): Promise<void> {
  await http.sendRequest('DELETE', '/auth/session');
}
