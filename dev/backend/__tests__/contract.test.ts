// One suite for the in-memory backend and the real server, so that the phone's
// tests cannot pass against behaviour that the server lacks.

import {
  importJobSchema,
  rideUploadResultSchema,
  userSchema,
} from '@quadrello/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildTileTrack } from '../../tracks/tileTrack';
import { createInMemoryBackend, setUpRealBackend } from './contractBackends';

const MAY_ROW = buildTileTrack(
  [
    [8000, 5000],
    [8002, 5000],
  ],
  { startTimeMs: Date.parse('2025-05-10T08:00:00Z') }
);
const JUNE_SQUARE = buildTileTrack(
  [
    [8000, 5000],
    [8001, 5000],
    [8001, 5001],
    [8000, 5001],
  ],
  { startTimeMs: Date.parse('2025-06-10T08:00:00Z') }
);

async function readError(responsePromise) {
  const response = await responsePromise;
  return `${response.status} ${(await response.json()).error.code}`;
}

describe.each([createInMemoryBackend(), setUpRealBackend()])(
  '$name',
  backend => {
    let email;
    let api;

    async function requestLinkToken(address) {
      await backend
        .createClient()
        .request('POST', '/auth/link', { email: address });
      return backend.getLinkToken(address);
    }

    function verifyLink(token) {
      return backend.createClient().request('POST', '/auth/verify', { token });
    }

    async function signIn(address) {
      const response = await verifyLink(await requestLinkToken(address));
      return backend.createClient((await response.json()).sessionToken);
    }

    beforeEach(async () => {
      email = `${crypto.randomUUID()}@example.com`;
      api = await signIn(email);
    });

    it('returns 401 for a used sign-in link', async () => {
      const token = await requestLinkToken(email);
      await verifyLink(token);
      expect(await readError(verifyLink(token))).toBe('401 invalid_link');
    });

    it('returns 401 after sign-out', async () => {
      await api.request('DELETE', '/auth/session');
      expect(await readError(api.request('GET', '/account'))).toBe(
        '401 unauthorized'
      );
    });

    it('creates an account with the default settings', async () => {
      expect(userSchema.parse(await api.getJson('/account'))).toMatchObject({
        email,
        locale: 'en',
        goalSquare: 10,
        hrUploadAllowed: false,
        healthSaveFields: [],
      });
    });

    it('changes only the settings in a PATCH', async () => {
      const user = await api.getJson('/account');
      await api.request('PATCH', '/account', { goalSquare: 25 });
      expect(await api.getJson('/account')).toEqual({
        ...user,
        goalSquare: 25,
      });
    });

    it('returns 422 for a schema violation', async () => {
      const response = api.request('PATCH', '/account', { goalSquare: 0 });
      expect(await readError(response)).toBe('422 invalid_request');
    });

    it('starts empty after account deletion', async () => {
      await api.uploadRide(MAY_ROW);
      await api.request('DELETE', '/account');
      const newApi = await signIn(email);
      expect(await newApi.getJson('/tiles')).toEqual({ tiles: [] });
    });

    it('returns the ride and the score of an upload', async () => {
      const result = await api.uploadRide(JUNE_SQUARE, { title: 'Loop' });
      expect(rideUploadResultSchema.parse(result)).toMatchObject({
        ride: {
          title: 'Loop',
          state: 'synced',
          startedAt: '2025-06-10T08:00:00.000Z',
          newTileCount: 4,
        },
        score: {
          squareSize: 2,
          squareX: 8000,
          squareY: 5000,
          totalTiles: 4,
          todayTiles: 0,
        },
      });
    });

    it('stores a repeated upload once', async () => {
      const { ride } = await api.uploadRide(MAY_ROW);
      await api.uploadRide(MAY_ROW, { id: ride.id });
      expect((await api.getJson('/rides')).rides).toEqual([ride]);
    });

    it('returns 422 for a ride under 60 s', async () => {
      await expect(api.uploadRide(MAY_ROW.slice(0, 10))).rejects.toThrow(
        /422.*too_short/
      );
    });

    it("returns 409 for another user's ride id", async () => {
      const { ride } = await api.uploadRide(MAY_ROW);
      const otherApi = await signIn(`other-${email}`);
      await expect(
        otherApi.uploadRide(MAY_ROW, { id: ride.id })
      ).rejects.toThrow(/409.*ride_id_conflict/);
    });

    it('returns 410 for a deleted ride id', async () => {
      const { ride } = await api.uploadRide(MAY_ROW);
      await api.request('DELETE', `/rides/${ride.id}`);
      await expect(api.uploadRide(MAY_ROW, { id: ride.id })).rejects.toThrow(
        /410.*ride_deleted/
      );
    });

    it('releases only the tiles that no other ride crosses', async () => {
      const { ride } = await api.uploadRide(MAY_ROW);
      await api.uploadRide(JUNE_SQUARE);
      await api.request('DELETE', `/rides/${ride.id}`);
      expect((await api.getJson('/tiles')).tiles).toEqual([
        [8000, 5000],
        [8001, 5000],
        [8000, 5001],
        [8001, 5001],
      ]);
    });

    it('credits a tile to the earliest ride', async () => {
      await api.uploadRide(JUNE_SQUARE);
      await api.uploadRide(MAY_ROW);
      expect((await api.getJson('/rides')).monthlyTotals).toMatchObject([
        { month: '2025-06', rideCount: 1, newTileCount: 2 },
        { month: '2025-05', rideCount: 1, newTileCount: 3 },
      ]);
    });

    it('pages the ride list, newest first', async () => {
      await api.uploadRide(MAY_ROW, { title: 'May' });
      await api.uploadRide(JUNE_SQUARE, { title: 'June' });
      const { nextCursor } = await api.getJson('/rides?limit=1');
      const query = new URLSearchParams({ limit: '1', cursor: nextCursor });
      expect(await api.getJson(`/rides?${query}`)).toMatchObject({
        rides: [{ title: 'May' }],
        nextCursor: null,
      });
    });

    it('lists an uploaded file as an import job', async () => {
      const job = await api.uploadFile(
        '/imports',
        'ride.gpx',
        Buffer.from('<gpx/>')
      );
      expect((await api.getJson('/imports')).jobs).toMatchObject([
        {
          id: importJobSchema.parse(job).id,
          kind: 'gpx',
          fileName: 'ride.gpx',
        },
      ]);
    });

    it('returns 422 for an unsupported file extension', async () => {
      await expect(
        api.uploadFile('/imports', 'notes.txt', Buffer.from('text'))
      ).rejects.toThrow(/422.*unsupported/);
    });

    it('returns 201 for feedback', async () => {
      const response = await api.request('POST', '/feedback', {
        kind: 'idea',
        text: 'More tiles',
      });
      expect(response.status).toBe(201);
    });
  }
);
