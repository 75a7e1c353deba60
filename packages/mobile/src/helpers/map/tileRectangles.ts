// Rectangles in tile space, and the claimed tiles merged into few of them.

import {
  countTilesByBlock,
  getTileCoordinates,
  getTileId,
  GRID_SIZE,
  projectLatitude,
  projectLongitude,
  TileSet,
  type GeoBounds,
  type TileId,
} from '@quadrello/shared';

/** `right` and `bottom` are exclusive. */
export interface TileRectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Separates the dashed outlines of adjacent target tiles. */
export const TARGET_TILE_INSET = 0.03;

/** `inset` is a fraction of a tile. */
export function getTileRectangle(tileId: TileId, inset: number): TileRectangle {
  const [x, y] = getTileCoordinates(tileId);
  return {
    left: x + inset,
    top: y + inset,
    right: x + 1 - inset,
    bottom: y + 1 - inset,
  };
}

export function projectBounds({
  west,
  south,
  east,
  north,
}: GeoBounds): TileRectangle {
  return {
    left: projectLongitude(west),
    top: projectLatitude(north),
    right: projectLongitude(east),
    bottom: projectLatitude(south),
  };
}

/** Grows the rectangle by `margin` and to whole tiles, within the grid. */
export function expandToWholeTiles(
  { left, top, right, bottom }: TileRectangle,
  margin = 0
): TileRectangle {
  return {
    left: Math.max(0, Math.floor(left - margin)),
    top: Math.max(0, Math.floor(top - margin)),
    right: Math.min(GRID_SIZE, Math.ceil(right + margin)),
    bottom: Math.min(GRID_SIZE, Math.ceil(bottom + margin)),
  };
}

function getRowRuns(
  tiles: TileSet,
  y: number,
  area: TileRectangle
): TileRectangle[] {
  const rowStartId = getTileId(0, y);
  const tileIds = tiles.getRange(
    rowStartId + area.left,
    rowStartId + area.right
  );
  const runs: TileRectangle[] = [];
  let index = 0;
  while (index < tileIds.length) {
    const startId = tileIds[index];
    let endId = startId + 1;
    while (tileIds[++index] === endId) {
      endId++;
    }
    runs.push({
      left: startId - rowStartId,
      top: y,
      right: endId - rowStartId,
      bottom: y + 1,
    });
  }
  return runs;
}

/** Joins adjacent tiles of a row, then equal runs of adjacent rows. */
export function mergeTileRectangles(
  tiles: TileSet,
  area: TileRectangle
): TileRectangle[] {
  const rectangles: TileRectangle[] = [];
  const lowestByLeft = new Map<number, TileRectangle>();
  for (let y = area.top; y < area.bottom; y++) {
    for (const run of getRowRuns(tiles, y, area)) {
      const above = lowestByLeft.get(run.left);
      if (above?.bottom === y && above.right === run.right) {
        above.bottom = run.bottom;
      } else {
        rectangles.push(run);
        lowestByLeft.set(run.left, run);
      }
    }
  }
  return rectangles;
}

function scaleRectangle(
  { left, top, right, bottom }: TileRectangle,
  factor: number
): TileRectangle {
  return {
    left: left * factor,
    top: top * factor,
    right: right * factor,
    bottom: bottom * factor,
  };
}

/**
 * Returns the rectangles to draw when a tile is `tileSize` points wide. Tiles
 * under a point wide are drawn as the blocks of about a point that contain them.
 */
export function getVisibleRectangles(
  tiles: TileSet,
  area: TileRectangle,
  tileSize: number
): TileRectangle[] {
  const blockSize = Math.floor(1 / tileSize);
  if (blockSize <= 1) {
    return mergeTileRectangles(tiles, area);
  }
  const areaRows = new TileSet(
    tiles.getRange(getTileId(0, area.top), getTileId(0, area.bottom))
  );
  // Dividing the id of a block's origin divides both of its coordinates.
  const blockIds = Array.from(
    countTilesByBlock(areaRows, blockSize).keys(),
    originId => originId / blockSize
  );
  return mergeTileRectangles(
    TileSet.from(blockIds),
    expandToWholeTiles(scaleRectangle(area, 1 / blockSize))
  ).map(rectangle => scaleRectangle(rectangle, blockSize));
}
