// Issues and consumes the `state` that binds an authorization to one user.

import { and, eq, gt, lte } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { oauthStates } from '../../db/schema/connections';
import { ApiError } from '../../errors';
import { generateToken, hashText } from '../auth/tokens';
import { addMilliseconds, MS_PER_MINUTE } from '../durations';
import type { ConnectionKey } from './connectionStore';

export const STATE_LIFETIME_MS = 15 * MS_PER_MINUTE;

export async function issueState(
  { database, clock }: AppContext,
  { userId, platform }: ConnectionKey
): Promise<string> {
  const now = clock.now();
  await database
    .delete(oauthStates)
    .where(
      and(eq(oauthStates.userId, userId), lte(oauthStates.expiresAt, now))
    );
  const state = generateToken();
  await database.insert(oauthStates).values({
    stateHash: hashText(state),
    userId,
    platform,
    expiresAt: addMilliseconds(now, STATE_LIFETIME_MS),
  });
  return state;
}

export async function consumeState(
  { database, clock }: AppContext,
  { userId, platform }: ConnectionKey,
  state: string
): Promise<void> {
  const { rowCount } = await database
    .delete(oauthStates)
    .where(
      and(
        eq(oauthStates.stateHash, hashText(state)),
        eq(oauthStates.userId, userId),
        eq(oauthStates.platform, platform),
        gt(oauthStates.expiresAt, clock.now())
      )
    );
  if (rowCount === 0) {
    throw new ApiError(
      422,
      'invalid_oauth_state',
      'state is used, expired, or was not issued for this user and platform'
    );
  }
}
