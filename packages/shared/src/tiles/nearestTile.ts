// The unclaimed tile whose edge is closest to a position.

import {
  getRelativePosition,
  METERS_PER_DEGREE,
  normalizeDegrees,
  type Position,
  type RelativePosition,
} from '../geo/position';
import { clampNumber } from '../helpers/numbers';
import { findFirstIndex } from '../helpers/binarySearch';
import {
  getTileId,
  GRID_SIZE,
  projectLatitude,
  projectLongitude,
  unprojectX,
  unprojectY,
  wrapTileX,
  type TileId,
} from './grid';
import type { TileSet } from './tileSet';

/** `position` is the tile's closest point; `distanceM` is 0 inside the tile. */
export interface NearestTile extends RelativePosition {
  tileId: TileId;
}

type Step = -1 | 1;

const STEPS: Step[] = [-1, 1];

/** Counts consecutive claimed tiles from (x, y), up to the edge of the grid. */
function getRunLength(
  claimedTiles: TileSet,
  x: number,
  y: number,
  step: Step
): number {
  const startId = getTileId(x, y);
  const startIndex = claimedTiles.findLowerBound(startId);
  if (claimedTiles.sortedIds[startIndex] !== startId) {
    return 0;
  }
  return findFirstIndex(
    step > 0 ? GRID_SIZE - x : x + 1,
    offset =>
      claimedTiles.sortedIds[startIndex + offset * step] !==
      startId + offset * step
  );
}

/** Returns the first unclaimed column from `x`, not wrapped into the grid. */
function findUnclaimedColumn(
  claimedTiles: TileSet,
  x: number,
  y: number,
  step: Step
): number {
  const skipRun = (startX: number): number =>
    startX + step * getRunLength(claimedTiles, wrapTileX(startX), y, step);
  // The second call continues a run that ends at the antimeridian.
  return skipRun(skipRun(x));
}

function isNearer(tile: NearestTile, nearest: NearestTile | null): boolean {
  return (
    nearest === null ||
    (tile.distanceM - nearest.distanceM || tile.tileId - nearest.tileId) < 0
  );
}

/** Among equally near tiles, returns the one with the smallest y, then x. */
export function findNearestUnclaimedTile(
  claimedTiles: TileSet,
  origin: Position
): NearestTile | null {
  const originX = Math.floor(projectLongitude(origin.lon));
  const originY = Math.floor(projectLatitude(origin.lat));
  let nearest: NearestTile | null = null;

  for (const rowStep of STEPS) {
    for (let y = originY; y >= 0 && y < GRID_SIZE; y += rowStep) {
      const lat = clampNumber(origin.lat, unprojectY(y + 1), unprojectY(y));
      const rowDistanceM = Math.abs(lat - origin.lat) * METERS_PER_DEGREE;
      if (nearest !== null && rowDistanceM > nearest.distanceM) {
        break;
      }
      for (const columnStep of STEPS) {
        const x = findUnclaimedColumn(claimedTiles, originX, y, columnStep);
        const lon = normalizeDegrees(
          clampNumber(origin.lon, unprojectX(x), unprojectX(x + 1))
        );
        const tileId = getTileId(wrapTileX(x), y);
        const tile = { tileId, ...getRelativePosition(origin, { lat, lon }) };
        if (isNearer(tile, nearest)) {
          nearest = tile;
        }
      }
    }
  }
  return nearest;
}
