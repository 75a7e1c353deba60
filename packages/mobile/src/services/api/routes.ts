// Calls of /routes.

import type { Route, RouteList, RouteSummary } from '@quadrello/shared';
import type { PickedFile } from '../device';
import type { HttpClient } from './httpClient';

export function uploadRouteFile(
  http: HttpClient,
  file: PickedFile,
  onProgress: (fraction: number) => void
): Promise<Route> {
  return http.uploadFile('/routes', file, onProgress);
}

export async function fetchRoutes(http: HttpClient): Promise<RouteSummary[]> {
  const { routes } = await http.requestJson<RouteList>('GET', '/routes');
  return routes;
}

export function fetchRoute(http: HttpClient, routeId: string): Promise<Route> {
  return http.requestJson('GET', `/routes/${routeId}`, {
    hasLargeResponse: true,
  });
}

export async function deleteRoute(
  http: HttpClient,
  routeId: string
): Promise<void> {
  await http.sendRequest('DELETE', `/routes/${routeId}`);
}
