// Builds test rides through given tiles.

import {
  unprojectX,
  unprojectY,
  type Position,
  type TileCoordinates,
  type TrackPoint,
} from '@quadrello/shared';
import { buildTrackPoints, type TrackOptions } from './sampleLine';

export function getTileCenter([x, y]: TileCoordinates): Position {
  return { lat: unprojectY(y + 0.5), lon: unprojectX(x + 0.5) };
}

/** Returns a ride in straight lines between the centres of two or more tiles. */
export function buildTileTrack(
  tiles: TileCoordinates[],
  options?: TrackOptions
): TrackPoint[] {
  return buildTrackPoints(tiles.map(getTileCenter), {
    intervalS: 5,
    ...options,
  });
}
