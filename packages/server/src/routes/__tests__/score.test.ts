// Tests /score, /progress and /watch/summary.

import { beforeEach, describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../__tests__/support/testServer';
import { createTestUser } from '../../__tests__/support/testUser';
import {
  buildTileBlock,
  buildTileRow,
  buildTrack,
  getStartOnDay,
  HOME_X,
  HOME_Y,
  uploadRide,
} from '../../__tests__/support/tracks';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

async function getBody(path, timeZone = 'UTC') {
  const response = await user.api.get(path).query({ timeZone }).expect(200);
  return response.body;
}

describe('GET /score', () => {
  it('has no square for a new rider', async () => {
    expect(await getBody('/score')).toEqual({
      userId: user.id,
      squareSize: 0,
      squareX: null,
      squareY: null,
      totalTiles: 0,
      todayTiles: 0,
      todayTileCoordinates: [],
      updatedAt: expect.any(String),
    });
  });

  it('lists the tiles that were first claimed today', async () => {
    await uploadRide(user, { startedAt: getStartOnDay(-1) });
    await uploadRide(user, { tiles: buildTileRow(HOME_X, HOME_Y, 4) });
    server.clock.set('2026-05-01T23:50:00Z');

    expect(await getBody('/score')).toMatchObject({
      todayTiles: 1,
      todayTileCoordinates: [[HOME_X + 3, HOME_Y]],
    });
  });

  it.each([
    ['UTC', 3],
    ['Europe/Berlin', 0],
  ])('ends the day at midnight in %s', async (timeZone, todayTiles) => {
    await uploadRide(user);
    server.clock.set('2026-05-01T22:00:01Z');

    expect(await getBody('/score', timeZone)).toMatchObject({ todayTiles });
  });

  it('counts only the part of a ride that follows midnight', async () => {
    await uploadRide(user, { startedAt: '2026-05-01T23:56:00Z' });
    server.clock.set('2026-05-02T01:00:00Z');

    expect(await getBody('/score')).toMatchObject({ todayTiles: 1 });
  });
});

describe('GET /progress', () => {
  it('is empty for a new rider', async () => {
    expect(await getBody('/progress')).toEqual({
      clusterSize: 0,
      rideCount: 0,
      scoreHistory: [],
    });
  });

  it('has one entry for each day that brought a tile', async () => {
    for (const [day, size] of [
      [9, 4],
      [0, 2],
      [5, 2],
    ]) {
      await uploadRide(user, {
        tiles: buildTileBlock(HOME_X, HOME_Y, size),
        startedAt: getStartOnDay(day),
      });
    }

    expect(await getBody('/progress')).toEqual({
      clusterSize: 4,
      rideCount: 3,
      scoreHistory: [
        { date: '2026-05-01', totalTiles: 4, squareSize: 2 },
        { date: '2026-05-10', totalTiles: 16, squareSize: 4 },
      ],
    });
  });

  it('splits a ride at midnight in a zone with a 45-minute offset', async () => {
    await uploadRide(user, { startedAt: '2026-05-01T23:56:00+05:45' });

    const { scoreHistory } = await getBody('/progress', 'Asia/Kathmandu');

    expect(scoreHistory).toMatchObject([
      { date: '2026-05-01', totalTiles: 2 },
      { date: '2026-05-02', totalTiles: 3 },
    ]);
  });
});

describe('GET /watch/summary', () => {
  it('has no nearest tile before the first ride', async () => {
    expect(await getBody('/watch/summary')).toMatchObject({
      squareSize: 0,
      goalSquare: 10,
      goalClaimedTiles: 0,
      hrUploadAllowed: false,
      nearestTile: null,
    });
  });

  it('names the day in the requested time zone', async () => {
    server.clock.set('2026-05-01T20:00:00Z');

    const { localDate } = await getBody('/watch/summary', 'Asia/Tokyo');

    expect(localDate).toBe('2026-05-02');
  });

  it('counts the claimed tiles of the goal block', async () => {
    await uploadRide(user, { tiles: buildTileRow(HOME_X, HOME_Y, 12) });

    expect(await getBody('/watch/summary')).toMatchObject({
      totalTiles: 12,
      goalClaimedTiles: 10,
    });
  });

  it('finds the unclaimed tile nearest to the end of the last ride', async () => {
    const [points] = buildTrack({
      tiles: buildTileRow(HOME_X, HOME_Y, 4),
      startedAt: getStartOnDay(1),
    });
    // The ride ends a fifth of a tile before the fourth tile.
    await uploadRide(user, { segments: [points.slice(0, 24)] });
    await uploadRide(user, { tiles: buildTileRow(HOME_X, HOME_Y + 5, 2) });

    const { nearestTile } = await getBody('/watch/summary');

    expect(nearestTile).toEqual({
      x: HOME_X + 3,
      y: HOME_Y,
      distanceM: expect.closeTo(326, 0),
      bearingDeg: expect.closeTo(90, 0),
    });
  });
});
