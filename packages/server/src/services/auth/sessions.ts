// Sessions. One ends on sign-out, on account deletion or after a year unused.

import type { Session } from '@quadrello/shared';
import { and, eq, gt } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Queryable } from '../../db/client';
import { sessions } from '../../db/schema/auth';
import { users, type UserRow } from '../../db/schema/users';
import { serializeUser } from '../account/users';
import { addMilliseconds, MS_PER_DAY } from '../durations';
import { generateToken, hashText } from './tokens';

export const SESSION_IDLE_LIFETIME_MS = 365 * MS_PER_DAY;
// Keeps most requests free of writes.
const LAST_USE_RESOLUTION_MS = MS_PER_DAY;

export async function createSession(
  queryable: Queryable,
  user: UserRow,
  now: Date
): Promise<Session> {
  const sessionToken = generateToken();
  await queryable.insert(sessions).values({
    tokenHash: hashText(sessionToken),
    userId: user.id,
    lastUsedAt: now,
  });
  return { sessionToken, user: serializeUser(user) };
}

/** Returns the user of a valid session, and records the use. */
export async function resumeSession(
  { database, clock }: AppContext,
  sessionToken: string
): Promise<UserRow | undefined> {
  const now = clock.now();
  const hasToken = eq(sessions.tokenHash, hashText(sessionToken));
  const [session] = await database
    .select({ user: users, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        hasToken,
        gt(sessions.lastUsedAt, addMilliseconds(now, -SESSION_IDLE_LIFETIME_MS))
      )
    );
  if (!session) {
    return undefined;
  }
  if (addMilliseconds(session.lastUsedAt, LAST_USE_RESOLUTION_MS) <= now) {
    await database.update(sessions).set({ lastUsedAt: now }).where(hasToken);
  }
  return session.user;
}

export async function revokeSession(
  queryable: Queryable,
  sessionToken: string
): Promise<void> {
  await queryable
    .delete(sessions)
    .where(eq(sessions.tokenHash, hashText(sessionToken)));
}
