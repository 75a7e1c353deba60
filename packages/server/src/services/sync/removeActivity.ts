// Removes an activity that the rider deleted at the platform.

import { and, between, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { platformItems, type ConnectionRow } from '../../db/schema/connections';
import { addMilliseconds, MS_PER_HOUR } from '../durations';
import { removePlatformRecordings } from '../rides/platformRecordings';

// Wider than the duplicate rule, because a listed start precedes the first fix.
const DUPLICATE_WINDOW_MS = MS_PER_HOUR;

/**
 * Of two activities for one ride, only the first is stored. The other becomes
 * pending again, so that deleting a double upload does not lose the ride.
 */
export async function removeActivity(
  transaction: Transaction,
  { id: connectionId, userId, platform }: ConnectionRow,
  externalId: string
): Promise<void> {
  await removePlatformRecordings(transaction, userId, platform, [externalId]);

  const isConnectionActivity = and(
    eq(platformItems.connectionId, connectionId),
    eq(platformItems.kind, 'activity')
  );
  const deletedItems = await transaction
    .delete(platformItems)
    .where(and(isConnectionActivity, eq(platformItems.externalId, externalId)))
    .returning();
  const startedAt = deletedItems.at(0)?.startedAt;
  if (startedAt) {
    const hasSimilarStart = between(
      platformItems.startedAt,
      addMilliseconds(startedAt, -DUPLICATE_WINDOW_MS),
      addMilliseconds(startedAt, DUPLICATE_WINDOW_MS)
    );
    await transaction
      .update(platformItems)
      .set({ isPending: true })
      .where(and(isConnectionActivity, hasSimilarStart));
  }
}
