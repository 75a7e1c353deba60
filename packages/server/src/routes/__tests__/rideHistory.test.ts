// Tests listing, reading, renaming and deleting rides, and isolation of users.

import { randomUUID } from 'node:crypto';
import { encodeApiSegments, filterTrack } from '@quadrello/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import { expectError } from '../../__tests__/support/responses';
import { findTablesContaining } from '../../__tests__/support/tables';
import { setUpTestServer } from '../../__tests__/support/testServer';
import { createTestUser } from '../../__tests__/support/testUser';
import {
  buildRideUpload,
  buildTileBlock,
  buildTileRow,
  buildTrack,
  getStartOnDay,
  HOME_X,
  HOME_Y,
  listUserRides,
  listUserTiles,
  uploadRide,
} from '../../__tests__/support/tracks';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

async function getPage(query = {}) {
  const response = await user.api.get('/rides').query(query).expect(200);
  return response.body;
}

async function uploadAndDeleteRide(options = {}) {
  const { ride } = await uploadRide(user, options);
  await user.api.delete(`/rides/${ride.id}`).expect(200);
  return ride;
}

describe('GET /rides', () => {
  it('returns an empty page for a new rider', async () => {
    expect(await getPage()).toEqual({
      rides: [],
      monthlyTotals: [],
      nextCursor: null,
    });
  });

  it('pages through all rides, newest first', async () => {
    for (const day of [1, 3, 0, 2]) {
      await uploadRide(user, {
        title: `${day}`,
        startedAt: getStartOnDay(day),
      });
    }

    const firstPage = await getPage({ limit: 2 });
    const lastPage = await getPage({ limit: 2, cursor: firstPage.nextCursor });

    expect(firstPage.rides.map(ride => ride.title)).toEqual(['3', '2']);
    expect(lastPage.rides.map(ride => ride.title)).toEqual(['1', '0']);
    expect(lastPage.nextCursor).toBeNull();
  });

  it('splits rides with the same start across pages without loss', async () => {
    const uploads = [await uploadRide(user), await uploadRide(user)];

    const firstPage = await getPage({ limit: 1 });
    const lastPage = await getPage({ limit: 1, cursor: firstPage.nextCursor });

    expect([lastPage.rides[0].id, firstPage.rides[0].id]).toEqual(
      uploads.map(({ ride }) => ride.id).sort()
    );
  });

  it('applies the source filter to rides and totals', async () => {
    await uploadRide(user);
    await uploadRide(user, { source: 'watch', startedAt: getStartOnDay(1) });

    expect(await getPage({ source: 'watch' })).toMatchObject({
      rides: [{ source: 'watch' }],
      monthlyTotals: [{ rideCount: 1, newTileCount: 0 }],
    });
  });

  it('totals the whole of each month on the page', async () => {
    await uploadRide(user, {
      startedAt: getStartOnDay(-1),
      tiles: buildTileRow(HOME_X, HOME_Y, 2),
    });
    await uploadRide(user);
    await uploadRide(user, { startedAt: getStartOnDay(30) });

    const { monthlyTotals } = await getPage({ limit: 1 });

    expect(monthlyTotals).toEqual([
      {
        month: '2026-05',
        rideCount: 2,
        distanceM: expect.closeTo(6521, 0),
        newTileCount: 1,
      },
    ]);
  });

  it('assigns months in the requested time zone', async () => {
    await uploadRide(user, { startedAt: '2026-05-31T19:00:00Z' });

    const { monthlyTotals } = await getPage({ timeZone: 'Asia/Calcutta' });

    expect(monthlyTotals).toMatchObject([{ month: '2026-06', rideCount: 1 }]);
  });

  it.each([
    'limit=0',
    'limit=201',
    'source=bus',
    'cursor=abc',
    'timeZone=Mars',
  ])('returns 422 for %s', async query => {
    expectError(await user.api.get(`/rides?${query}`), 422, 'invalid_request');
  });
});

