// Which activities a sync imports, against the platform stand-ins.

import { PLATFORMS } from '@quadrello/shared';
import { describe, expect, it } from 'vitest';
import {
  createPlatformRider,
  createSyncedRider,
} from '../../__tests__/support/platformRider';
import {
  buildActivity,
  setUpPlatformServer,
  storeArchivedActivity,
} from '../../__tests__/support/platforms';
import {
  buildTileRow,
  buildTrackWithTileCount,
  DEFAULT_STARTED_AT,
  HOME_X,
  HOME_Y,
  uploadRide,
} from '../../__tests__/support/tracks';

const server = setUpPlatformServer();

describe.each(PLATFORMS)('a sync of %s', platform => {
  it('imports the history on connection', async () => {
    const rider = await createSyncedRider(server, platform);

    expect(await rider.listJobs()).toMatchObject([
      {
        kind: 'platform',
        platform,
        state: 'done',
        ridesAdded: 2,
        routesAdded: 1,
        tilesAdded: 4,
        processedCount: 2,
        totalCount: 2,
      },
    ]);
  });

  it("stores an activity's title, start and tiles", async () => {
    const rider = await createSyncedRider(server, platform);

    expect(await rider.getLatestRideDetail()).toMatchObject({
      ride: {
        source: 'platform',
        title: 'Ride 0',
        startedAt: DEFAULT_STARTED_AT,
      },
      newTiles: buildTileRow(HOME_X, HOME_Y, 2),
    });
  });

  it('keeps every digit of an id above 2^53', async () => {
    const rider = await createSyncedRider(server, platform);
    const [activityId] = rider.account.activities.keys();

    const { ride } = await rider.getLatestRideDetail();

    expect(String(Number(activityId))).not.toBe(activityId);
    expect(ride.externalId).toBe(activityId);
  });

  it('sets lastSyncAt when it completes', async () => {
    const rider = await createPlatformRider(server, platform);

    const { finishedAt } = await rider.connect();

    expect(finishedAt).not.toBeNull();
    expect(await rider.findConnection()).toMatchObject({
      lastSyncAt: finishedAt,
    });
  });

  it('adds nothing when it is repeated', async () => {
    const rider = await createSyncedRider(server, platform);

    expect(await rider.sync()).toMatchObject({
      state: 'done',
      ridesAdded: 0,
      routesAdded: 0,
      totalCount: 0,
    });
  });

  it('imports a run', async () => {
    const rider = await createPlatformRider(server, platform);
    rider.account.addActivity(buildActivity(0, { kind: 'run' }));

    expect(await rider.connect()).toMatchObject({ ridesAdded: 1 });
  });

  it.each([
    ['a virtual activity', 'virtual', { kind: 'virtual' }],
    ['a trainer activity', 'virtual', { kind: 'trainer' }],
    ['a manual activity', 'no_position', { kind: 'manual' }],
    ['an activity without points', 'no_position', { points: [] }],
    [
      'a 20-second activity',
      'too_short',
      { points: buildActivity(0).points.slice(0, 2) },
    ],
  ])('skips %s as %s and imports the rest', async (_, reason, overrides) => {
    const rider = await createPlatformRider(server, platform);
    rider.account.addActivity(buildActivity(0, overrides));
    rider.account.addActivity(buildActivity(1));

    expect(await rider.connect()).toMatchObject({
      state: 'done',
      ridesAdded: 1,
      skippedFiles: [{ fileName: 'Ride 0', reason }],
    });
  });

  it('imports an activity once its trainer flag is removed', async () => {
    const rider = await createPlatformRider(server, platform);
    const activity = rider.account.addActivity(
      buildActivity(0, { kind: 'trainer' })
    );
    await rider.connect();
    activity.kind = 'ride';

    expect(await rider.sync()).toMatchObject({ ridesAdded: 1 });
  });

  it('counts a ride that the phone recorded as a duplicate', async () => {
    const rider = await createPlatformRider(server, platform);
    const { points } = rider.account.addActivity(buildActivity(0));
    await uploadRide(rider, { segments: [points] });

    expect(await rider.connect()).toMatchObject({
      ridesAdded: 0,
      skippedCounts: { duplicate: 1 },
    });
  });

  it('does not restore a deleted ride after reconnecting', async () => {
    const rider = await createSyncedRider(server, platform);
    const { ride } = await rider.getLatestRideDetail();
    await rider.api.delete(`/rides/${ride.id}`).expect(200);
    await rider.disconnect();

    await rider.connect();

    expect(await rider.listRideTitles()).toEqual(['Ride 1']);
  });

  it.each([
    [undefined, false],
    [140, true],
  ])(
    'stores hr %s when hrUploadAllowed is %s',
    async (expectedHr, hrUploadAllowed) => {
      const rider = await createPlatformRider(server, platform);
      await rider.api.patch('/account').send({ hrUploadAllowed }).expect(200);
      rider.account.addActivity(buildActivity(0));

      await rider.connect();

      const { segments } = await rider.getLatestRideDetail();
      expect(segments[0][0].hr).toBe(expectedHr);
    }
  );

  it('replaces control characters in a title', async () => {
    const rider = await createPlatformRider(server, platform);
    rider.account.addActivity(buildActivity(0, { name: 'Łódź\0<loop>\n🚲' }));

    await rider.connect();

    expect(await rider.listRideTitles()).toEqual(['Łódź <loop> 🚲']);
  });
});

it('does not download a Strava activity that the archive provided', async () => {
  const rider = await createPlatformRider(server, 'strava');
  const activity = rider.account.addActivity(buildActivity(0));
  await storeArchivedActivity(server, rider.id, activity);

  const job = await rider.connect();

  expect(job.skippedCounts).toEqual({ duplicate: 1 });
  expect(rider.countDownloads(activity.id)).toBe(0);
});

it('skips an activity of more than 50,000 tiles as too_large', async () => {
  const rider = await createPlatformRider(server, 'strava');
  const [points] = buildTrackWithTileCount(50_001);
  rider.account.addActivity(buildActivity(0, { points }));

  expect(await rider.connect()).toMatchObject({
    state: 'done',
    skippedCounts: { too_large: 1 },
  });
});
