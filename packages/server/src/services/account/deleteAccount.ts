// Deletes an account with all of its rows and files.

import { rm } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { runTransaction } from '../../db/client';
import { signInLinks } from '../../db/schema/auth';
import { users } from '../../db/schema/users';
import { enqueueUserTokenRevocations } from '../connections/tokenRevocation';
import { deleteRateLimitCounters } from '../rateLimits';
import { getUserUploadDirectory } from '../uploadDirectory';
import { lockUser } from './users';

const MAX_REMOVAL_RETRY_COUNT = 3;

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
  await rm(getUserUploadDirectory(config, userId), {
    recursive: true,
    force: true,
    // A running import can add a file while the directory is being removed.
    maxRetries: MAX_REMOVAL_RETRY_COUNT,
  });
}
