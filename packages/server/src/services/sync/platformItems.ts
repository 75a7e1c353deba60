// The activities and routes that a platform has listed. The pending ones are a
// sync's work queue; the others prevent a second download.

import { and, desc, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/client';
import { isAnyOf } from '../../db/operators';
import {
  platformItems,
  type ConnectionRow,
  type PlatformItemRow,
} from '../../db/schema/connections';
import type { ListedItem } from '../platforms/provider';

/** Names the activities, or the routes, of one connection. */
export type ItemListKey = Pick<PlatformItemRow, 'connectionId' | 'kind'>;

export interface Listing extends Pick<
  PlatformItemRow,
  'kind' | 'listedByJobId'
> {
  items: ListedItem[];
}

function isInList({ connectionId, kind }: ItemListKey): SQL | undefined {
  return and(
    eq(platformItems.connectionId, connectionId),
    eq(platformItems.kind, kind)
  );
}

/**
 * Makes new and changed items pending. Returns how many of `items` are pending,
 * including those that an earlier sync left unfinished.
 */
export async function recordListedItems(
  transaction: Transaction,
  { id: connectionId, userId }: ConnectionRow,
  { items, kind, listedByJobId }: Listing
): Promise<number> {
  if (items.length === 0) {
    return 0;
  }
  // PostgreSQL rejects an upsert that names one row twice.
  const itemsById = new Map(items.map(item => [item.externalId, item]));
  const rows = await transaction
    .insert(platformItems)
    .values(
      [...itemsById.values()].map(item => ({
        ...item,
        userId,
        connectionId,
        kind,
        listedByJobId,
      }))
    )
    .onConflictDoUpdate({
      target: [
        platformItems.connectionId,
        platformItems.kind,
        platformItems.externalId,
      ],
      set: {
        listedByJobId,
        name: sql`excluded.name`,
        startedAt: sql`excluded.started_at`,
        version: sql`excluded.version`,
        skipReason: sql`excluded.skip_reason`,
        isPending: sql`${platformItems.isPending}
          or ${platformItems.version} is distinct from excluded.version
          or ${platformItems.skipReason} is distinct from excluded.skip_reason`,
      },
    })
    .returning({ isPending: platformItems.isPending });
  return rows.filter(row => row.isPending).length;
}

/** Returns the newest first, and last those that the platform failed to send. */
export async function findPendingItems(
  queryable: Queryable,
  key: ItemListKey,
  limit: number
): Promise<PlatformItemRow[]> {
  return queryable
    .select()
    .from(platformItems)
    .where(and(isInList(key), platformItems.isPending))
    .orderBy(
      platformItems.failureCount,
      desc(platformItems.startedAt),
      platformItems.externalId
    )
    .limit(limit);
}

export async function countPendingItems(
  queryable: Queryable,
  key: ItemListKey
): Promise<number> {
  return queryable.$count(
    platformItems,
    and(isInList(key), platformItems.isPending)
  );
}

export async function markItemsProcessed(
  transaction: Transaction,
  key: ItemListKey,
  externalIds: string[]
): Promise<void> {
  await transaction
    .update(platformItems)
    .set({ isPending: false })
    .where(and(isInList(key), isAnyOf(platformItems.externalId, externalIds)));
}

export async function recordItemFailure(
  queryable: Queryable,
  item: PlatformItemRow
): Promise<void> {
  await queryable
    .update(platformItems)
    .set({ failureCount: item.failureCount + 1 })
    .where(and(isInList(item), eq(platformItems.externalId, item.externalId)));
}

export async function deleteItems(
  transaction: Transaction,
  key: ItemListKey,
  externalIds: string[]
): Promise<void> {
  await transaction
    .delete(platformItems)
    .where(and(isInList(key), isAnyOf(platformItems.externalId, externalIds)));
}

/** Deletes the items that `importJobId` did not list; returns the others' ids. */
export async function deleteUnlistedItems(
  transaction: Transaction,
  key: ItemListKey,
  importJobId: string
): Promise<string[]> {
  await transaction
    .delete(platformItems)
    .where(and(isInList(key), ne(platformItems.listedByJobId, importJobId)));
  const rows = await transaction
    .select({ externalId: platformItems.externalId })
    .from(platformItems)
    .where(isInList(key));
  return rows.map(row => row.externalId);
}
