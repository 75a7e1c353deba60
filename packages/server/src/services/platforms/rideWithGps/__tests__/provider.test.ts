// Documented Ride with GPS responses that the stand-in does not produce itself.

import { afterAll, expect, it } from 'vitest';
import { startRideWithGpsStandIn } from '../../../../../../../dev/platforms/rideWithGps/standIn';
import { createRideWithGpsProvider } from '../provider';

const standIn = await startRideWithGpsStandIn({ activities: [], routes: [] });
afterAll(() => standIn.close());

const account = standIn.getAccount('rider');
const access = { accountId: account.id, ...account.issueGrant([], Infinity) };
const provider = createRideWithGpsProvider(
  { url: standIn.url, clientId: 'id', clientSecret: 'secret' },
  { clock: { now: () => new Date('2027-01-08T10:00:00Z') } }
);

const ITEM = {
  externalId: '1',
  name: '',
  startedAt: null,
  version: null,
  skipReason: null,
};
const LAST_PAGE = { meta: { pagination: { next_page_url: null } } };

function setResponseBody(body: object) {
  account.fixedResponses.set('/', { status: 200, body: JSON.stringify(body) });
}

async function fetchTurns(coursePoint: object) {
  const trackPoints = [
    { x: 11.5, y: 48.1 },
    { x: 11.5, y: 48.11 },
  ];
  setResponseBody({
    route: { track_points: trackPoints, course_points: [coursePoint] },
  });
  const { route } = await provider.fetchRoute(access, ITEM);
  return route.turns;
}

it.each([
  [{ activity_type: 'cycling:indoor' }, 'virtual'],
  [{ is_stationary: true }, 'virtual'],
  [{ activity_type: 'driving:generic' }, 'motorized'],
  [{ activity_type: 'motorcycling:atv' }, 'motorized'],
  [{ activity_type: 'e_biking:road' }, null],
  [{ activity_type: null, departed_at: null, name: null }, null],
])('lists a trip with %j with skipReason %s', async (fields, skipReason) => {
  setResponseBody({ trips: [{ id: 1, ...fields }], ...LAST_PAGE });

  const { items } = await provider.listActivities(access, 1);

  expect(items).toMatchObject([{ externalId: '1', skipReason }]);
});

it('omits an archived route', async () => {
  setResponseBody({
    routes: [{ id: 1, archived: true }, { id: 2 }],
    ...LAST_PAGE,
  });

  const { items } = await provider.listRoutes(access, 1);

  expect(items).toMatchObject([{ externalId: '2' }]);
});

it('returns NaN for the coordinates that a track point lacks', async () => {
  setResponseBody({ trip: { track_points: [{ t: 1_700_000_000, h: 92 }] } });

  expect(await provider.fetchTrack(access, ITEM)).toEqual([
    { lat: NaN, lon: NaN, timeMs: 1_700_000_000_000, hr: 92 },
  ]);
});

it.each([
  ['Left', 'left'],
  ['Slight Right', 'slightRight'],
  ['Straight', 'straight'],
  ['Uturn', 'uTurn'],
])('converts the cue type %s to %s', async (cueType, direction) => {
  expect(await fetchTurns({ i: 1, t: cueType })).toMatchObject([{ direction }]);
});

it('omits a cue that is not a turn', async () => {
  expect(await fetchTurns({ i: 1, t: 'Water' })).toEqual([]);
});

it('accepts a cue index that is a string', async () => {
  expect(await fetchTurns({ i: '1', t: 'Left' })).toHaveLength(1);
});

it('takes the reset time of a 429 from Retry-After', async () => {
  account.fixedResponses.set('/', {
    status: 429,
    headers: { 'Retry-After': '90' },
  });

  await expect(provider.listRoutes(access, 1)).rejects.toMatchObject({
    resetsAt: new Date('2027-01-08T10:01:30Z'),
  });
});
