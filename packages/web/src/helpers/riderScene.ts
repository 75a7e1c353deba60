// Frames a rider's square with the tiles around it. Distant tiles are left out:
// a drawing that included another continent would shrink the square to a dot.

import {
  getTileId,
  getTileX,
  getTileY,
  isTileInBlock,
  type TileBlock,
  type TileId,
  type TileSet,
} from '@quadrello/shared';
import type { TileScene } from './tileScene';

const ASPECT_RATIO = 3 / 2;
const MIN_ROW_COUNT = 8;
const PADDING_RATIO = 0.05;
/** Tiles up to this far from the square, or up to its size, are always shown. */
const MIN_SEARCH_MARGIN_TILES = 16;

interface Viewport {
  x: number;
  y: number;
  columnCount: number;
  rowCount: number;
}

function getExtent(values: number[]): { center: number; length: number } {
  const start = values.reduce((minimum, value) => Math.min(minimum, value));
  const end = values.reduce((maximum, value) => Math.max(maximum, value)) + 1;
  const padding = Math.ceil((end - start) * PADDING_RATIO);
  return { center: (start + end) / 2, length: end - start + 2 * padding };
}

function computeViewport(tileIds: TileId[], square: TileBlock): Viewport {
  const margin = Math.max(MIN_SEARCH_MARGIN_TILES, square.size);
  const searchBlock = {
    x: square.x - margin,
    y: square.y - margin,
    size: square.size + 2 * margin,
  };
  const nearbyIds = tileIds.filter(id => isTileInBlock(id, searchBlock));
  const columns = getExtent(nearbyIds.map(getTileX));
  const rows = getExtent(nearbyIds.map(getTileY));

  const rowCount = Math.max(
    MIN_ROW_COUNT,
    rows.length,
    Math.ceil(columns.length / ASPECT_RATIO)
  );
  const columnCount = Math.ceil(rowCount * ASPECT_RATIO);
  return {
    x: Math.floor(columns.center - columnCount / 2),
    y: Math.floor(rows.center - rowCount / 2),
    columnCount,
    rowCount,
  };
}

/** Returns the tiles inside `viewport`, relative to its north-west tile. */
function cropTiles(tileIds: TileId[], viewport: Viewport): TileId[] {
  return tileIds.flatMap(tileId => {
    const column = getTileX(tileId) - viewport.x;
    const row = getTileY(tileId) - viewport.y;
    const isVisible =
      column >= 0 &&
      column < viewport.columnCount &&
      row >= 0 &&
      row < viewport.rowCount;
    return isVisible ? [getTileId(column, row)] : [];
  });
}

export function buildRiderScene(
  claimedTiles: TileSet,
  square: TileBlock,
  targetTileIds: TileId[]
): TileScene {
  const tileIds = [...claimedTiles];
  const viewport = computeViewport(tileIds, square);
  const insideIds = tileIds.filter(id => isTileInBlock(id, square));
  const outsideIds = tileIds.filter(id => !isTileInBlock(id, square));
  return {
    columnCount: viewport.columnCount,
    rowCount: viewport.rowCount,
    claimedTileIds: cropTiles(outsideIds, viewport),
    squareTileIds: cropTiles(insideIds, viewport),
    newTileIds: [],
    targetTileIds: cropTiles(targetTileIds, viewport),
  };
}
