// The cluster: the largest 4-connected set of claimed tiles whose four edge
// neighbours are all claimed.

import { getTileX, GRID_SIZE, type TileId } from './grid';
import type { TileSet } from './tileSet';

function findEnclosedTiles({ sortedIds }: TileSet): Set<TileId> {
  const enclosedIds = new Set<TileId>();
  const lastIndex = sortedIds.length - 1;
  let northIndex = 0;
  let southIndex = 0;
  for (let index = 1; index < lastIndex; index++) {
    const hasRowNeighbors = sortedIds[index + 1] - sortedIds[index - 1] === 2;
    if (!hasRowNeighbors) {
      continue;
    }
    const tileId = sortedIds[index];
    const northId = tileId - GRID_SIZE;
    const southId = tileId + GRID_SIZE;
    while (sortedIds[northIndex] < northId) {
      northIndex++;
    }
    while (sortedIds[southIndex] < southId) {
      southIndex++;
    }
    if (
      sortedIds[northIndex] === northId &&
      sortedIds[southIndex] === southId &&
      // The neighbours of a tile at the antimeridian would be in other rows.
      getTileX(tileId + 1) > 1
    ) {
      enclosedIds.add(tileId);
    }
  }
  return enclosedIds;
}

/** Removes the component of `startId` from `tileIds` and returns its size. */
function removeComponent(tileIds: Set<TileId>, startId: TileId): number {
  const componentIds: TileId[] = [];
  const visitTile = (tileId: TileId): void => {
    if (tileIds.delete(tileId)) {
      componentIds.push(tileId);
    }
  };
  visitTile(startId);
  // The iteration also visits the ids that it appends.
  for (const tileId of componentIds) {
    visitTile(tileId - GRID_SIZE);
    visitTile(tileId - 1);
    visitTile(tileId + 1);
    visitTile(tileId + GRID_SIZE);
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
