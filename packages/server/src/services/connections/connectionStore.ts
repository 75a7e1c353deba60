// Reads, locks and updates connection rows.

import type { Platform } from '@quadrello/shared';
import { and, eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/client';
import { connections, type ConnectionRow } from '../../db/schema/connections';
import { lockUser } from '../account/users';

export interface ConnectionKey {
  userId: string;
  platform: Platform;
}

export async function findConnection(
  queryable: Queryable,
  connectionId: string
): Promise<ConnectionRow | undefined> {
  const rows = await queryable
    .select()
    .from(connections)
    .where(eq(connections.id, connectionId));
  return rows.at(0);
}

/** Several users can connect the same account of a platform. */
export async function findConnectionsByAccount(
  queryable: Queryable,
  platform: Platform,
  accountId: string
): Promise<ConnectionRow[]> {
  return queryable
    .select()
    .from(connections)
    .where(
      and(
        eq(connections.platform, platform),
        eq(connections.accountId, accountId)
      )
    );
}

/** Takes the lock of lockUser, then waits for a token refresh in progress. */
export async function lockConnection(
  transaction: Transaction,
  { userId, platform }: ConnectionKey
): Promise<ConnectionRow | undefined> {
  await lockUser(transaction, userId);
  const rows = await transaction
    .select()
    .from(connections)
    .where(
      and(eq(connections.userId, userId), eq(connections.platform, platform))
    )
    .for('no key update');
  return rows.at(0);
}

export async function updateConnection(
  queryable: Queryable,
  connectionId: string,
  changes: Partial<ConnectionRow>
): Promise<void> {
  await queryable
    .update(connections)
    .set(changes)
    .where(eq(connections.id, connectionId));
}
