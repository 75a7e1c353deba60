// Grid traversal: the tiles that a straight line in tile space crosses.

import type { Position } from '../geo/position';
import {
  getTileId,
  GRID_SIZE,
  projectLatitude,
  projectLongitude,
  wrapTileX,
  type TileId,
} from './grid';

/** Returns the fraction of the line at which it leaves `cell` on one axis. */
function getExitFraction(cell: number, start: number, end: number): number {
  if (cell === Math.floor(end)) {
    return Infinity;
  }
  const boundary = end > start ? cell + 1 : cell;
  return (boundary - start) / (end - start);
}

/**
 * Returns the crossed tiles in order, from the tile of `from` to that of `to`.
 * A line across the antimeridian takes the short way.
 */
export function getCrossedTiles(from: Position, to: Position): TileId[] {
  const startX = projectLongitude(from.lon);
  const startY = projectLatitude(from.lat);
  const wrappedEndX = projectLongitude(to.lon);
  const wrapCount = Math.round((startX - wrappedEndX) / GRID_SIZE);
  const endX = wrappedEndX + wrapCount * GRID_SIZE;
  const endY = projectLatitude(to.lat);

  let x = Math.floor(startX);
  let y = Math.floor(startY);
  const stepCount =
    Math.abs(Math.floor(endX) - x) + Math.abs(Math.floor(endY) - y);
  const tileIds = [getTileId(wrapTileX(x), y)];
  for (let step = 0; step < stepCount; step++) {
    if (getExitFraction(x, startX, endX) <= getExitFraction(y, startY, endY)) {
      x += Math.sign(endX - startX);
    } else {
      y += Math.sign(endY - startY);
    }
    tileIds.push(getTileId(wrapTileX(x), y));
  }
  return tileIds;
}
