// Which routes a sync imports, against the platform stand-ins.

import { PLATFORMS } from '@quadrello/shared';
import { describe, expect, it } from 'vitest';
import {
  createPlatformRider,
  createSyncedRider,
  type PlatformRider,
} from '../../__tests__/support/platformRider';
import {
  buildRoute,
  setUpPlatformServer,
} from '../../__tests__/support/platforms';
import { BATCH_SIZE } from '../../services/sync/itemBatch';

const server = setUpPlatformServer();

async function getRouteTurns(rider: PlatformRider) {
  const [{ id }] = await rider.listRoutes();
  const { body } = await rider.api.get(`/routes/${id}`).expect(200);
  return body.turns;
}

describe.each(PLATFORMS)('a sync of %s', platform => {
  it("stores a route's name, source and length", async () => {
    const rider = await createSyncedRider(server, platform);

    expect(await rider.listRoutes()).toMatchObject([
      {
        name: 'River loop',
        source: platform,
        lengthM: expect.closeTo(2597, 0),
      },
    ]);
  });

  it('imports more routes than one batch holds', async () => {
    const rider = await createPlatformRider(server, platform);
    const routeCount = BATCH_SIZE + 1;
    for (let index = 0; index < routeCount; index++) {
      rider.account.addRoute(buildRoute());
    }

    expect(await rider.connect()).toMatchObject({ routesAdded: routeCount });
  });

  it('does not download an unchanged route again', async () => {
    const rider = await createSyncedRider(server, platform);
    const [routeId] = rider.account.routes.keys();

    await rider.sync();

    expect(rider.countDownloads(routeId)).toBe(1);
  });

  it('updates an edited route under the same id', async () => {
    const rider = await createSyncedRider(server, platform);
    const [{ id }] = await rider.listRoutes();
    const [route] = rider.account.routes.values();
    route.positions.pop();
    route.updatedAt = server.clock.now();

    await rider.sync();

    expect(await rider.listRoutes()).toMatchObject([
      { id, lengthM: expect.closeTo(1112, 0) },
    ]);
  });

  it('removes a route that was deleted at the platform', async () => {
    const rider = await createSyncedRider(server, platform);
    rider.account.routes.clear();

    await rider.sync();

    expect(await rider.listRoutes()).toEqual([]);
  });

  it('does not restore a route that the rider deleted', async () => {
    const rider = await createSyncedRider(server, platform);
    const [{ id }] = await rider.listRoutes();
    await rider.api.delete(`/routes/${id}`).expect(204);

    await rider.sync();

    expect(await rider.listRoutes()).toEqual([]);
  });

  it('skips a route without a line and imports the rest', async () => {
    const rider = await createPlatformRider(server, platform);
    rider.account.addRoute(buildRoute({ name: 'Draft', positions: [] }));
    rider.account.addRoute(buildRoute());

    expect(await rider.connect()).toMatchObject({
      routesAdded: 1,
      skippedFiles: [{ fileName: 'Draft', reason: 'no_position' }],
    });
  });
});

it('keeps the turn cues of a Ride with GPS route', async () => {
  const rider = await createPlatformRider(server, 'ridewithgps');
  const cue = { positionIndex: 1, type: 'Right', text: 'Right on Elm Street' };
  rider.account.addRoute(buildRoute({ cues: [cue] }));

  await rider.connect();

  expect(await getRouteTurns(rider)).toEqual([
    {
      distanceM: expect.closeTo(1112, 0),
      direction: 'right',
      instruction: 'Right on Elm Street',
    },
  ]);
});

it('derives the turns of a Strava route', async () => {
  const rider = await createSyncedRider(server, 'strava');

  expect(await getRouteTurns(rider)).toMatchObject([
    { direction: 'right', instruction: null },
  ]);
});
