// Creates, reads, locks and updates accounts.

import type { AccountUpdate, Locale, User } from '@quadrello/shared';
import { eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/client';
import { users, type UserRow } from '../../db/schema/users';
import { AccountDeletedError } from '../../errors';
import { createScore } from '../tiles/scores';

export function serializeUser({
  googleSubject,
  createdAt,
  ...fields
}: UserRow): User {
  return { ...fields, createdAt: createdAt.toISOString() };
}

export async function findUser(
  queryable: Queryable,
  userId: string
): Promise<UserRow | undefined> {
  const rows = await queryable.select().from(users).where(eq(users.id, userId));
  return rows.at(0);
}

/**
 * Serializes changes to one user's data until the transaction ends. It must
 * precede other row locks, or account deletion can deadlock with the caller.
 */
export async function lockUser(
  transaction: Transaction,
  userId: string
): Promise<UserRow> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user) {
    throw new AccountDeletedError();
  }
  return user;
}

/** `locale` applies only to a new account. */
export async function findOrCreateUser(
  transaction: Transaction,
  email: string,
  locale: Locale
): Promise<UserRow> {
  const [createdUser] = await transaction
    .insert(users)
    .values({ email, locale })
    .onConflictDoNothing()
    .returning();
  if (createdUser) {
    await createScore(transaction, createdUser.id);
    return createdUser;
  }
  const [existingUser] = await transaction
    .select()
    .from(users)
    .where(eq(users.email, email));
  return existingUser;
}

export async function updateUser(
  queryable: Queryable,
  user: UserRow,
  update: AccountUpdate
): Promise<User> {
  if (Object.keys(update).length === 0) {
    return serializeUser(user);
  }
  const [updatedUser] = await queryable
    .update(users)
    .set(update)
    .where(eq(users.id, user.id))
    .returning();
  if (!updatedUser) {
    throw new AccountDeletedError();
  }
  return serializeUser(updatedUser);
}
