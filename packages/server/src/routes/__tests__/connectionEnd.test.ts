// Disconnection, expiry, revocation at Ride with GPS, and account deletion.

import { PLATFORMS } from '@quadrello/shared';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { runDueJobs } from '../../__tests__/support/jobs';
import {
  createPlatformRider,
  createSyncedRider,
} from '../../__tests__/support/platformRider';
import {
  buildActivity,
  setUpPlatformServer,
  storeArchivedActivity,
} from '../../__tests__/support/platforms';
import { uploadRide } from '../../__tests__/support/tracks';
import { REVOKE_TOKENS_TASK } from '../../services/connections/tokenRevocation';

const server = setUpPlatformServer();

describe.each(PLATFORMS)('ending a connection to %s', platform => {
  it('removes the connection on DELETE', async () => {
    const rider = await createSyncedRider(server, platform);

    await rider.disconnect();

    expect(await rider.findConnection()).toBeUndefined();
  });

  it('revokes the token on DELETE', async () => {
    const rider = await createSyncedRider(server, platform);

    await rider.disconnect();

    expect(rider.account.grant).toBeNull();
  });

  it('revokes the token on account deletion', async () => {
    const rider = await createSyncedRider(server, platform);

    await rider.api.delete('/account').expect(204);
    await runDueJobs(server.context);

    expect(rider.account.grant).toBeNull();
  });
});

describe('token revocation', () => {
  it('is retried after a 503', async () => {
    const rider = await createSyncedRider(server, 'strava');
    rider.account.tokenFailureCount = 2;

    await rider.disconnect();

    expect(rider.account.grant).toBeNull();
  });

  it('leaves no tokens in the queue after its last attempt', async () => {
    const rider = await createSyncedRider(server, 'strava');
    rider.account.tokenFailureCount = Infinity;

    await rider.disconnect();

    const { rows } = await server.context.database.execute(sql`
      select id from graphile_worker.jobs
      where task_identifier = ${REVOKE_TOKENS_TASK}
    `);
    expect(rows).toEqual([]);
  });

  it('is skipped while another user has the same account connected', async () => {
    const rider = await createSyncedRider(server, 'strava');
    const otherRider = await createPlatformRider(server, 'strava');
    await otherRider.connect(rider.account.name);

    await otherRider.disconnect();

    expect(rider.account.grant).not.toBeNull();
  });

  it('follows when the rider connects another account', async () => {
    const rider = await createSyncedRider(server, 'strava');

    await rider.connect('second account');

    expect(rider.account.grant).toBeNull();
  });
});

describe('disconnecting Strava', () => {
  it('is announced with the number of rides that only Strava provides', async () => {
    const rider = await createSyncedRider(server, 'strava');

    await uploadRide(rider, { segments: [buildActivity(0).points] });

    expect(await rider.findConnection()).toMatchObject({
      removableRideCount: 1,
    });
  });

  it('deletes its rides, tiles, routes and import jobs', async () => {
    const rider = await createSyncedRider(server, 'strava');

    await rider.disconnect();

    expect(await rider.listRideTitles()).toEqual([]);
    expect((await rider.api.get('/tiles')).body.tiles).toEqual([]);
    expect(await rider.listRoutes()).toEqual([]);
    expect(await rider.listJobs()).toEqual([]);
  });

  it('keeps a ride that the phone also recorded', async () => {
    const rider = await createSyncedRider(server, 'strava');
    await uploadRide(rider, {
      title: 'From the phone',
      segments: [buildActivity(0).points],
    });

    await rider.disconnect();

    expect(await rider.listRideTitles()).toEqual(['From the phone']);
  });

  it('keeps a ride that was also imported from the archive', async () => {
    const rider = await createSyncedRider(server, 'strava');
    const [activity] = rider.account.activities.values();
    await storeArchivedActivity(server, rider.id, activity);

    await rider.disconnect();

    expect(await rider.listRideTitles()).toEqual([activity.name]);
  });

  it('lets a new connection import the rides again', async () => {
    const rider = await createSyncedRider(server, 'strava');
    await rider.disconnect();

    expect(await rider.connect()).toMatchObject({ ridesAdded: 2 });
  });
});

describe('an expired Strava connection', () => {
  async function createExpiredRider() {
    const rider = await createSyncedRider(server, 'strava');
    await rider.sendControlAction('expire');
    await rider.sync();
    return rider;
  }

  it('fails the sync that detects it with reconnect_required', async () => {
    const rider = await createExpiredRider();

    const [job] = await rider.listJobs();

    expect(job).toMatchObject({ state: 'failed', error: 'reconnect_required' });
    expect(await rider.findConnection()).toMatchObject({ state: 'expired' });
  });

  it('keeps its rides and routes', async () => {
    const rider = await createExpiredRider();

    expect(await rider.listRideTitles()).toHaveLength(2);
    expect(await rider.listRoutes()).toHaveLength(1);
  });

  it('returns 409 for a further sync', async () => {
    const rider = await createExpiredRider();

    const response = await rider.api
      .post('/connections/strava/sync')
      .expect(409);

    expect(response.body.error.code).toBe('reconnect_required');
  });

  it('processes only new activities after reconnecting', async () => {
    const rider = await createExpiredRider();
    rider.account.addActivity(buildActivity(2));

    const job = await rider.connect();

    expect(job).toMatchObject({ state: 'done', totalCount: 1, ridesAdded: 1 });
  });
});

describe('Ride with GPS', () => {
  it('announces no removable rides', async () => {
    const rider = await createSyncedRider(server, 'ridewithgps');

    expect(await rider.findConnection()).toMatchObject({
      removableRideCount: 0,
    });
  });

  it('keeps rides and routes on disconnection', async () => {
    const rider = await createSyncedRider(server, 'ridewithgps');

    await rider.disconnect();

    expect(await rider.listRideTitles()).toHaveLength(2);
    expect(await rider.listRoutes()).toHaveLength(1);
  });

  it('ends a delayed sync on disconnection', async () => {
    const rider = await createPlatformRider(server, 'ridewithgps');
    await rider.sendControlAction('rateLimit');
    const job = await rider.connect();

    await rider.disconnect();

    expect(await rider.waitForJob(job.id)).toMatchObject({
      state: 'failed',
      resumesAt: null,
    });
  });

  it('becomes revoked, with no ride removed, when its token is rejected', async () => {
    const rider = await createSyncedRider(server, 'ridewithgps');
    await rider.sendControlAction('revoke');

    await rider.sync();

    expect(await rider.findConnection()).toMatchObject({
      state: 'revoked',
      removedRideCount: 0,
    });
  });
});
