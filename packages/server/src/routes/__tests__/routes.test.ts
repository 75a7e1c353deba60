// Tests of /routes.

import {
  MAX_ROUTE_POINT_COUNT,
  offsetPosition,
  routeListSchema,
  routeSchema,
} from '@quadrello/shared';
import { describe, expect, it } from 'vitest';
import {
  buildFit,
  buildGpx,
  buildGpxDocument,
  buildGpxTrack,
  buildRouteGpx,
} from '../../__tests__/support/activityFiles';
import { importFile } from '../../__tests__/support/imports';
import { setUpTestServer } from '../../__tests__/support/testServer';
import { createTestUser } from '../../__tests__/support/testUser';

const server = setUpTestServer();
const START = { lat: 48, lon: 9 };

function uploadRoute(user, content) {
  return user.api.post('/routes').attach('file', content, 'Sunday.GPX');
}

async function createRoute(content = buildRouteGpx()) {
  const user = await createTestUser(server);
  const { body } = await uploadRoute(user, content).expect(201);
  return { user, route: routeSchema.parse(body) };
}

async function listRoutes(user) {
  return routeListSchema.parse((await user.api.get('/routes')).body).routes;
}

describe('POST /routes', () => {
  it.each([
    ['a trk', buildRouteGpx({ element: 'trk' })],
    ['an rte', buildRouteGpx({ element: 'rte' })],
    ['a recorded ride', buildGpx()],
    [
      'the trk beside an rte',
      buildGpxDocument(
        `<rte><rtept lat="1" lon="1"/><rtept lat="2" lon="2"/></rte>${buildGpxTrack()}`
      ),
    ],
  ])('reads the line of %s', async (_description, content) => {
    const { route } = await createRoute(content);
    expect(route.lengthM).toBeCloseTo(3000, 0);
  });

  it('follows the road points that BaseCamp puts between via points', async () => {
    const { route } = await createRoute(
      buildGpxDocument(`<rte>
        <rtept lat="48" lon="9"><extensions><gpxx:rpt lat="48.1" lon="9"/></extensions></rtept>
        <rtept lat="48.1" lon="9.1"/>
      </rte>`)
    );
    expect(route.geometry.coordinates[1]).toEqual([9, 48.1]);
  });

  it('derives the turns', async () => {
    const positions = [
      START,
      offsetPosition(START, 0, 500),
      offsetPosition(START, 500, 500),
    ];
    const { route } = await createRoute(buildRouteGpx({ positions }));
    expect(route.turns).toMatchObject([{ direction: 'right' }]);
  });

  it('counts the tiles between points more than 2 km apart', async () => {
    // One degree of longitude is 45.5 tiles wide.
    const { route } = await createRoute(
      buildRouteGpx({ positions: [START, { lat: 48, lon: 10 }] })
    );
    expect(route.unclaimedTiles).toBe(47);
  });

  it.each([
    ['Lake loop', 'Lake loop'],
    [undefined, 'Sunday'],
  ])('names a line called %s "%s"', async (name, expectedName) => {
    const { route } = await createRoute(buildRouteGpx({ name }));
    expect(route.name).toBe(expectedName);
  });

  it.each([
    ['no_route_line', buildRouteGpx({ positions: [START, START] })],
    ['corrupt', buildRouteGpx().subarray(0, 400)],
    ['unsupported', buildFit()],
    [
      'route_too_long',
      buildRouteGpx({ positions: [START, { lat: -48, lon: 9 }] }),
    ],
    [
      'route_too_many_points',
      buildRouteGpx({
        positions: Array(MAX_ROUTE_POINT_COUNT + 1).fill(START),
      }),
    ],
  ])('returns 422 %s', async (code, content) => {
    const { body } = await uploadRoute(
      await createTestUser(server),
      content
    ).expect(422);
    expect(body.error.code).toBe(code);
  });
});

describe('stored routes', () => {
  it('returns a route by its id', async () => {
    const { user, route } = await createRoute();
    expect((await user.api.get(`/routes/${route.id}`)).body).toEqual(route);
  });

  it('counts no unclaimed tiles once the route has been ridden', async () => {
    const { user } = await createRoute();
    await importFile(user, 'ride.gpx', buildGpx());
    expect(await listRoutes(user)).toMatchObject([{ unclaimedTiles: 0 }]);
  });

  it('claims no tiles', async () => {
    const { user } = await createRoute(buildGpx());
    expect((await user.api.get('/score')).body.totalTiles).toBe(0);
  });

  it('deletes a route', async () => {
    const { user, route } = await createRoute();
    await user.api.delete(`/routes/${route.id}`).expect(204);
    expect(await listRoutes(user)).toEqual([]);
  });

  it("does not list another user's route", async () => {
    await createRoute();
    expect(await listRoutes(await createTestUser(server))).toEqual([]);
  });

  it.each(['get', 'delete'])(
    "returns 404 on %s of another user's route",
    async method => {
      const { route } = await createRoute();
      const otherUser = await createTestUser(server);
      expect((await otherUser.api[method](`/routes/${route.id}`)).status).toBe(
        404
      );
    }
  );
});
