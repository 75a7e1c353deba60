// Reads a user's connections in the form that the API returns.

import type { Connection, ConnectionList } from '@quadrello/shared';
import { desc, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Queryable } from '../../db/client';
import { connections, type ConnectionRow } from '../../db/schema/connections';
import { listAvailablePlatforms } from '../platforms/providers';
import { countRemovableRides } from '../rides/platformRecordings';
import { isDataRemovalRequired } from './endConnection';

export async function serializeConnection(
  queryable: Queryable,
  { userId, platform, state, lastSyncAt, removedRideCount }: ConnectionRow
): Promise<Connection> {
  return {
    userId,
    platform,
    state,
    lastSyncAt: lastSyncAt?.toISOString() ?? null,
    removableRideCount: isDataRemovalRequired(platform)
      ? await countRemovableRides(queryable, userId, platform)
      : 0,
    removedRideCount,
  };
}

export async function listConnections(
  { config, database }: AppContext,
  userId: string
): Promise<ConnectionList> {
  const rows = await database
    .select()
    .from(connections)
    .where(eq(connections.userId, userId))
    .orderBy(desc(connections.platform));
  return {
    availablePlatforms: listAvailablePlatforms(config),
    connections: await Promise.all(
      rows.map(row => serializeConnection(database, row))
    ),
  };
}
