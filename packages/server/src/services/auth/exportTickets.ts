// Single-use tickets that authorize one ride export. A browser download cannot
// send an Authorization header, and a session token must not appear in a URL.

import { and, eq, gt } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { exportTickets } from '../../db/schema/auth';
import { ApiError } from '../../errors';
import { addMilliseconds, MS_PER_MINUTE } from '../durations';
import { generateToken, hashText } from './tokens';

const TICKET_LIFETIME_MS = MS_PER_MINUTE;

export async function createExportTicket(
  { database, clock }: AppContext,
  userId: string
): Promise<string> {
  const ticket = generateToken();
  await database.insert(exportTickets).values({
    tokenHash: hashText(ticket),
    userId,
    expiresAt: addMilliseconds(clock.now(), TICKET_LIFETIME_MS),
  });
  return ticket;
}

/** Returns the id of the user who created the ticket. */
export async function redeemExportTicket(
  { database, clock }: AppContext,
  ticket: string
): Promise<string> {
  const [row] = await database
    .delete(exportTickets)
    .where(
      and(
        eq(exportTickets.tokenHash, hashText(ticket)),
        gt(exportTickets.expiresAt, clock.now())
      )
    )
    .returning();
  if (!row) {
    throw new ApiError(
      401,
      'unauthorized',
      'ticket is unknown, used or expired'
    );
  }
  return row.userId;
}
