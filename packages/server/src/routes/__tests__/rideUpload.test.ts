// Tests POST /rides: computed figures, idempotency, heart rate and bad input.

import { gzipSync } from 'node:zlib';
import { MAX_RIDE_JSON_BYTES, MAX_RIDE_POINT_COUNT } from '@quadrello/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import { openRequest } from '../../__tests__/support/openRequest';
import { expectError } from '../../__tests__/support/responses';
import { setUpTestServer } from '../../__tests__/support/testServer';
import { createTestUser } from '../../__tests__/support/testUser';
import {
  buildRideUpload,
  buildTileBlock,
  buildTileRow,
  buildTrack,
  buildTrackWithTileCount,
  DEFAULT_STARTED_AT,
  getStartOnDay,
  HOME_X,
  HOME_Y,
  listUserRides,
  listUserTiles,
  uploadRide,
} from '../../__tests__/support/tracks';
import { loadRecordingTrack } from '../../services/rides/rideTrack';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

function postRide(body, sender = user) {
  return sender.api.post('/rides').type('json').send(body);
}

async function getStoredHeartRates(recordingId) {
  const segments = await loadRecordingTrack(
    server.context.database,
    recordingId
  );
  return new Set(segments.flat().map(point => point.hr));
}

describe('a new ride', () => {
  it('gets its figures from its points', async () => {
    const upload = buildRideUpload({ title: 'To the lake' });

    const response = await postRide({ ...upload, distanceM: 1 }).expect(201);

    expect(response.body.ride).toEqual({
      id: upload.id,
      userId: user.id,
      source: 'phone',
      platform: null,
      title: 'To the lake',
      startedAt: DEFAULT_STARTED_AT,
      endedAt: '2026-05-01T08:06:40.000Z',
      distanceM: expect.closeTo(3260.5, 0),
      durationS: 400,
      state: 'synced',
      newTileCount: 3,
      externalId: null,
      deviceIds: ['test-phone'],
      polyline: expect.any(String),
    });
  });

  it('grows the square when it completes a block (acceptance check 2)', async () => {
    const before = await uploadRide(user, {
      tiles: buildTileBlock(HOME_X + 1, HOME_Y, 3, 4),
    });

    const after = await uploadRide(user, {
      tiles: buildTileBlock(HOME_X, HOME_Y, 1, 4),
      startedAt: getStartOnDay(1),
    });

    expect(before.score).toMatchObject({ squareSize: 3, squareX: HOME_X + 1 });
    expect(after.score).toMatchObject({
      squareSize: 4,
      squareX: HOME_X,
      squareY: HOME_Y,
      totalTiles: 16,
    });
  });

  it('claims all its tiles when it is long enough for a parser thread', async () => {
    const tiles = buildTileRow(HOME_X, HOME_Y, 200);

    await uploadRide(user, { tiles });

    expect(await listUserTiles(user)).toEqual(tiles);
  });

  it('claims nothing with an inaccurate point', async () => {
    const [points] = buildTrack();
    points[5] = { ...points[5], lat: points[5].lat + 0.012, accuracyM: 51 };

    await uploadRide(user, { segments: [points] });

    expect(await listUserTiles(user)).toEqual(buildTileRow(HOME_X, HOME_Y, 3));
  });

  it('takes tiles over from a ride that started later', async () => {
    await uploadRide(user, { startedAt: getStartOnDay(1) });

    await uploadRide(user, { tiles: buildTileRow(HOME_X, HOME_Y, 2) });

    const rides = await listUserRides(user);
    expect(rides.map(ride => ride.newTileCount)).toEqual([1, 2]);
  });
});

describe('a repeated id', () => {
  it('returns 200 with the stored ride', async () => {
    const { ride } = await uploadRide(user);

    const response = await postRide(
      buildRideUpload({ id: ride.id, title: 'New' })
    );

    expect(response).toMatchObject({ status: 200, body: { ride } });
  });

  it('creates one ride under concurrent retries', async () => {
    const upload = buildRideUpload();

    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => postRide(upload))
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 200, 200, 201,
    ]);
    expect(await listUserRides(user)).toHaveLength(1);
  });

  it('returns 409 to another user', async () => {
    const { ride } = await uploadRide(await createTestUser(server));

    const response = await postRide(buildRideUpload({ id: ride.id }));

    expectError(response, 409, 'ride_id_conflict');
  });

  it('returns 409 to one of two users who send it concurrently', async () => {
    const senders = [user, await createTestUser(server)];
    const upload = buildRideUpload();

    const responses = await Promise.all(
      senders.map(sender => postRide(upload, sender))
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });
});

