// The score: the maximal-square recurrence, evaluated only at claimed tiles, so
// that its cost is independent of their bounding box.

import { getTileX, getTileY, GRID_SIZE } from './grid';
import type { TileBlock } from './tileBlock';
import type { TileSet } from './tileSet';

/** Among equal squares, returns the one with the smallest y, then x. */
export function findLargestSquare({ sortedIds }: TileSet): TileBlock | null {
  // sizes[index] is the largest square whose south-east tile is sortedIds[index].
  const sizes = new Uint16Array(sortedIds.length);
  let largestSquare: TileBlock | null = null;
  let largestSize = 0;
  let northWestIndex = 0;

  for (let index = 0; index < sortedIds.length; index++) {
    const tileId = sortedIds[index];
    const northWestId = tileId - GRID_SIZE - 1;
    while (sortedIds[northWestIndex] < northWestId) {
      northWestIndex++;
    }
    const hasAllNeighbors =
      sortedIds[northWestIndex] === northWestId &&
      sortedIds[northWestIndex + 1] === northWestId + 1 &&
      sortedIds[index - 1] === tileId - 1 &&
      getTileX(tileId) > 0;
    const size = hasAllNeighbors
      ? 1 +
        Math.min(
          sizes[northWestIndex],
          sizes[northWestIndex + 1],
          sizes[index - 1]
        )
      : 1;
    sizes[index] = size;

    if (size > largestSize) {
      largestSize = size;
      largestSquare = {
        x: getTileX(tileId) - size + 1,
        y: getTileY(tileId) - size + 1,
        size,
      };
    }
  }
  return largestSquare;
}
