// Strava's webhook: each event takes effect only when the API confirms it.

import { beforeAll, describe, expect, it } from 'vitest';
import type { ActivityEventType } from '../../../../../dev/platforms/strava/webhook';
import { runDueJobs } from '../../__tests__/support/jobs';
import {
  createSyncedRider,
  type PlatformRider,
} from '../../__tests__/support/platformRider';
import {
  buildActivity,
  setUpPlatformServer,
} from '../../__tests__/support/platforms';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../services/durations';

const server = setUpPlatformServer();
beforeAll(() => server.standIns.subscribeWebhook(server.url));

function getWebhookToken() {
  return server.standIns.environment.STRAVA_WEBHOOK_TOKEN;
}

function postEvent(body?: object) {
  return server.api.post(`/webhooks/strava/${getWebhookToken()}`).send(body);
}

async function sendActivityEvent(
  { account }: PlatformRider,
  type: ActivityEventType,
  activityId: string
) {
  const { webhook } = server.standIns.strava;
  await webhook.sendActivityEvent(account, type, activityId);
  await runDueJobs(server.context);
}

async function sendDeauthorizationEvent({ account }: PlatformRider) {
  await server.standIns.strava.webhook.sendDeauthorizationEvent(account);
  await runDueJobs(server.context);
}

describe('/webhooks/strava/:token', () => {
  it('echoes hub.challenge', async () => {
    await server.api
      .get(`/webhooks/strava/${getWebhookToken()}?hub.challenge=abc`)
      .expect(200, { 'hub.challenge': 'abc' });
  });

  it.each(['get', 'post'] as const)(
    'returns 404 for a %s request with a wrong token',
    async method => {
      await server.api[method]('/webhooks/strava/wrong').expect(404);
    }
  );

  it.each([undefined, { object_type: 'activity' }])(
    'returns 400 for the body %j',
    async body => {
      await postEvent(body).expect(400);
    }
  );

  it('returns 200 for an athlete who is not connected', async () => {
    await postEvent({
      object_type: 'activity',
      aspect_type: 'create',
      object_id: 1,
      owner_id: 2,
    }).expect(200);
  });

  it('keeps the token out of the log', async () => {
    await postEvent().expect(400);

    expect(server.logLines.join()).not.toContain(getWebhookToken());
  });
});

describe('a create event', () => {
  it('imports the activity in a listed job', async () => {
    const rider = await createSyncedRider(server, 'strava');
    const { id } = rider.account.addActivity(buildActivity(2));

    await sendActivityEvent(rider, 'create', id);

    const [job] = await rider.listJobs();
    expect(job).toMatchObject({ state: 'done', totalCount: 1, ridesAdded: 1 });
  });

  it('skips a virtual activity', async () => {
    const rider = await createSyncedRider(server, 'strava');
    const { id } = rider.account.addActivity(
      buildActivity(2, { kind: 'virtual' })
    );

    await sendActivityEvent(rider, 'create', id);

    expect(await rider.listRideTitles()).not.toContain('Ride 2');
  });

  it("ignores another athlete's activity", async () => {
    const rider = await createSyncedRider(server, 'strava');
    const { id } = rider.account.addActivity(buildActivity(2));
    const body = JSON.stringify({
      id,
      athlete: { id: 1 },
      start_date: '2026-01-01T08:00:00Z',
    });
    rider.account.fixedResponses.set(id, { status: 200, body });

    await sendActivityEvent(rider, 'create', id);

    expect(rider.countDownloads(`${id}/streams`)).toBe(0);
  });

  it('takes effect after a rate limit resets', async () => {
    const rider = await createSyncedRider(server, 'strava');
    const { id } = rider.account.addActivity(buildActivity(2));
    await rider.sendControlAction('rateLimit');
    await sendActivityEvent(rider, 'create', id);
    await rider.sendControlAction('restore');

    server.clock.advance(15 * MS_PER_MINUTE);
    await runDueJobs(server.context);

    expect(await rider.listRideTitles()).toContain('Ride 2');
  });
});

describe('a delete event', () => {
  it('removes the ride when the activity is gone', async () => {
    const rider = await createSyncedRider(server, 'strava');
    const [activityId] = rider.account.activities.keys();
    rider.account.activities.delete(activityId);

    await sendActivityEvent(rider, 'delete', activityId);

    expect(await rider.listRideTitles()).toEqual(['Ride 1']);
  });

  it('keeps a ride that Strava still has as a second activity', async () => {
    const rider = await createSyncedRider(server, 'strava');
    const [activityId] = rider.account.activities.keys();
    rider.account.addActivity(buildActivity(0, { name: 'Second upload' }));
    await rider.sync();
    rider.account.activities.delete(activityId);

    await sendActivityEvent(rider, 'delete', activityId);

    expect(await rider.listRideTitles()).toEqual(['Second upload', 'Ride 1']);
  });

  it('removes nothing while the activity exists', async () => {
    const rider = await createSyncedRider(server, 'strava');
    const [activityId] = rider.account.activities.keys();

    await sendActivityEvent(rider, 'delete', activityId);

    expect(await rider.listRideTitles()).toHaveLength(2);
  });

  it('removes nothing when the tokens have expired', async () => {
    const rider = await createSyncedRider(server, 'strava');
    const [activityId] = rider.account.activities.keys();
    await rider.sendControlAction('expire');

    await sendActivityEvent(rider, 'delete', activityId);

    expect(await rider.findConnection()).toMatchObject({
      state: 'expired',
      removableRideCount: 2,
    });
  });
});

describe('a deauthorization event', () => {
  it('removes the rides and routes', async () => {
    const rider = await createSyncedRider(server, 'strava');

    await rider.sendControlAction('revoke');

    expect(await rider.listRideTitles()).toEqual([]);
    expect(await rider.listRoutes()).toEqual([]);
  });

  it('leaves a notice with the ride count', async () => {
    const rider = await createSyncedRider(server, 'strava');

    await rider.sendControlAction('revoke');

    expect(await rider.findConnection()).toMatchObject({
      state: 'revoked',
      removedRideCount: 2,
    });
  });

  it('leaves a notice that DELETE dismisses', async () => {
    const rider = await createSyncedRider(server, 'strava');
    await rider.sendControlAction('revoke');

    await rider.disconnect();

    expect(await rider.findConnection()).toBeUndefined();
  });

  it('leaves a notice that reconnecting clears', async () => {
    const rider = await createSyncedRider(server, 'strava');
    await rider.sendControlAction('revoke');

    await rider.connect();

    expect(await rider.findConnection()).toMatchObject({
      state: 'connected',
      removedRideCount: 0,
    });
  });

  it('applies to a connection that a sync has already marked expired', async () => {
    const rider = await createSyncedRider(server, 'strava');
    await rider.sendControlAction('expire');
    await rider.sync();

    await sendDeauthorizationEvent(rider);

    expect(await rider.findConnection()).toMatchObject({ state: 'revoked' });
  });

  it('changes nothing while the token works', async () => {
    const rider = await createSyncedRider(server, 'strava');

    await sendDeauthorizationEvent(rider);

    expect(await rider.findConnection()).toMatchObject({
      state: 'connected',
      removableRideCount: 2,
    });
  });

  it('changes nothing when the token refresh fails with 503', async () => {
    const rider = await createSyncedRider(server, 'strava');
    server.clock.advance(MS_PER_DAY);
    rider.account.tokenFailureCount = 1;

    await sendDeauthorizationEvent(rider);

    expect(await rider.findConnection()).toMatchObject({ state: 'connected' });
  });
});
