// Finds when each square size was first reached. Recomputing the largest square
// for each of thousands of days would take seconds, so this goes size by size.

import { getTileX, GRID_SIZE } from '@quadrello/shared';

/** All full squares of one size. Both arrays have one entry per square. */
export interface FullSquares {
  /** The north-west tiles, ascending. */
  originIds: Int32Array;
  /** The index of the day on which the last tile was claimed. */
  dayIndices: Int32Array;
}

/** A larger square is full once the four squares in its corners are. */
function findLargerSquares({
  originIds,
  dayIndices,
}: FullSquares): FullSquares {
  const largerOriginIds = new Int32Array(originIds.length);
  const largerDayIndices = new Int32Array(originIds.length);
  let squareCount = 0;
  let southIndex = 0;

  for (let index = 0; index < originIds.length; index++) {
    const originId = originIds[index];
    const southId = originId + GRID_SIZE;
    while (originIds[southIndex] < southId) {
      southIndex++;
    }
    if (
      originIds[index + 1] === originId + 1 &&
      originIds[southIndex] === southId &&
      originIds[southIndex + 1] === southId + 1 &&
      getTileX(originId) < GRID_SIZE - 1
    ) {
      largerOriginIds[squareCount] = originId;
      largerDayIndices[squareCount] = Math.max(
        dayIndices[index],
        dayIndices[index + 1],
        dayIndices[southIndex],
        dayIndices[southIndex + 1]
      );
      squareCount++;
    }
  }
  return {
    originIds: largerOriginIds.subarray(0, squareCount),
    dayIndices: largerDayIndices.subarray(0, squareCount),
  };
}

/**
 * `claimedTiles` are the squares of size 1. Returns the size of the largest
 * square at the end of each day.
 */
export function computeDailySquareSizes(
  claimedTiles: FullSquares,
  dayCount: number
): number[] {
  const squareSizes = new Array<number>(dayCount).fill(0);
  let squares = claimedTiles;
  for (let size = 1; squares.originIds.length > 0; size++) {
    const firstDayIndex = squares.dayIndices.reduce((first, second) =>
      Math.min(first, second)
    );
    squareSizes.fill(size, firstDayIndex);
    squares = findLargerSquares(squares);
  }
  return squareSizes;
}
