// Derives the square and the next square from a rider's tiles.

import {
  findLargestSquare,
  findNextSquare,
  type TargetBlock,
  type TileBlock,
  type TileSet,
} from '@quadrello/shared';

export interface TileSummary {
  claimedTiles: TileSet;
  square: TileBlock;
  nextSquare: TargetBlock;
}

/** Returns null when `claimedTiles` is empty. */
export function summarizeTiles(claimedTiles: TileSet): TileSummary | null {
  const square = findLargestSquare(claimedTiles);
  if (!square) {
    return null;
  }
  const nextSquare = findNextSquare(claimedTiles, square);
  return { claimedTiles, square, nextSquare };
}
