// Rejects a track that is larger than any real ride, whatever its source.

import {
  addTrackPoint,
  countPoints,
  EMPTY_TRACK_TOTALS,
  MAX_RIDE_POINT_COUNT,
  type TileId,
  type TrackSegment,
} from '@quadrello/shared';
import { FileError } from '../activityFiles/activityFile';

// The equator has 16,384 tiles. A fabricated track could cross millions.
const MAX_RIDE_TILE_COUNT = 50_000;

export class TrackLimitError extends FileError {
  constructor(limitDescription: string) {
    super('too_large', `track exceeds the limit of ${limitDescription}`);
  }
}

export function checkPointCount(pointCount: number): void {
  if (pointCount > MAX_RIDE_POINT_COUNT) {
    throw new TrackLimitError(`${MAX_RIDE_POINT_COUNT} points`);
  }
}

/** Stops at the limit, where summarizeTrack would keep every tile in memory. */
function checkTileCount(segments: readonly TrackSegment[]): void {
  const tileIds = new Set<TileId>();
  for (const segment of segments) {
    let totals = EMPTY_TRACK_TOTALS;
    for (const point of segment) {
      const step = addTrackPoint(totals, point);
      totals = step.totals;
      step.tileVisits.forEach(({ tileId }) => tileIds.add(tileId));
      if (tileIds.size > MAX_RIDE_TILE_COUNT) {
        throw new TrackLimitError(`${MAX_RIDE_TILE_COUNT} tiles`);
      }
    }
  }
}

/** `segments` must have passed filterTrack. */
export function checkTrackLimits(segments: readonly TrackSegment[]): void {
  checkPointCount(countPoints(segments));
  checkTileCount(segments);
}
