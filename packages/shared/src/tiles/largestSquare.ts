// The score: the maximal-square recurrence, evaluated only at claimed tiles, so
// that its cost is independent of their bounding box.

import { getTileX, getTileY, GRID_SIZE } from './grid';
import type { TileBlock } from './tileBlock';
import type { TileSet } from './tileSet';

/** Among equal squares, returns the one with the smallest y, then x. */
export function findLargestSquare({ sortedIds }: TileSet): TileBlock | null {
  const tileCount = sortedIds.length;
  if (tileCount === 0) {
    return null;
  }
  // sizes[index] is the largest square whose south-east tile is sortedIds[index].
  const sizes = new Uint16Array(tileCount).fill(1);
  let largestSize = 1;
  let largestIndex = 0;
  let northIndex = 0;

  for (let index = 1; index < tileCount; index++) {
    const tileId = sortedIds[index];
    if (sortedIds[index - 1] !== tileId - 1) {
      continue;
    }
    const northId = tileId - GRID_SIZE;
    while (sortedIds[northIndex] < northId) {
      northIndex++;
    }
    if (
      sortedIds[northIndex] === northId &&
      sortedIds[northIndex - 1] === northId - 1 &&
      tileId % GRID_SIZE > 0
    ) {
      const size =
        1 +
        Math.min(sizes[northIndex - 1], sizes[northIndex], sizes[index - 1]);
      sizes[index] = size;
      if (size > largestSize) {
        largestSize = size;
        largestIndex = index;
      }
    }
  }
  return {
    x: getTileX(sortedIds[largestIndex]) - largestSize + 1,
    y: getTileY(sortedIds[largestIndex]) - largestSize + 1,
    size: largestSize,
  };
}
