// Keeps the geometry of every route on the device, so following works offline.

import type { RouteSummary } from '@quadrello/shared';
import { prepareRoute, type FollowedRoute } from '../../helpers/followedRoute';
import { fetchRoute } from '../../services/api/routes';
import { selectFollowedRoute } from '../selectors/recording';
import type { AsyncAppThunk } from '../types';
import { reportStorageFailure } from './failures';

const ROUTE_DIRECTORY = 'routes';

function getCacheName({ id, updatedAt }: RouteSummary): string {
  return `${ROUTE_DIRECTORY}/${id}.${Date.parse(updatedAt)}.json`;
}

export function downloadRoute(routeId: string): AsyncAppThunk<FollowedRoute> {
  return async (dispatch, _getState, { http, cacheFiles }) => {
    const route = await fetchRoute(http, routeId);
    const followedRoute = prepareRoute(route);
    await cacheFiles
      .writeValue(route.userId, getCacheName(route), followedRoute)
      .catch(() => dispatch(reportStorageFailure()));
    return followedRoute;
  };
}

/** Resolves to the newest cached version of the route, if any. */
export function readCachedRoute(
  userId: string,
  routeId: string
): AsyncAppThunk<FollowedRoute | null> {
  return async (_dispatch, _getState, { cacheFiles }) => {
    const names = await cacheFiles.listNames(userId, ROUTE_DIRECTORY);
    const newestName = names
      .filter(name => name.includes(routeId))
      .sort()
      .pop();
    return newestName ? cacheFiles.readValue(userId, newestName) : null;
  };
}

/** Keeps the followed route even when it was deleted, for a ride's recovery. */
export function updateRouteCache(
  userId: string,
  routes: RouteSummary[]
): AsyncAppThunk {
  return async (dispatch, getState, { cacheFiles }) => {
    const cachedNames = await cacheFiles.listNames(userId, ROUTE_DIRECTORY);
    for (const route of routes) {
      if (!cachedNames.includes(getCacheName(route))) {
        await dispatch(downloadRoute(route.id));
      }
    }
    const currentNames = new Set(routes.map(getCacheName));
    const followedRoute = selectFollowedRoute(getState());
    for (const name of cachedNames) {
      const isFollowed = followedRoute && name.includes(followedRoute.id);
      if (!currentNames.has(name) && !isFollowed) {
        await cacheFiles.removeValue(userId, name);
      }
    }
  };
}
