// Deletes an account with all of its rows and files.

import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { runTransaction } from '../../db/client';
import { signInLinks } from '../../db/schema/auth';
import { users } from '../../db/schema/users';
import { enqueueUserTokenRevocations } from '../connections/tokenRevocation';
import { deleteRateLimitCounters } from '../rateLimits';
import { removeUserUploads } from '../imports/uploads';
import { lockUser } from './users';

export async function deleteAccount(
  { database, config }: AppContext,
  userId: string
): Promise<void> {
  await runTransaction(database, async transaction => {
    const { email } = await lockUser(transaction, userId);
    // Links and counters exist before an account does, so no cascade reaches them.
    await transaction.delete(signInLinks).where(eq(signInLinks.email, email));
    await deleteRateLimitCounters(transaction, [email, userId]);
    await enqueueUserTokenRevocations(transaction, userId);
    await transaction.delete(users).where(eq(users.id, userId));
  });
  await removeUserUploads(config, userId);
}
