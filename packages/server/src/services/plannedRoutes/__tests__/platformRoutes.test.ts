// Tests of storing the routes of a connected platform.

import { describe, expect, it } from 'vitest';
import { buildRideSegments } from '../../../__tests__/support/activityFiles';
import { setUpTestServer } from '../../../__tests__/support/testServer';
import { createTestUser } from '../../../__tests__/support/testUser';
import { runTransaction } from '../../../db/client';
import { prepareRoute } from '../prepareRoute';
import { listRoutes } from '../routeQueries';
import { removePlatformRoutes, upsertPlatformRoute } from '../routeStore';

const server = setUpTestServer();
// A straight line with a position every 100 m.
const [POSITIONS] = buildRideSegments();
const FIRST_SYNC = '2024-05-01T00:00:00.000Z';
const SECOND_SYNC = '2024-06-01T00:00:00.000Z';

function syncRoute(
  user,
  { source = 'strava', externalId = '1', time = FIRST_SYNC, ...input } = {}
) {
  const { route } = prepareRoute({
    name: `${source} ${externalId}`,
    positions: POSITIONS,
    ...input,
  });
  return runTransaction(server.context.database, transaction =>
    upsertPlatformRoute(
      transaction,
      { userId: user.id, source, externalId },
      route,
      new Date(time)
    )
  );
}

function getRoutes(user) {
  return listRoutes(server.context.database, user.id);
}

describe('cues', () => {
  const CUE = { direction: 'left', instruction: 'Turn left onto Elm Street' };

  function getTurns(positionIndex, positions = POSITIONS) {
    return prepareRoute({
      name: '',
      positions,
      cues: [{ ...CUE, positionIndex }],
    }).route.turns;
  }

  it('puts a cue at the distance of its position', () => {
    expect(getTurns(5)).toEqual([
      { ...CUE, distanceM: expect.closeTo(500, 0) },
    ]);
  });

  it('keeps the distance when earlier positions are dropped', () => {
    const positions = [POSITIONS[0], { lat: 0, lon: 0 }, ...POSITIONS];
    expect(getTurns(7, positions)[0].distanceM).toBeCloseTo(500, 0);
  });

  it('drops a cue outside the line', () => {
    expect(getTurns(POSITIONS.length)).toEqual([]);
  });
});

describe('upsertPlatformRoute', () => {
  it('reports a route as new only once', async () => {
    const user = await createTestUser(server);
    expect([await syncRoute(user), await syncRoute(user)]).toEqual([
      { isNew: true },
      { isNew: false },
    ]);
  });

  it('keeps updatedAt when only the name changes', async () => {
    const user = await createTestUser(server);
    await syncRoute(user);
    await syncRoute(user, { name: 'Renamed', time: SECOND_SYNC });
    expect(await getRoutes(user)).toMatchObject([
      { name: 'Renamed', updatedAt: FIRST_SYNC },
    ]);
  });

  it('advances updatedAt when the line changes', async () => {
    const user = await createTestUser(server);
    await syncRoute(user);
    await syncRoute(user, { positions: POSITIONS.slice(1), time: SECOND_SYNC });
    expect(await getRoutes(user)).toMatchObject([{ updatedAt: SECOND_SYNC }]);
  });
});

describe('removePlatformRoutes', () => {
  it("removes only the platform's routes that are not kept", async () => {
    const user = await createTestUser(server);
    await syncRoute(user, { externalId: '1' });
    await syncRoute(user, { externalId: '2' });
    await syncRoute(user, { source: 'ridewithgps', time: SECOND_SYNC });
    await removePlatformRoutes(server.context.database, user.id, 'strava', [
      '2',
    ]);
    expect(await getRoutes(user)).toMatchObject([
      { name: 'ridewithgps 1' },
      { name: 'strava 2' },
    ]);
  });
});
