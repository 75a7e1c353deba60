// Property test: after any sequence of uploads and deletions, tiles, attribution
// and score equal a recomputation from the recordings that remain.

import { randomUUID } from 'node:crypto';
import {
  filterTrack,
  findLargestSquare,
  getScoreSquare,
  getTileCoordinates,
  getTileId,
  summarizeTrack,
  TileSet,
} from '@quadrello/shared';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../__tests__/support/testServer';
import { createTestUser } from '../../../__tests__/support/testUser';
import {
  buildRideUpload,
  buildTrack,
  getStartOnDay,
  HOME_X,
  HOME_Y,
  listUserRides,
  listUserTiles,
  uploadRide,
} from '../../../__tests__/support/tracks';
import { tiles } from '../../../db/schema/tiles';
import { MS_PER_MINUTE } from '../../durations';

const server = setUpTestServer();

// Few tiles and few start times make shared tiles, ties and merges frequent.
const recordingArbitrary = fc
  .record({
    source: fc.constantFrom('phone', 'watch'),
    offsets: fc.uniqueArray(fc.tuple(fc.nat(3), fc.nat(3)), {
      minLength: 2,
      maxLength: 4,
      selector: String,
    }),
    day: fc.nat(2),
    minute: fc.constantFrom(0, 2, 10),
  })
  .map(({ source, offsets, day, minute }) => ({
    source,
    tiles: offsets.map(([column, row]) => [HOME_X + column, HOME_Y + row]),
    startedAt: getStartOnDay(day).getTime() + minute * MS_PER_MINUTE,
  }));

const operationArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.record({ upload: recordingArbitrary }) },
  { weight: 1, arbitrary: fc.record({ deletionIndex: fc.nat() }) }
);

/** Returns the recordings that were sent. */
async function applyOperations(user, operations) {
  const recordings = [];
  for (const { upload, deletionIndex } of operations) {
    if (upload) {
      const recording = { ...upload, id: randomUUID() };
      const { status } = await user.api
        .post('/rides')
        .send(buildRideUpload(recording));
      expect(status).toBeOneOf([201, 410]);
      recordings.push(recording);
    } else if (recordings.length > 0) {
      const { id } = recordings[deletionIndex % recordings.length];
      const { status } = await user.api.delete(`/rides/${id}`);
      expect(status).toBeOneOf([200, 404]);
    }
  }
  return recordings;
}

async function listRemainingVisits(user, recordings) {
  const visits = [];
  for (const recording of recordings) {
    const { ok, body } = await user.api.get(`/rides/${recording.id}`);
    if (ok) {
      const { tileVisits } = summarizeTrack(filterTrack(buildTrack(recording)));
      visits.push(...tileVisits.map(visit => ({ ...visit, ride: body.ride })));
    }
  }
  return visits;
}

function computeExpectedClaims(visits) {
  const latestFirst = visits.toSorted(
    (first, second) =>
      second.ride.startedAt.localeCompare(first.ride.startedAt) ||
      second.ride.id.localeCompare(first.ride.id) ||
      second.timeMs - first.timeMs
  );
  return new Map(
    latestFirst.map(({ tileId, ride, timeMs }) => [
      tileId,
      { rideId: ride.id, timeMs },
    ])
  );
}

async function readStoredClaims(user) {
  const rows = await server.context.database
    .select()
    .from(tiles)
    .where(eq(tiles.userId, user.id));
  return new Map(
    rows.map(({ x, y, firstRideId, claimedAt }) => [
      getTileId(x, y),
      { rideId: firstRideId, timeMs: claimedAt.getTime() },
    ])
  );
}

async function expectStoredState(user, expectedClaims) {
  const expectedTiles = TileSet.from(expectedClaims.keys());
  const { body: score } = await user.api.get('/score');

  expect(await readStoredClaims(user)).toEqual(expectedClaims);
  expect(await listUserTiles(user)).toEqual(
    [...expectedTiles].map(getTileCoordinates)
  );
  expect(score.totalTiles).toBe(expectedTiles.size);
  expect(getScoreSquare(score)).toEqual(findLargestSquare(expectedTiles));
  for (const { id, newTileCount } of await listUserRides(user)) {
    const claims = [...expectedClaims.values()].filter(
      ({ rideId }) => rideId === id
    );
    expect(newTileCount).toBe(claims.length);
  }
}

/** Returns the fields of the resulting rides that do not depend on ids. */
async function uploadToNewAccount(recordings) {
  const user = await createTestUser(server);
  for (const recording of recordings) {
    await uploadRide(user, recording);
  }
  const rides = await listUserRides(user);
  return rides
    .map(({ source, deviceIds }) => `${source} ${deviceIds.toSorted()}`)
    .sort();
}

it('equals a recomputation after any uploads and deletions', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 5, maxLength: 12 }),
      async operations => {
        const user = await createTestUser(server);

        const recordings = await applyOperations(user, operations);

        const visits = await listRemainingVisits(user, recordings);
        await expectStoredState(user, computeExpectedClaims(visits));
      }
    ),
    { numRuns: 20 }
  );
});

it('groups recordings into the same rides in any upload order', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(recordingArbitrary, { minLength: 6, maxLength: 8 }),
      async uploads => {
        const recordings = uploads.map((upload, index) => ({
          ...upload,
          deviceId: `device-${index}`,
        }));

        expect(await uploadToNewAccount(recordings.toReversed())).toEqual(
          await uploadToNewAccount(recordings)
        );
      }
    ),
    { numRuns: 8 }
  );
});
