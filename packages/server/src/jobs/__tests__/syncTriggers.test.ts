// How manual and automatic syncs differ: throttling, visibility, late uploads.

import { describe, expect, it } from 'vitest';
import type { Platform } from '@quadrello/shared';
import {
  createPlatformRider,
  createRiderWithHistory,
  createSyncedRider,
} from '../../__tests__/support/platformRider';
import {
  buildActivity,
  setUpPlatformServer,
} from '../../__tests__/support/platforms';
import { AUTOMATIC_SYNC_INTERVAL_MS } from '../../services/sync/requestSync';
import { FULL_LISTING_INTERVAL_MS } from '../../services/sync/syncLifecycle';

const server = setUpPlatformServer();

describe('a manual sync', () => {
  it('returns 404 without a connection', async () => {
    const rider = await createPlatformRider(server, 'strava');

    await rider.api.post('/connections/strava/sync').expect(404);
  });

  it('returns the unfinished job instead of starting another', async () => {
    const rider = await createPlatformRider(server, 'strava');
    await rider.sendControlAction('rateLimit');
    const { id } = await rider.connect();

    expect(await rider.sync()).toMatchObject({ id });
  });

  it('makes an unfinished automatic job visible', async () => {
    const rider = await createSyncedRider(server, 'strava');
    await rider.sendControlAction('rateLimit');
    server.clock.advance(AUTOMATIC_SYNC_INTERVAL_MS);
    const { id } = await rider.sync('automatic');

    await rider.sync('manual');

    const [latestJob] = await rider.listJobs();
    expect(latestJob.id).toBe(id);
  });
});

describe('an automatic sync', () => {
  it('sends no request soon after another sync', async () => {
    const rider = await createSyncedRider(server, 'strava');
    const requestCount = rider.account.requests.length;

    await rider.sync('automatic');

    expect(rider.account.requests).toHaveLength(requestCount);
  });

  it('is not listed when it adds nothing', async () => {
    const rider = await createSyncedRider(server, 'strava');
    server.clock.advance(AUTOMATIC_SYNC_INTERVAL_MS);

    const { id } = await rider.sync('automatic');

    const listedJobs = await rider.listJobs();
    expect(listedJobs.map(job => job.id)).not.toContain(id);
  });

  it('is deleted by the next sync when it added nothing', async () => {
    const rider = await createSyncedRider(server, 'strava');
    server.clock.advance(AUTOMATIC_SYNC_INTERVAL_MS);
    const { id } = await rider.sync('automatic');

    await rider.sync();

    await rider.api.get(`/imports/${id}`).expect(404);
  });

  it('imports a ride that is older than the stored ones', async () => {
    const rider = await createSyncedRider(server, 'strava');
    rider.account.addActivity(buildActivity(365));
    server.clock.advance(AUTOMATIC_SYNC_INTERVAL_MS);

    expect(await rider.sync('automatic')).toMatchObject({ ridesAdded: 1 });
  });

  it('is listed when it adds a ride', async () => {
    const rider = await createSyncedRider(server, 'strava');
    rider.account.addActivity(buildActivity(2));
    server.clock.advance(AUTOMATIC_SYNC_INTERVAL_MS);

    const { id } = await rider.sync('automatic');

    const [latestJob] = await rider.listJobs();
    expect(latestJob).toMatchObject({ id, ridesAdded: 1 });
  });
});

describe('a ride that is uploaded after 201 newer activities', () => {
  async function createRiderWithLateUpload(platform: Platform) {
    const rider = await createRiderWithHistory(server, platform, 201, {
      kind: 'virtual',
    });
    await rider.connect();
    rider.account.addActivity(buildActivity(365));
    return rider;
  }

  it('is imported from Strava by a manual sync', async () => {
    const rider = await createRiderWithLateUpload('strava');

    expect(await rider.sync('manual')).toMatchObject({ ridesAdded: 1 });
  });

  it('is imported from Strava by the weekly automatic sync only', async () => {
    const rider = await createRiderWithLateUpload('strava');

    server.clock.advance(AUTOMATIC_SYNC_INTERVAL_MS);
    expect(await rider.sync('automatic')).toMatchObject({ ridesAdded: 0 });

    server.clock.advance(FULL_LISTING_INTERVAL_MS);
    expect(await rider.sync('automatic')).toMatchObject({ ridesAdded: 1 });
  });

  it('is imported from Ride with GPS by the next automatic sync', async () => {
    const rider = await createRiderWithLateUpload('ridewithgps');
    server.clock.advance(AUTOMATIC_SYNC_INTERVAL_MS);

    expect(await rider.sync('automatic')).toMatchObject({ ridesAdded: 1 });
  });
});
