// Rejects a track that is larger than any real ride, whatever its source.

import { MAX_RIDE_POINT_COUNT } from '@quadrello/shared';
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

export function checkTileCount(tileCount: number): void {
  if (tileCount > MAX_RIDE_TILE_COUNT) {
    throw new TrackLimitError(`${MAX_RIDE_TILE_COUNT} tiles`);
  }
}
