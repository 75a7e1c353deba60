// Tests /tiles: the claimed set, tile detail and the exports.

import { getTileBounds, getTileId } from '@quadrello/shared';
import { DomUtils, parseDocument } from 'htmlparser2';
import { beforeEach, describe, expect, it } from 'vitest';
import { expectError } from '../../__tests__/support/responses';
import { setUpTestServer } from '../../__tests__/support/testServer';
import { createTestUser } from '../../__tests__/support/testUser';
import {
  buildTileBlock,
  buildTileRow,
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

function exportTiles(tileSet, format) {
  return user.api.get('/tiles/export').query({ tileSet, format }).buffer();
}

async function exportTileCoordinates(tileSet) {
  const { body } = await exportTiles(tileSet, 'geojson');
  return body.features.map(({ properties }) => [properties.x, properties.y]);
}

describe('GET /tiles', () => {
  it('returns 304 while the set is unchanged', async () => {
    await uploadRide(user);
    const { headers } = await user.api.get('/tiles');
    await uploadRide(user, { startedAt: getStartOnDay(1) });

    await user.api
      .get('/tiles')
      .set({ 'If-None-Match': headers.etag, 'Cache-Control': 'no-cache' })
      .expect(304);
  });

  it("keeps the set out of the client's HTTP cache", async () => {
    await user.api.get('/tiles').expect('Cache-Control', 'no-store');
  });

  it('returns the new set for an outdated ETag', async () => {
    const { headers } = await user.api.get('/tiles');
    await uploadRide(user);

    const response = await user.api
      .get('/tiles')
      .set('If-None-Match', headers.etag);

    expect(response.body).toEqual({ tiles: buildTileRow(HOME_X, HOME_Y, 3) });
  });

  it('compresses a large set', async () => {
    await uploadRide(user, { tiles: buildTileBlock(HOME_X, HOME_Y, 12) });

    await user.api
      .get('/tiles')
      .set('Accept-Encoding', 'gzip')
      .expect('Content-Encoding', 'gzip');
  });
});

describe('GET /tiles/:x/:y', () => {
  it('returns the earliest ride and its time in the tile', async () => {
    await uploadRide(user, { startedAt: getStartOnDay(1) });
    const { ride } = await uploadRide(user);

    const response = await user.api.get(`/tiles/${HOME_X}/${HOME_Y}`);

    expect(response.body).toEqual({
      tile: {
        userId: user.id,
        x: HOME_X,
        y: HOME_Y,
        firstRideId: ride.id,
        claimedAt: ride.startedAt,
      },
      ride,
    });
  });

  it('returns 404 for an unclaimed tile', async () => {
    expectError(await user.api.get('/tiles/1/1'), 404, 'not_found');
  });

  it.each(['16384/0', '-1/0', '1.5/0', '0/north'])(
    'returns 422 for %s',
    async path => {
      expectError(await user.api.get(`/tiles/${path}`), 422, 'invalid_request');
    }
  );
});

describe('GET /tiles/export', () => {
  it('outlines each tile as a GeoJSON polygon', async () => {
    await uploadRide(user);
    const { west, south, east, north } = getTileBounds(
      getTileId(HOME_X, HOME_Y)
    );
    const expectedRing = [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ];

    const { body } = await exportTiles('claimed', 'geojson');

    expect(body.features[0].geometry).toEqual({
      type: 'Polygon',
      coordinates: [
        expectedRing.map(corner =>
          corner.map(degrees => expect.closeTo(degrees, 5))
        ),
      ],
    });
  });

  it('joins several chunks into one document', async () => {
    await uploadRide(user, { tiles: buildTileBlock(HOME_X, HOME_Y, 23) });

    expect(await exportTileCoordinates('claimed')).toHaveLength(23 * 23);
  });

  it.each([
    ['gpx', 'trk'],
    ['kml', 'Placemark'],
  ])('writes %s with one %s per tile', async (format, elementName) => {
    await uploadRide(user);

    const { text } = await exportTiles('claimed', format);

    const document = parseDocument(text, { xmlMode: true });
    expect(DomUtils.getElementsByTagName(elementName, document)).toHaveLength(
      3
    );
  });

  it('sends a named attachment', async () => {
    await exportTiles('nextSquare', 'gpx')
      .expect('Content-Type', 'application/gpx+xml')
      .expect('Content-Disposition', /attachment.*quadrello-next-square\.gpx/);
  });

  it('lists the tiles that the next square lacks', async () => {
    await uploadRide(user, {
      tiles: buildTileBlock(HOME_X, HOME_Y, 3).slice(0, 8),
    });

    expect(await exportTileCoordinates('nextSquare')).toEqual([
      [HOME_X + 2, HOME_Y + 2],
    ]);
  });

  it('lists the tiles that the goal lacks', async () => {
    await user.api.patch('/account').send({ goalSquare: 5 });
    await uploadRide(user);

    expect(await exportTileCoordinates('goal')).toHaveLength(5 * 5 - 3);
  });

  it('is empty for a rider without tiles', async () => {
    expect(await exportTileCoordinates('goal')).toEqual([]);
  });

  it('returns 422 for an unknown format', async () => {
    expectError(await exportTiles('claimed', 'csv'), 422, 'invalid_request');
  });
});