describe('GET /rides/:id', () => {
  it('returns the track and only the tiles that the ride brought', async () => {
    await uploadRide(user, { tiles: buildTileRow(HOME_X, HOME_Y, 2) });
    const segments = buildTrack({ startedAt: getStartOnDay(1) });
    const { ride } = await uploadRide(user, { segments });

    const response = await user.api.get(`/rides/${ride.id}`);

    expect(response.body).toEqual({
      ride,
      segments: encodeApiSegments(filterTrack(segments)),
      newTiles: [[HOME_X + 2, HOME_Y]],
    });
  });

  it.each([
    ['an unknown', randomUUID()],
    ['a malformed', 'latest'],
  ])('returns 404 for %s id', async (_description, id) => {
    expectError(await user.api.get(`/rides/${id}`), 404, 'not_found');
  });
});

describe('PATCH /rides/:id', () => {
  it.each(["Côte d'Azur <3 🚴", ''])('sets the title %j', async title => {
    const { ride } = await uploadRide(user);

    const response = await user.api.patch(`/rides/${ride.id}`).send({ title });

    expect(response.body).toEqual({ ...ride, title });
    expect(await listUserRides(user)).toEqual([response.body]);
  });
});

describe('DELETE /rides/:id', () => {
  it('releases the tiles of no other ride (acceptance check 8)', async () => {
    await uploadRide(user, { tiles: buildTileBlock(HOME_X, HOME_Y, 2) });
    const { ride, score } = await uploadRide(user, {
      tiles: buildTileBlock(HOME_X, HOME_Y, 3),
      startedAt: getStartOnDay(1),
    });

    const response = await user.api.delete(`/rides/${ride.id}`);

    expect(score).toMatchObject({ totalTiles: 9, squareSize: 3 });
    expect(response.body.score).toMatchObject({ totalTiles: 4, squareSize: 2 });
  });

  it('reassigns shared tiles to the next ride', async () => {
    const { ride } = await uploadRide(user);
    await uploadRide(user, { startedAt: getStartOnDay(1) });

    await user.api.delete(`/rides/${ride.id}`);

    expect(await listUserRides(user)).toMatchObject([{ newTileCount: 3 }]);
  });

  it('keeps only a tombstone', async () => {
    const { id } = await uploadAndDeleteRide();

    expect(await findTablesContaining(server, id)).toEqual([
      'public.tombstones',
    ]);
  });

  it('makes a later upload of the id return 410', async () => {
    const { id } = await uploadAndDeleteRide();
    const upload = buildRideUpload({ id, startedAt: getStartOnDay(1) });

    expectError(
      await user.api.post('/rides').send(upload),
      410,
      'ride_deleted'
    );
  });

  it('makes a later upload with the same start and distance return 410', async () => {
    await uploadAndDeleteRide();
    const upload = buildRideUpload({ source: 'watch' });

    expectError(
      await user.api.post('/rides').send(upload),
      410,
      'ride_deleted'
    );
  });

  it('still accepts a watch ride that only overlaps the deleted one', async () => {
    await uploadAndDeleteRide();

    const { ride } = await uploadRide(user, {
      source: 'watch',
      tiles: buildTileRow(HOME_X, HOME_Y, 10),
    });

    expect(ride).toMatchObject({ source: 'watch', newTileCount: 10 });
  });
});

describe('another user', () => {
  it.each(['get', 'patch', 'delete'])(
    'gets 404 for %s of a ride',
    async method => {
      const { ride } = await uploadRide(user);
      const otherUser = await createTestUser(server);

      const response = await otherUser.api[method](`/rides/${ride.id}`).send({
        title: 'Mine',
      });

      expectError(response, 404, 'not_found');
      expect(await listUserRides(user)).toEqual([ride]);
    }
  );

  it('sees neither rides nor tiles', async () => {
    await uploadRide(user);
    const otherUser = await createTestUser(server);

    expect(await listUserRides(otherUser)).toEqual([]);
    expect(await listUserTiles(otherUser)).toEqual([]);
    await otherUser.api.get(`/tiles/${HOME_X}/${HOME_Y}`).expect(404);
  });

  it('claims the same tiles at the same time independently', async () => {
    await uploadRide(user);

    const { ride } = await uploadRide(await createTestUser(server), {
      source: 'watch',
    });

    expect(ride).toMatchObject({ source: 'watch', newTileCount: 3 });
  });

  it('is not affected by the deletion of an identical ride', async () => {
    await uploadAndDeleteRide();

    const { score } = await uploadRide(await createTestUser(server));

    expect(score.totalTiles).toBe(3);
  });
});
