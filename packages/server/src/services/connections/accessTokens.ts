// Runs a platform request with a valid access token, refreshing it as needed.

import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { runTransaction } from '../../db/client';
import { connections, type ConnectionRow } from '../../db/schema/connections';
import { MS_PER_MINUTE } from '../durations';
import { isPlatformError, PlatformError } from '../platforms/platformError';
import type { PlatformAccess, PlatformTokens } from '../platforms/provider';
import { getProvider } from '../platforms/providers';
import { findConnection, updateConnection } from './connectionStore';
import { decryptTokens, encryptTokens } from './tokenEncryption';

const EXPIRY_MARGIN_MS = 5 * MS_PER_MINUTE;

type Credentials = PlatformAccess & PlatformTokens;

async function readCredentials(
  { config }: AppContext,
  connection: ConnectionRow | undefined
): Promise<Credentials> {
  if (!connection?.accountId || !connection.encryptedTokens) {
    throw new PlatformError('unauthorized', 'the connection has ended');
  }
  const tokens = await decryptTokens(config, connection.encryptedTokens);
  return { ...tokens, accountId: connection.accountId };
}

/**
 * A refresh invalidates the previous refresh token, so the row lock lets only
 * one process refresh. The others then find the new tokens in the row.
 */
function refreshCredentials(
  context: AppContext,
  connectionId: string,
  staleAccessToken: string
): Promise<Credentials> {
  return runTransaction(context.database, async transaction => {
    const [connection] = await transaction
      .select()
      .from(connections)
      .where(eq(connections.id, connectionId))
      .for('no key update');
    const credentials = await readCredentials(context, connection);
    if (credentials.accessToken !== staleAccessToken) {
      return credentials;
    }
    const { oauth } = getProvider(context, connection.platform);
    if (!oauth.refreshTokens || !credentials.renewal) {
      throw new PlatformError('unauthorized', 'the access token was rejected');
    }
    const tokens = await oauth.refreshTokens(credentials.renewal.refreshToken);
    await updateConnection(transaction, connectionId, {
      encryptedTokens: await encryptTokens(context.config, tokens),
    });
    return { ...credentials, ...tokens };
  });
}

function isExpiring({ renewal }: PlatformTokens, now: Date): boolean {
  return (
    renewal !== null && renewal.expiresAtMs - now.getTime() < EXPIRY_MARGIN_MS
  );
}

/** Refreshes at most once: before the request, or after its rejection. */
export async function runAuthorizedRequest<Result>(
  context: AppContext,
  connectionId: string,
  sendRequest: (access: PlatformAccess) => Promise<Result>
): Promise<Result> {
  const connection = await findConnection(context.database, connectionId);
  const credentials = await readCredentials(context, connection);
  if (!isExpiring(credentials, context.clock.now())) {
    try {
      return await sendRequest(credentials);
    } catch (error) {
      if (!isPlatformError(error, 'unauthorized')) {
        throw error;
      }
    }
  }
  return sendRequest(
    await refreshCredentials(context, connectionId, credentials.accessToken)
  );
}
