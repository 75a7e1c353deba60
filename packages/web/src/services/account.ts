// Calls of /account.

import { exportTicketSchema, userSchema, type User } from '@quadrello/shared';
import { downloadUrl } from '../helpers/download';
import { API_BASE_PATH, requestJson, sendRequest } from './http';

export function fetchUser(): Promise<User> {
  return requestJson('/account', userSchema);
}

export async function deleteAccount(): Promise<void> {
  await sendRequest('/account', { method: 'DELETE' });
}

/**
 * The browser streams the ZIP to disk itself. Such a download cannot carry the
 * Authorization header, so its URL carries a single-use ticket.
 */
export async function downloadRideExport(): Promise<void> {
  const { ticket } = await requestJson(
    '/account/export-tickets',
    exportTicketSchema,
    { method: 'POST' }
  );
  const query = new URLSearchParams({ ticket });
  downloadUrl(`${API_BASE_PATH}/account/export?${query}`);
}
