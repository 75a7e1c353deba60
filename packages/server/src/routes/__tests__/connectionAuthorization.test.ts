// The OAuth flow of /connections, against the platform stand-ins.

import { PLATFORMS } from '@quadrello/shared';
import { describe, expect, it } from 'vitest';
import { runDueJobs } from '../../__tests__/support/jobs';
import {
  createPlatformRider,
  type PlatformRider,
} from '../../__tests__/support/platformRider';
import { setUpPlatformServer } from '../../__tests__/support/platforms';
import { TEST_PUBLIC_URL } from '../../__tests__/support/testServer';
import { connections } from '../../db/schema/connections';
import { STATE_LIFETIME_MS } from '../../services/connections/oauthStates';

const server = setUpPlatformServer();

function completeStrava(rider: PlatformRider, completion: object) {
  return rider.api.post('/connections/strava/complete').send(completion);
}

describe('GET /connections', () => {
  it('offers both configured platforms', async () => {
    const rider = await createPlatformRider(server, 'strava');

    const response = await rider.api.get('/connections').expect(200);

    expect(response.body).toEqual({
      availablePlatforms: ['strava', 'ridewithgps'],
      connections: [],
    });
  });

  it("omits another user's connection", async () => {
    const rider = await createPlatformRider(server, 'strava');
    const otherRider = await createPlatformRider(server, 'strava');

    await otherRider.connect();

    expect(await rider.findConnection()).toBeUndefined();
  });
});

describe.each(PLATFORMS)('connecting %s', platform => {
  const completePath = `/connections/${platform}/complete`;

  it('returns 401 without a session', async () => {
    await server.api.post(`/connections/${platform}`).expect(401);
  });

  it("sends the rider back to the server's callback", async () => {
    const rider = await createPlatformRider(server, platform);

    const { body } = await rider.api.post(`/connections/${platform}`);

    const query = new URL(body.authorizationUrl).searchParams;
    expect(query.get('redirect_uri')).toBe(
      `${TEST_PUBLIC_URL}/api/connections/${platform}/callback`
    );
  });

  it('returns the connection on completion', async () => {
    const rider = await createPlatformRider(server, platform);
    const completion = await rider.authorize();

    const response = await rider.api.post(completePath).send(completion);

    expect(response.body).toEqual({
      userId: rider.id,
      platform,
      state: 'connected',
      lastSyncAt: null,
      removableRideCount: 0,
      removedRideCount: 0,
    });
  });

  it('returns authorization_failed when the code is rejected', async () => {
    const rider = await createPlatformRider(server, platform);
    const completion = { ...(await rider.authorize()), code: 'unknown' };

    const response = await rider.api
      .post(completePath)
      .send(completion)
      .expect(422);

    expect(response.body.error.code).toBe('authorization_failed');
  });
});

describe('GET /connections/:platform/callback', () => {
  it('passes code, state and scope to the app, and nothing else', async () => {
    await server.api
      .get('/connections/strava/callback?code=c&state=s&scope=a,b&other=1')
      .expect(302)
      .expect(
        'Location',
        'quadrello://connections/strava?code=c&state=s&scope=a%2Cb'
      );
  });

  it('passes a denied consent to the app', async () => {
    await server.api
      .get('/connections/ridewithgps/callback?error=access_denied')
      .expect(302)
      .expect(
        'Location',
        'quadrello://connections/ridewithgps?error=access_denied'
      );
  });

  it('returns 404 for an unknown platform', async () => {
    await server.api.get('/connections/komoot/callback?code=c').expect(404);
  });
});

describe('state', () => {
  it('is rejected on its second use', async () => {
    const rider = await createPlatformRider(server, 'strava');
    const completion = await rider.authorize();
    await completeStrava(rider, completion).expect(200);

    const response = await completeStrava(rider, completion).expect(422);

    expect(response.body.error.code).toBe('invalid_oauth_state');
  });

  it('is rejected after its lifetime', async () => {
    const rider = await createPlatformRider(server, 'strava');
    const completion = await rider.authorize();
    server.clock.advance(STATE_LIFETIME_MS);

    const response = await completeStrava(rider, completion).expect(422);

    expect(response.body.error.code).toBe('invalid_oauth_state');
  });

  it("is rejected with another user's session", async () => {
    const rider = await createPlatformRider(server, 'strava');
    const otherRider = await createPlatformRider(server, 'strava');
    const completion = await rider.authorize();

    const response = await completeStrava(otherRider, completion).expect(422);

    expect(response.body.error.code).toBe('invalid_oauth_state');
  });

  it('is rejected for another platform', async () => {
    const rider = await createPlatformRider(server, 'ridewithgps');
    const completion = await rider.authorize();

    const response = await completeStrava(rider, completion).expect(422);

    expect(response.body.error.code).toBe('invalid_oauth_state');
  });
});

describe('a deselected scope', () => {
  it.each(['read_all', 'activity:read_all'])(
    'gives missing_scope and no connection for %s',
    async deselectedScope => {
      const rider = await createPlatformRider(server, 'strava');
      const completion = await rider.authorize({ deselectedScope });

      const response = await completeStrava(rider, completion).expect(422);

      expect(response.body.error.code).toBe('missing_scope');
      expect(await rider.findConnection()).toBeUndefined();
    }
  );

  it('is detected when the request claims every scope', async () => {
    const rider = await createPlatformRider(server, 'strava');
    const completion = {
      ...(await rider.authorize({ deselectedScope: 'read_all' })),
      scope: 'read,read_all,activity:read_all',
    };

    const response = await completeStrava(rider, completion).expect(422);

    expect(response.body.error.code).toBe('missing_scope');
  });

  it('has the partial grant revoked', async () => {
    const rider = await createPlatformRider(server, 'strava');
    const completion = await rider.authorize({ deselectedScope: 'read_all' });

    await completeStrava(rider, completion).expect(422);
    await runDueJobs(server.context);

    expect(rider.account.grant).toBeNull();
  });
});

describe('a token response without scope', () => {
  it.each([
    [200, 'every scope', ''],
    [422, 'fewer scopes', 'read_all'],
  ])(
    'gives %i when the callback lists %s',
    async (status, _, deselectedScope) => {
      const rider = await createPlatformRider(server, 'strava');
      rider.account.hasScopeInTokenResponse = false;
      const completion = await rider.authorize({ deselectedScope });

      await completeStrava(rider, completion).expect(status);
    }
  );
});

describe.each(['accessToken', 'refreshToken'] as const)('%s', tokenName => {
  it('is not stored in plain text', async () => {
    const rider = await createPlatformRider(server, 'strava');
    await rider.connect();

    const rows = await server.context.database.select().from(connections);

    const token = rider.account.grant?.[tokenName];
    expect(token).toBeDefined();
    expect(JSON.stringify(rows)).not.toContain(token);
  });
});
