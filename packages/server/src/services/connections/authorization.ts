// The OAuth flow: from the authorization URL to a connection with its first sync.

import type {
  Authorization,
  Connection,
  ConnectionCompletion,
  Platform,
} from '@quadrello/shared';
import type { Config } from '../../config/config';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/client';
import { connections, type ConnectionRow } from '../../db/schema/connections';
import { ApiError } from '../../errors';
import { isPlatformError } from '../platforms/platformError';
import type { PlatformGrant, PlatformOAuth } from '../platforms/provider';
import { getProvider } from '../platforms/providers';
import { startSync } from '../sync/syncLifecycle';
import { serializeConnection } from './connectionQueries';
import { lockConnection, type ConnectionKey } from './connectionStore';
import { deleteConnection } from './endConnection';
import { consumeState, issueState } from './oauthStates';
import { encryptTokens } from './tokenEncryption';
import { enqueueTokenRevocation, type StoredGrant } from './tokenRevocation';

function getRedirectUri({ publicUrl }: Config, platform: Platform): string {
  return `${publicUrl}/api/connections/${platform}/callback`;
}

export async function startAuthorization(
  context: AppContext,
  key: ConnectionKey
): Promise<Authorization> {
  const { oauth } = getProvider(context, key.platform);
  const redirectUri = getRedirectUri(context.config, key.platform);
  const state = await issueState(context, key);
  return { authorizationUrl: oauth.buildAuthorizationUrl(redirectUri, state) };
}

async function exchangeCode(
  oauth: PlatformOAuth,
  redirectUri: string,
  code: string
): Promise<PlatformGrant> {
  try {
    return await oauth.exchangeCode(redirectUri, code);
  } catch (cause) {
    if (isPlatformError(cause, 'unauthorized')) {
      throw new ApiError(422, 'authorization_failed', 'code was rejected');
    }
    throw new ApiError(503, 'unavailable', 'the code exchange failed', {
      cause,
    });
  }
}

/** A callback separates scopes with commas, a token response with spaces. */
function findMissingScopes(oauth: PlatformOAuth, scope = ''): string[] {
  const grantedScopes = scope.split(/[ ,]/);
  return oauth.requiredScopes.filter(name => !grantedScopes.includes(name));
}

/** Reconnecting the same account keeps the row, and so what it has listed. */
async function saveConnection(
  transaction: Transaction,
  userId: string,
  grant: StoredGrant,
  now: Date
): Promise<ConnectionRow> {
  const previous = await lockConnection(transaction, {
    userId,
    platform: grant.platform,
  });
  if (previous && previous.accountId !== grant.accountId) {
    await deleteConnection(transaction, previous, now);
  }
  const values = { ...grant, userId, state: 'connected' } as const;
  const [connection] = await transaction
    .insert(connections)
    .values(values)
    .onConflictDoUpdate({
      target: [connections.userId, connections.platform],
      set: values,
    })
    .returning();
  return connection;
}

export async function completeAuthorization(
  context: AppContext,
  key: ConnectionKey,
  { code, state, scope: callbackScope }: ConnectionCompletion
): Promise<Connection> {
  const { config, database, clock } = context;
  const { userId, platform } = key;
  const { oauth } = getProvider(context, platform);
  await consumeState(context, key, state);

  const { accountId, tokens, scope } = await exchangeCode(
    oauth,
    getRedirectUri(config, platform),
    code
  );
  const encryptedTokens = await encryptTokens(config, tokens);
  const grant = { platform, accountId, encryptedTokens };
  const missingScopes = findMissingScopes(oauth, scope ?? callbackScope);
  if (missingScopes.length > 0) {
    await enqueueTokenRevocation(database, grant);
    throw new ApiError(
      422,
      'missing_scope',
      `scope lacks ${missingScopes.join(', ')}`
    );
  }

  return runTransaction(database, async transaction => {
    const connection = await saveConnection(
      transaction,
      userId,
      grant,
      clock.now()
    );
    await startSync(transaction, connection, 'manual', clock.now());
    return serializeConnection(transaction, connection);
  });
}
