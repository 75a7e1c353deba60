// The block of a given size with the fewest unclaimed tiles: the next square
// and the goal block. A branch-and-bound search skips sparse regions.

import { getTileId, getTileX, getTileY, GRID_SIZE, type TileId } from './grid';
import {
  countOverlappingTiles,
  countTilesByBlock,
  getUnclaimedTileIds,
  type TileBlock,
} from './tileBlock';
import type { TileSet } from './tileSet';

export interface TargetBlock extends TileBlock {
  missingTileIds: TileId[];
}

interface Candidate extends TileBlock {
  claimedCount: number;
  overlapCount: number;
}

/** The north-west tiles of a group of candidate blocks. */
interface SearchRegion extends TileBlock {
  /** No block of the group has more claimed tiles than this. */
  maxClaimedCount: number;
}

// Keeps the number of regions low when the block is small.
const MIN_REGION_SIZE = 8;

/** Returns the regions that can contain a claimed tile, densest first. */
function getSearchRegions(
  claimedTiles: TileSet,
  blockSize: number
): SearchRegion[] {
  const size = Math.max(blockSize, MIN_REGION_SIZE);
  const tileCounts = countTilesByBlock(claimedTiles, size);

  // A block extends at most into the regions east and south of its own.
  const regions = new Map<TileId, SearchRegion>();
  tileCounts.forEach((tileCount, originId) => {
    for (const y of [getTileY(originId) - size, getTileY(originId)]) {
      for (const x of [getTileX(originId) - size, getTileX(originId)]) {
        if (x >= 0 && y >= 0) {
          const region = regions.get(getTileId(x, y)) ?? {
            x,
            y,
            size,
            maxClaimedCount: 0,
          };
          region.maxClaimedCount += tileCount;
          regions.set(getTileId(x, y), region);
        }
      }
    }
  });
  return [...regions.values()].sort(
    (a, b) => b.maxClaimedCount - a.maxClaimedCount
  );
}

function isBetterCandidate(candidate: Candidate, best: Candidate): boolean {
  const difference =
    candidate.claimedCount - best.claimedCount ||
    candidate.overlapCount - best.overlapCount ||
    best.y - candidate.y ||
    best.x - candidate.x;
  return difference > 0;
}

/** Slides a block over `region` and returns the best candidate so far. */
function searchRegion(
  claimedTiles: TileSet,
  square: TileBlock,
  region: SearchRegion,
  initialBest: Candidate
): Candidate {
  const { size } = initialBest;
  const lastX = Math.min(region.x + region.size - 1, GRID_SIZE - size);
  const lastY = Math.min(region.y + region.size - 1, GRID_SIZE - size);
  // Claimed tiles per column, over the rows that the block covers.
  const columnCounts = new Int32Array(lastX + size - region.x);
  const addRow = (y: number, increment: number): void => {
    const startId = getTileId(region.x, y);
    const rowIds = claimedTiles.getRange(
      startId,
      startId + columnCounts.length
    );
    for (let index = rowIds.length - 1; index >= 0; index--) {
      columnCounts[rowIds[index] - startId] += increment;
    }
  };

  for (let y = region.y; y < region.y + size - 1; y++) {
    addRow(y, 1);
  }
  let best = initialBest;
  for (let y = region.y; y <= lastY; y++) {
    addRow(y + size - 1, 1);
    let claimedCount = 0;
    for (let column = 0; column < size - 1; column++) {
      claimedCount += columnCounts[column];
    }
    for (let x = region.x; x <= lastX; x++) {
      claimedCount += columnCounts[x - region.x + size - 1];
      if (claimedCount >= best.claimedCount) {
        const overlapCount = countOverlappingTiles({ x, y, size }, square);
        const candidate = { x, y, size, claimedCount, overlapCount };
        best = isBetterCandidate(candidate, best) ? candidate : best;
      }
      claimedCount -= columnCounts[x - region.x];
    }
    addRow(y, -1);
  }
  return best;
}

/**
 * Among equal blocks, prefers the greatest overlap with `square` (the largest
 * square of `claimedTiles`), then the smallest y, then the smallest x.
 */
export function findTargetBlock(
  claimedTiles: TileSet,
  square: TileBlock,
  size: number
): TargetBlock {
  if (size <= square.size) {
    return { x: square.x, y: square.y, size, missingTileIds: [] };
  }
  let best: Candidate = { x: 0, y: 0, size, claimedCount: 0, overlapCount: 0 };
  for (const region of getSearchRegions(claimedTiles, size)) {
    if (region.maxClaimedCount < best.claimedCount) {
      break;
    }
    best = searchRegion(claimedTiles, square, region, best);
  }
  const block = { x: best.x, y: best.y, size };
  return { ...block, missingTileIds: getUnclaimedTileIds(claimedTiles, block) };
}

export function findNextSquare(
  claimedTiles: TileSet,
  square: TileBlock
): TargetBlock {
  return findTargetBlock(claimedTiles, square, square.size + 1);
}
