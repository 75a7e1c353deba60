// Calls of /connections.

import type {
  Authorization,
  Connection,
  ConnectionCompletion,
  ConnectionList,
  ImportJob,
  Platform,
  SyncTrigger,
} from '@quadrello/shared';
import type { HttpClient } from './httpClient';

export function fetchConnections(http: HttpClient): Promise<ConnectionList> {
  return http.requestJson('GET', '/connections');
}

export function createAuthorization(
  http: HttpClient,
  platform: Platform
): Promise<Authorization> {
  return http.requestJson('POST', `/connections/${platform}`);
}

export function completeAuthorization(
  http: HttpClient,
  platform: Platform,
  body: ConnectionCompletion
): Promise<Connection> {
  return http.requestJson('POST', `/connections/${platform}/complete`, {
    body,
  });
}

export function createSyncJob(
  http: HttpClient,
  platform: Platform,
  trigger: SyncTrigger
): Promise<ImportJob> {
  return http.requestJson('POST', `/connections/${platform}/sync`, {
    query: { trigger },
  });
}

export async function deleteConnection(
  http: HttpClient,
  platform: Platform
): Promise<void> {
  await http.sendRequest('DELETE', `/connections/${platform}`);
}
