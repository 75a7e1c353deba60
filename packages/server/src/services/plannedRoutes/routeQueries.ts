// Reads a user's routes. Unclaimed tiles are counted against the current tiles.

import {
  getTileCoordinates,
  type Route,
  type RouteSummary,
  type TileSet,
} from '@quadrello/shared';
import { and, desc, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { routes, type RouteRow } from '../../db/schema/routes';
import { ApiError } from '../../errors';
import { getClaimedTiles } from '../tiles/scores';

const SUMMARY_COLUMNS = {
  id: routes.id,
  userId: routes.userId,
  name: routes.name,
  source: routes.source,
  lengthM: routes.lengthM,
  tileIds: routes.tileIds,
  polyline: routes.polyline,
  updatedAt: routes.updatedAt,
};

export function createRouteNotFoundError(routeId: string): ApiError {
  return new ApiError(404, 'not_found', `route ${routeId} does not exist`);
}

function serializeRouteSummary(
  {
    tileIds,
    updatedAt,
    ...route
  }: Pick<RouteRow, keyof typeof SUMMARY_COLUMNS>,
  claimedTiles: TileSet
): RouteSummary {
  return {
    ...route,
    unclaimedTiles: tileIds.filter(tileId => !claimedTiles.has(tileId)).length,
    tiles: tileIds.map(getTileCoordinates),
    updatedAt: updatedAt.toISOString(),
  };
}

/** The most recently added or changed route comes first. */
export async function listRoutes(
  queryable: Queryable,
  userId: string
): Promise<RouteSummary[]> {
  const rows = await queryable
    .select(SUMMARY_COLUMNS)
    .from(routes)
    .where(eq(routes.userId, userId))
    .orderBy(desc(routes.updatedAt), routes.id);
  const claimedTiles = await getClaimedTiles(queryable, userId);
  return rows.map(row => serializeRouteSummary(row, claimedTiles));
}

export async function getRoute(
  queryable: Queryable,
  userId: string,
  routeId: string
): Promise<Route> {
  const rows = await queryable
    .select({
      summary: SUMMARY_COLUMNS,
      coordinates: routes.coordinates,
      turns: routes.turns,
    })
    .from(routes)
    .where(and(eq(routes.userId, userId), eq(routes.id, routeId)));
  if (rows.length === 0) {
    throw createRouteNotFoundError(routeId);
  }
  const { summary, coordinates, turns } = rows[0];
  return {
    ...serializeRouteSummary(summary, await getClaimedTiles(queryable, userId)),
    geometry: { type: 'LineString', coordinates },
    turns,
  };
}
