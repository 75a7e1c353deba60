// The cluster: the largest 4-connected set of claimed tiles whose four edge
// neighbours are all claimed.

import { getTileX, GRID_SIZE, type TileId } from './grid';
import type { TileSet } from './tileSet';

const NEIGHBOR_OFFSETS = [-GRID_SIZE, -1, 1, GRID_SIZE];

function findEnclosedTiles({ sortedIds }: TileSet): Set<TileId> {
  const claimedIds = new Set(sortedIds);
  return new Set(
    sortedIds.filter(
      (tileId, index) =>
        sortedIds[index - 1] === tileId - 1 &&
        sortedIds[index + 1] === tileId + 1 &&
        claimedIds.has(tileId - GRID_SIZE) &&
        claimedIds.has(tileId + GRID_SIZE) &&
        getTileX(tileId) > 0 &&
        getTileX(tileId) < GRID_SIZE - 1
    )
  );
}

/** Removes the component of `startId` from `tileIds` and returns its size. */
function removeComponent(tileIds: Set<TileId>, startId: TileId): number {
  const componentIds = [startId];
  tileIds.delete(startId);
  // The iteration also visits the ids that it appends.
  for (const tileId of componentIds) {
    for (const offset of NEIGHBOR_OFFSETS) {
      if (tileIds.delete(tileId + offset)) {
        componentIds.push(tileId + offset);
      }
    }
  }
  return componentIds.length;
}

export function computeClusterSize(claimedTiles: TileSet): number {
  const unvisitedIds = findEnclosedTiles(claimedTiles);
  let clusterSize = 0;
  for (const tileId of unvisitedIds) {
    clusterSize = Math.max(clusterSize, removeComponent(unvisitedIds, tileId));
  }
  return clusterSize;
}
