// The three ways a connection ends: expiry, revocation and disconnection.

import type { Platform } from '@quadrello/shared';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/client';
import {
  connections,
  platformItems,
  type ConnectionRow,
} from '../../db/schema/connections';
import { importJobs } from '../../db/schema/imports';
import { removePlatformRecordings } from '../rides/platformRecordings';
import { removePlatformRoutes } from '../plannedRoutes/routeStore';
import { endSync } from '../sync/syncLifecycle';
import {
  lockConnection,
  updateConnection,
  type ConnectionKey,
} from './connectionStore';
import { enqueueTokenRevocation } from './tokenRevocation';

/** Strava's terms require deleting its data when the connection ends. */
export function isDataRemovalRequired(platform: Platform): boolean {
  return platform === 'strava';
}

/** Returns the number of deleted rides. */
async function removeDataIfRequired(
  transaction: Transaction,
  { userId, platform }: ConnectionKey
): Promise<number> {
  if (!isDataRemovalRequired(platform)) {
    return 0;
  }
  // Import jobs hold the titles of skipped activities.
  await transaction
    .delete(importJobs)
    .where(
      and(eq(importJobs.userId, userId), eq(importJobs.platform, platform))
    );
  await removePlatformRoutes(transaction, userId, platform);
  return removePlatformRecordings(transaction, userId, platform);
}

/** Requires lockConnection. Deletes nothing. */
export async function markExpired(
  transaction: Transaction,
  connection: ConnectionRow,
  now: Date
): Promise<void> {
  await endSync(transaction, connection.id, 'reconnect_required', now);
  await updateConnection(transaction, connection.id, { state: 'expired' });
}

/** Requires lockConnection. The row stays as the rider's notice. */
export async function markRevoked(
  transaction: Transaction,
  connection: ConnectionRow,
  now: Date
): Promise<void> {
  await endSync(transaction, connection.id, 'reconnect_required', now);
  await transaction
    .delete(platformItems)
    .where(eq(platformItems.connectionId, connection.id));
  await updateConnection(transaction, connection.id, {
    state: 'revoked',
    accountId: null,
    encryptedTokens: null,
    removedRideCount: await removeDataIfRequired(transaction, connection),
  });
}

/** Requires lockConnection. Keeps rides and routes. */
export async function deleteConnection(
  transaction: Transaction,
  connection: ConnectionRow,
  now: Date
): Promise<void> {
  await endSync(transaction, connection.id, 'reconnect_required', now);
  await enqueueTokenRevocation(transaction, connection);
  await transaction
    .delete(connections)
    .where(eq(connections.id, connection.id));
}

export async function disconnectPlatform(
  { database, clock }: AppContext,
  key: ConnectionKey
): Promise<void> {
  await runTransaction(database, async transaction => {
    const connection = await lockConnection(transaction, key);
    if (connection) {
      await deleteConnection(transaction, connection, clock.now());
      await removeDataIfRequired(transaction, connection);
    }
  });
}
