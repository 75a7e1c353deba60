// Syncs that span several pages, batches and rate-limit windows.

import { expect, it, vi } from 'vitest';
import { runDueJobs } from '../../__tests__/support/jobs';
import {
  createRiderWithHistory,
  type PlatformRider,
} from '../../__tests__/support/platformRider';
import { setUpPlatformServer } from '../../__tests__/support/platforms';

const server = setUpPlatformServer();

/** Connects Strava and returns while the sync is downloading activities. */
async function startDownloads(rider: PlatformRider) {
  const [firstActivityId] = rider.account.activities.keys();
  const completion = await rider.authorize();
  await rider.api.post('/connections/strava/complete').send(completion);
  await vi.waitUntil(() => rider.countDownloads(firstActivityId) > 0, {
    interval: 1,
    timeout: 30_000,
  });
}

it("stores what Strava's 100 reads allow, then waits for the quarter hour", async () => {
  const rider = await createRiderWithHistory(server, 'strava', 120);
  // The activity list takes two reads and the route list one.
  const expectedRideCount = 97;

  expect(await rider.connect()).toMatchObject({
    state: 'processing',
    ridesAdded: expectedRideCount,
    processedCount: expectedRideCount,
    totalCount: 120,
    resumesAt: '2080-01-01T08:15:10.000Z',
  });
});

it('downloads each of 450 Strava rides once, across rate limits and restarts', async () => {
  const rider = await createRiderWithHistory(server, 'strava', 450);
  await startDownloads(rider);
  await server.restart();

  const [{ id }] = await rider.listJobs();
  let job = await rider.waitForJob(id);
  expect(job.resumesAt).not.toBeNull();
  while (job.resumesAt !== null) {
    await server.restart();
    server.clock.set(job.resumesAt);
    job = await rider.waitForJob(id);
  }

  expect(job).toMatchObject({
    state: 'done',
    ridesAdded: 450,
    tilesAdded: 900,
    totalCount: 450,
  });
  const downloadCounts = [...rider.account.activities.keys()].map(activityId =>
    rider.countDownloads(activityId)
  );
  expect(downloadCounts).toEqual(Array(450).fill(1));
});

it('reads every page of a Ride with GPS history', async () => {
  const rider = await createRiderWithHistory(server, 'ridewithgps', 201);

  expect(await rider.connect()).toMatchObject({
    state: 'done',
    ridesAdded: 201,
  });
});

it('stores no Strava ride after a disconnection during the sync', async () => {
  const rider = await createRiderWithHistory(server, 'strava', 90);
  await startDownloads(rider);

  await rider.disconnect();

  expect(await rider.listRideTitles()).toEqual([]);
});

it('logs no failure when the account is deleted during the sync', async () => {
  const rider = await createRiderWithHistory(server, 'strava', 90);
  await startDownloads(rider);

  await rider.api.delete('/account').expect(204);
  await runDueJobs(server.context);

  expect(server.logLines.filter(line => line.includes('"err"'))).toEqual([]);
});
