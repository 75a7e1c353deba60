// Calls of /account.

import type { AccountUpdate, User } from '@quadrello/shared';
import type { HttpClient } from './httpClient';

export function fetchAccount(http: HttpClient): Promise<User> {
  return http.requestJson('GET', '/account');
}

export function updateAccount(
  http: HttpClient,
  body: AccountUpdate
): Promise<User> {
  return http.requestJson('PATCH', '/account', { body });
}

export async function deleteAccount(http: HttpClient): Promise<void> {
  await http.sendRequest('DELETE', '/account');
}