describe('heart rate', () => {
  it('is not stored while upload is off (acceptance check 9)', async () => {
    const { ride } = await uploadRide(user, { source: 'watch', hr: 140 });

    expect(await getStoredHeartRates(ride.id)).toEqual(new Set([undefined]));
  });

  it('is stored once the rider allows it', async () => {
    await user.api.patch('/account').send({ hrUploadAllowed: true });

    const { ride } = await uploadRide(user, { source: 'watch', hr: 140 });

    expect(await getStoredHeartRates(ride.id)).toEqual(new Set([140]));
  });

  it('is not stored when the rider turns it off during the upload', async () => {
    await user.api.patch('/account').send({ hrUploadAllowed: true });
    const request = await openRequest(server, user, 'POST', '/rides');
    await user.api.patch('/account').send({ hrUploadAllowed: false });

    const { body } = await request.sendBody(buildRideUpload({ hr: 140 }));

    expect(await getStoredHeartRates(body.ride.id)).toEqual(
      new Set([undefined])
    );
  });
});

describe('bad input', () => {
  const point = { t: DEFAULT_STARTED_AT, lat: 48, lon: 11 };

  it.each([
    ['no points', []],
    ['40 seconds', [buildTrack()[0].slice(0, 3)]],
  ])('returns 422 too_short for %s', async (_description, segments) => {
    expectError(
      await postRide(buildRideUpload({ segments })),
      422,
      'too_short'
    );
    expect(await listUserRides(user)).toEqual([]);
  });

  it.each([
    ['id', { id: '1' }],
    ['source', { source: 'file' }],
    ['title', { title: 'a'.repeat(81) }],
    ['segments', { segments: null }],
    ['segments.0', { segments: [point] }],
    ['segments.0.1.lat', { segments: [[point, { ...point, lat: 91 }]] }],
    [
      'segments.0.0.t',
      { segments: [[{ ...point, t: '9999-12-31T23:00:00-05:00' }]] },
    ],
  ])('returns 422 that names an invalid %s', async (fieldName, fields) => {
    const response = await postRide({ ...buildRideUpload(), ...fields });

    expectError(response, 422, 'invalid_request');
    expect(response.body.error.message).toContain(`${fieldName}: `);
  });

  it('stores nothing when timeZone is invalid', async () => {
    await user.api
      .post('/rides?timeZone=Mars')
      .send(buildRideUpload())
      .expect(422);

    expect(await listUserRides(user)).toEqual([]);
  });

  it('returns 400 for malformed JSON', async () => {
    expectError(await postRide('{"id":'), 400, 'malformed_request');
  });

  it('returns 413 for one point above the limit', async () => {
    const segments = [Array(MAX_RIDE_POINT_COUNT + 1).fill({})];

    const response = await postRide({ ...buildRideUpload(), segments });

    expectError(response, 413, 'too_large');
    expect(response.body.error.message).toContain('500000 points');
  });

  it('returns 413 for a track that crosses more than 50,000 tiles', async () => {
    const segments = buildTrackWithTileCount(50_001);

    const response = await postRide(buildRideUpload({ segments }));

    expectError(response, 413, 'too_large');
    expect(response.body.error.message).toContain('50000 tiles');
  });

  it('returns 413 before parsing millions of JSON values', async () => {
    expectError(await postRide('{},'.repeat(3_000_000)), 413, 'too_large');
  });

  it('returns 400 for a body that is not UTF-8', async () => {
    const response = await user.api
      .post('/rides')
      .set('Content-Type', 'application/json; charset=utf-7')
      .send('+AHsAfQ-');

    expectError(response, 400, 'malformed_request');
  });

  it('returns 413 for a body that inflates beyond 64 MB', async () => {
    const response = await user.api
      .post('/rides')
      .type('json')
      .set('Content-Encoding', 'gzip')
      .serialize(body => body)
      .send(gzipSync(Buffer.alloc(MAX_RIDE_JSON_BYTES + 1, ' ')));

    expectError(response, 413, 'too_large');
    expect(response.body.error.message).toContain(`${MAX_RIDE_JSON_BYTES}`);
  });
});
