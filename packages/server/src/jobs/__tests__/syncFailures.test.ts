// A sync across rate limits, outages and malformed responses.

import { PLATFORMS } from '@quadrello/shared';
import { describe, expect, it } from 'vitest';
import {
  createPlatformRider,
  createSyncedRider,
  type PlatformRider,
} from '../../__tests__/support/platformRider';
import {
  buildActivity,
  setUpPlatformServer,
} from '../../__tests__/support/platforms';
import { RETRY_DELAYS_MS } from '../../services/sync/stepOutcomes';

const server = setUpPlatformServer();

const HTML_RESPONSE = { status: 200, body: '<html>Maintenance</html>' };

/** Advances the clock past each retry delay until the job has ended. */
async function syncWithRetries(rider: PlatformRider) {
  let job = await rider.sync();
  while (job.finishedAt === null) {
    server.clock.advance(Math.max(...RETRY_DELAYS_MS));
    job = await rider.waitForJob(job.id);
  }
  return job;
}

describe.each(PLATFORMS)('a sync of %s', platform => {
  it('sends no request before resumesAt', async () => {
    const rider = await createPlatformRider(server, platform);
    await rider.sendControlAction('rateLimit');
    const { id, resumesAt } = await rider.connect();

    server.clock.set(new Date(Date.parse(resumesAt) - 60_000));
    await rider.waitForJob(id);

    expect(rider.account.requests).toMatchObject([{ status: 429 }]);
  });

  it('completes at resumesAt', async () => {
    const rider = await createPlatformRider(server, platform);
    rider.account.addActivity(buildActivity(0));
    await rider.sendControlAction('rateLimit');
    const { id, resumesAt } = await rider.connect();
    await rider.sendControlAction('restore');

    server.clock.set(resumesAt);

    expect(await rider.waitForJob(id)).toMatchObject({
      state: 'done',
      ridesAdded: 1,
      resumesAt: null,
    });
  });

  it('completes after a short outage', async () => {
    const rider = await createPlatformRider(server, platform);
    rider.account.addActivity(buildActivity(0));
    await rider.sendControlAction('outage');
    const { id } = await rider.connect();
    await rider.sendControlAction('restore');

    server.clock.advance(Math.max(...RETRY_DELAYS_MS));

    expect(await rider.waitForJob(id)).toMatchObject({
      state: 'done',
      ridesAdded: 1,
    });
  });

  it('fails as unavailable, still connected, in a long outage', async () => {
    const rider = await createSyncedRider(server, platform);
    await rider.sendControlAction('outage');

    const job = await syncWithRetries(rider);

    expect(job).toMatchObject({ state: 'failed', error: 'unavailable' });
    expect(await rider.findConnection()).toMatchObject({ state: 'connected' });
  });

  it('removes no route when the route list is malformed', async () => {
    const rider = await createSyncedRider(server, platform);
    rider.account.fixedResponses.set('/routes', HTML_RESPONSE);

    const job = await syncWithRetries(rider);

    expect(job.error).toBe('unavailable');
    expect(await rider.listRoutes()).toHaveLength(1);
  });

  it('skips a malformed activity as corrupt and imports the rest', async () => {
    const rider = await createPlatformRider(server, platform);
    const { id } = rider.account.addActivity(buildActivity(0));
    rider.account.addActivity(buildActivity(1));
    rider.account.fixedResponses.set(id, HTML_RESPONSE);

    expect(await rider.connect()).toMatchObject({
      state: 'done',
      ridesAdded: 1,
      skippedFiles: [{ fileName: 'Ride 0', reason: 'corrupt' }],
    });
  });

  it('imports an activity that was malformed in the previous sync', async () => {
    const rider = await createPlatformRider(server, platform);
    const { id } = rider.account.addActivity(buildActivity(0));
    rider.account.fixedResponses.set(id, HTML_RESPONSE);
    await rider.connect();
    await rider.sendControlAction('restore');

    expect(await rider.sync()).toMatchObject({ ridesAdded: 1 });
  });

  it('imports the other rides when one activity always gives 500', async () => {
    const rider = await createSyncedRider(server, platform);
    const { id } = rider.account.addActivity(buildActivity(2));
    rider.account.addActivity(buildActivity(3));
    rider.account.fixedResponses.set(id, { status: 500 });

    expect(await syncWithRetries(rider)).toMatchObject({
      error: 'unavailable',
      ridesAdded: 1,
    });
  });
});
