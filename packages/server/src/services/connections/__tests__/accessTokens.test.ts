// Token refresh against the Strava stand-in, which rotates both tokens.

import { assert, expect, it } from 'vitest';
import {
  createSyncedRider,
  type PlatformRider,
} from '../../../__tests__/support/platformRider';
import { setUpPlatformServer } from '../../../__tests__/support/platforms';
import { MS_PER_HOUR } from '../../durations';
import { runAuthorizedRequest } from '../accessTokens';
import { findConnectionsByAccount, updateConnection } from '../connectionStore';

const server = setUpPlatformServer();

const TOKEN_LIFETIME_MS = 6 * MS_PER_HOUR;

async function getConnectionId({ account }: PlatformRider) {
  const [connection] = await findConnectionsByAccount(
    server.context.database,
    'strava',
    account.id
  );
  return connection.id;
}

it('stores the rotated refresh token for the next refresh', async () => {
  const rider = await createSyncedRider(server, 'strava');
  server.clock.advance(TOKEN_LIFETIME_MS);
  await rider.sync();

  server.clock.advance(TOKEN_LIFETIME_MS);

  expect(await rider.sync()).toMatchObject({ state: 'done' });
});

it('refreshes an access token that is rejected before its expiry', async () => {
  const rider = await createSyncedRider(server, 'strava');
  assert(rider.account.grant);
  rider.account.grant.expiresAtMs = 0;

  expect(await rider.sync()).toMatchObject({ state: 'done' });
});

it('refreshes once for concurrent requests on separate database connections', async () => {
  const rider = await createSyncedRider(server, 'strava');
  const connectionId = await getConnectionId(rider);
  const expiredGrant = rider.account.grant;
  server.clock.advance(TOKEN_LIFETIME_MS);

  const accessTokens = await Promise.all(
    Array.from({ length: 5 }, () =>
      runAuthorizedRequest(
        server.context,
        connectionId,
        async access => access.accessToken
      )
    )
  );

  expect(rider.account.grant).not.toBe(expiredGrant);
  expect(accessTokens).toEqual(Array(5).fill(rider.account.grant?.accessToken));
});

it('keeps the connection when the refresh fails with 503', async () => {
  const rider = await createSyncedRider(server, 'strava');
  server.clock.advance(TOKEN_LIFETIME_MS);
  rider.account.tokenFailureCount = 1;

  await rider.sync();

  expect(rider.account.tokenFailureCount).toBe(0);
  expect(await rider.findConnection()).toMatchObject({ state: 'connected' });
});

it('expires a connection whose tokens cannot be decrypted', async () => {
  const rider = await createSyncedRider(server, 'strava');
  const connectionId = await getConnectionId(rider);
  await updateConnection(server.context.database, connectionId, {
    encryptedTokens: 'invalid',
  });

  await rider.sync();

  expect(await rider.findConnection()).toMatchObject({ state: 'expired' });
});
