// Deletes the sign-in links, tickets, sessions and rate-limit counters that have
// expired. A link holds an e-mail address even when no account follows from it.

import { lt } from 'drizzle-orm';
import type { AppContext } from '../../context';
import {
  exportTickets,
  rateLimits,
  sessions,
  signInLinks,
} from '../../db/schema/auth';
import { addMilliseconds } from '../durations';
import { SESSION_IDLE_LIFETIME_MS } from './sessions';

export async function deleteExpiredCredentials({
  database,
  clock,
}: AppContext): Promise<void> {
  const now = clock.now();
  const minLastUsedAt = addMilliseconds(now, -SESSION_IDLE_LIFETIME_MS);
  await database.delete(signInLinks).where(lt(signInLinks.expiresAt, now));
  await database.delete(exportTickets).where(lt(exportTickets.expiresAt, now));
  await database.delete(sessions).where(lt(sessions.lastUsedAt, minLastUsedAt));
  await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}
