// Rides in Chicago with few points, which keeps playback quick.

import {
  offsetPosition,
  type Position,
  type TileCoordinates,
} from '@quadrello/shared';
import { buildTrackPoints } from '../../../dev/tracks/sampleLine';
import { getTileCenter } from '../../../dev/tracks/tileTrack';

const PAST_START_TIME_MS = Date.parse('2025-05-01T08:00:00Z');

export const HOME_TILE: TileCoordinates = [4200, 6088];

export function buildRide(positions: Position[], options = {}) {
  return buildTrackPoints(positions, {
    startTimeMs: PAST_START_TIME_MS,
    intervalS: 20,
    speedMps: 7,
    ...options,
  });
}

export function buildTileRide(tiles: TileCoordinates[], options = {}) {
  return buildRide(tiles.map(getTileCenter), { speedMps: 14, ...options });
}

/** Claims `tileCount` tiles eastward from HOME_TILE. */
export function buildRowRide(tileCount: number) {
  return buildTileRide([
    HOME_TILE,
    [HOME_TILE[0] + tileCount - 1, HOME_TILE[1]],
  ]);
}

export function getHomeOffset(eastM: number, northM: number) {
  return offsetPosition(getTileCenter(HOME_TILE), eastM, northM);
}

/** Returns one fix per second at `position`, over `durationS`. */
export function buildStandstill(position: Position, durationS: number) {
  return Array.from({ length: durationS + 1 }, (_, second) => ({
    ...position,
    timeMs: second * 1000,
  }));
}

/** Claims the `size` by `size` block whose north-west tile is HOME_TILE. */
export function buildBlockRide(size: number) {
  const [left, top] = HOME_TILE;
  const rowEnds = Array.from({ length: size }, (_, row): TileCoordinates[] => {
    const ends: TileCoordinates[] = [
      [left, top + row],
      [left + size - 1, top + row],
    ];
    return row % 2 === 0 ? ends : ends.reverse();
  });
  return buildTileRide(rowEnds.flat());
}
