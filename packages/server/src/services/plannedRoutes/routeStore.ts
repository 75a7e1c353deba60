// Adds, updates and deletes a user's routes.

import { and, eq, notInArray } from 'drizzle-orm';
import type { Platform } from '@quadrello/shared';
import type { Queryable, Transaction } from '../../db/client';
import { routes } from '../../db/schema/routes';
import type { PreparedRoute } from './prepareRoute';
import { createRouteNotFoundError } from './routeQueries';

export interface PlatformRouteKey {
  userId: string;
  source: Platform;
  externalId: string;
}

/** The caller must hold the user's lock (lockUser). */
export async function upsertPlatformRoute(
  transaction: Transaction,
  key: PlatformRouteKey,
  route: PreparedRoute,
  now: Date
): Promise<{ isNew: boolean }> {
  const hasKey = and(
    eq(routes.userId, key.userId),
    eq(routes.source, key.source),
    eq(routes.externalId, key.externalId)
  );
  const storedRoutes = await transaction
    .select({ geometryHash: routes.geometryHash })
    .from(routes)
    .where(hasKey);
  if (storedRoutes.length === 0) {
    await transaction
      .insert(routes)
      .values({ ...key, ...route, updatedAt: now });
    return { isNew: true };
  }
  // Devices download the geometry again when `updatedAt` changes.
  const changes =
    storedRoutes[0].geometryHash === route.geometryHash
      ? { name: route.name }
      : { ...route, updatedAt: now };
  await transaction.update(routes).set(changes).where(hasKey);
  return { isNew: false };
}

export async function removePlatformRoutes(
  queryable: Queryable,
  userId: string,
  source: Platform,
  keptExternalIds: string[] = []
): Promise<void> {
  await queryable
    .delete(routes)
    .where(
      and(
        eq(routes.userId, userId),
        eq(routes.source, source),
        notInArray(routes.externalId, keptExternalIds)
      )
    );
}

export async function deleteRoute(
  queryable: Queryable,
  userId: string,
  routeId: string
): Promise<void> {
  const { rowCount } = await queryable
    .delete(routes)
    .where(and(eq(routes.userId, userId), eq(routes.id, routeId)));
  if (rowCount === 0) {
    throw createRouteNotFoundError(routeId);
  }
}
