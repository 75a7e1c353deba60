// The block of a given size with the fewest unclaimed tiles: the next square
// and the goal block. A branch-and-bound search skips sparse regions.

import {
  getTileCoordinates,
  getTileId,
  getTileX,
  getTileY,
  GRID_SIZE,
  type TileId,
} from './grid';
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

/** Counts, by origin of each region, the tiles that its blocks can reach. */
function countReachableTiles(
  tileCounts: Map<TileId, number>,
  regionSize: number,
  blockSize: number
): Map<TileId, number> {
  const reach = regionSize + blockSize - 2;
  const reachableCounts = new Map<TileId, number>();
  tileCounts.forEach((tileCount, tileId) => {
    const lastX = getTileX(tileId);
    const lastY = getTileY(tileId);
    const minX = Math.max(0, lastX - reach);
    const minY = Math.max(0, lastY - reach);
    for (let y = lastY; y >= minY; y -= regionSize) {
      for (let x = lastX; x >= minX; x -= regionSize) {
        const originId = getTileId(x, y);
        const previousCount = reachableCounts.get(originId) ?? 0;
        reachableCounts.set(originId, previousCount + tileCount);
      }
    }
  });
  return reachableCounts;
}

/** Returns the regions that can contain a claimed tile, densest first. */
function getSearchRegions(
  claimedTiles: TileSet,
  blockSize: number
): SearchRegion[] {
  const halfSize = Math.floor(blockSize / 2);
  const isLargeBlock = halfSize >= MIN_REGION_SIZE;
  const size = isLargeBlock ? halfSize : Math.max(blockSize, MIN_REGION_SIZE);
  const tileCounts = countTilesByBlock(claimedTiles, size);
  const regions = Array.from(
    countReachableTiles(tileCounts, size, blockSize),
    ([originId, reachableCount]): SearchRegion => {
      const [x, y] = getTileCoordinates(originId);
      // A large block covers the whole region to the south-east of its own.
      const minMissingCount = isLargeBlock
        ? size ** 2 - (tileCounts.get(getTileId(x + size, y + size)) ?? 0)
        : 0;
      const maxClaimedCount = Math.min(
        reachableCount,
        blockSize ** 2 - minMissingCount
      );
      return { x, y, size, maxClaimedCount };
    }
  );
  return regions.sort((a, b) => b.maxClaimedCount - a.maxClaimedCount);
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

  let best = initialBest;
  let maxCountInRow = Infinity;
  const searchRow = (y: number): void => {
    let claimedCount = 0;
    for (let column = 0; column < size - 1; column++) {
      claimedCount += columnCounts[column];
    }
    maxCountInRow = 0;
    for (let x = region.x; x <= lastX; x++) {
      claimedCount += columnCounts[x - region.x + size - 1];
      maxCountInRow = Math.max(maxCountInRow, claimedCount);
      if (claimedCount >= best.claimedCount) {
        const overlapCount = countOverlappingTiles({ x, y, size }, square);
        const candidate = { x, y, size, claimedCount, overlapCount };
        best = isBetterCandidate(candidate, best) ? candidate : best;
      }
      claimedCount -= columnCounts[x - region.x];
    }
  };

  for (let y = region.y; y < region.y + size - 1; y++) {
    addRow(y, 1);
  }
  for (let y = region.y; y <= lastY; y++) {
    addRow(y + size - 1, 1);
    // A step to the south gains at most one row of tiles.
    maxCountInRow += size;
    if (maxCountInRow >= best.claimedCount) {
      searchRow(y);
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
