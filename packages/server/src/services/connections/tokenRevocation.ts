// Revokes tokens at their platform. A job does it, so that a platform's outage
// cannot block a disconnection or an account deletion.

import { PLATFORMS } from '@quadrello/shared';
import { z } from 'zod';
import type { AppContext } from '../../context';
import type { Queryable, Transaction } from '../../db/client';
import type { ConnectionRow } from '../../db/schema/connections';
import { enqueueJob } from '../jobQueue';
import { getProvider } from '../platforms/providers';
import { findConnectionsByAccount, lockConnection } from './connectionStore';
import { decryptTokens } from './tokenEncryption';

export const REVOKE_TOKENS_TASK = 'revokeTokens';
// With graphile-worker's backoff, ten attempts span about 3.5 hours.
const MAX_ATTEMPT_COUNT = 10;

export const storedGrantSchema = z.object({
  platform: z.enum(PLATFORMS),
  accountId: z.string(),
  encryptedTokens: z.string(),
});
export type StoredGrant = z.infer<typeof storedGrantSchema>;

export async function enqueueTokenRevocation(
  queryable: Queryable,
  {
    platform,
    accountId,
    encryptedTokens,
  }: Pick<ConnectionRow, keyof StoredGrant>
): Promise<void> {
  if (encryptedTokens !== null) {
    await enqueueJob(
      queryable,
      REVOKE_TOKENS_TASK,
      { platform, accountId, encryptedTokens },
      { maxAttempts: MAX_ATTEMPT_COUNT }
    );
  }
}

export async function enqueueUserTokenRevocations(
  transaction: Transaction,
  userId: string
): Promise<void> {
  for (const platform of PLATFORMS) {
    const connection = await lockConnection(transaction, { userId, platform });
    if (connection) {
      await enqueueTokenRevocation(transaction, connection);
    }
  }
}

export async function revokeTokens(
  context: AppContext,
  { platform, accountId, encryptedTokens }: StoredGrant
): Promise<void> {
  // A revocation can end every grant of the platform account, including that of
  // a user who has reconnected since or who shares the account.
  const remainingConnections = await findConnectionsByAccount(
    context.database,
    platform,
    accountId
  );
  if (remainingConnections.length === 0) {
    const tokens = await decryptTokens(context.config, encryptedTokens);
    await getProvider(context, platform).oauth.revokeTokens(tokens);
  }
}
