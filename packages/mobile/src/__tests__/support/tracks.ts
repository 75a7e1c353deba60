// Tracks and routes for the phone's tests.

import { buildTileTrack, getTileCenter } from '@quadrello/dev/tracks/tileTrack';
import { encodeThumbnailPolyline, offsetPosition } from '@quadrello/shared';

const HOME_X = 4200;
const HOME_Y = 6088;

/** `offsets` are tile columns and rows relative to the home tile. */
export function buildTrack(...offsets) {
  const tiles = offsets.map(([column, row]) => [HOME_X + column, HOME_Y + row]);
  return buildTileTrack(tiles, { intervalS: 25, speedMps: 12 });
}

/** Claims three tiles in a row. */
export const ROW_TRACK = buildTrack([0, 0], [2, 0]);

/** Claims a 2×2 square. */
export const SQUARE_TRACK = buildTrack([0, 0], [1, 0], [1, 1], [0, 1]);

export function getHomeOffset(eastM, northM) {
  return offsetPosition(getTileCenter([HOME_X, HOME_Y]), eastM, northM);
}

/** Makes the backend serve a route that leads 4 km east and then turns left. */
export function serveRoute(phone) {
  const positions = [
    getHomeOffset(0, 0),
    getHomeOffset(4000, 0),
    getHomeOffset(4000, 500),
  ];
  const route = {
    id: crypto.randomUUID(),
    userId: phone.state.account.user.id,
    name: 'East and north',
    source: 'gpx',
    lengthM: 4500,
    tiles: [[HOME_X, HOME_Y]],
    polyline: encodeThumbnailPolyline(positions, 4500),
    updatedAt: '2026-06-01T00:00:00Z',
    geometry: {
      type: 'LineString',
      coordinates: positions.map(({ lat, lon }) => [lon, lat]),
    },
    turns: [{ distanceM: 4000, direction: 'left', instruction: null }],
  };
  phone.backend.interceptRequests(() => Response.json({ routes: [route] }), {
    route: 'GET /routes',
  });
  phone.backend.interceptRequests(() => Response.json(route), {
    route: 'GET /routes/:id',
  });
  return route;
}
