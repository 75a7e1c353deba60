// What a tile drawing shows, and the text notation of the illustrations.

import { getTileId, type TileId } from '@quadrello/shared';

/** Tile ids are relative to the scene's north-west tile, and ascending. */
export interface TileScene {
  columnCount: number;
  rowCount: number;
  /** Claimed tiles outside the square. */
  claimedTileIds: TileId[];
  squareTileIds: TileId[];
  newTileIds: TileId[];
  targetTileIds: TileId[];
}

/** One character per tile: `o` claimed, `#` square, `+` new, `?` target. */
export function parseTileScene(notation: string): TileScene {
  const rows = notation.trim().split(/\s+/);

  function findTileIds(symbol: string): TileId[] {
    return rows.flatMap((row, y) =>
      row
        .split('')
        .flatMap((character, x) =>
          character === symbol ? [getTileId(x, y)] : []
        )
    );
  }

  return {
    columnCount: rows[0].length,
    rowCount: rows.length,
    claimedTileIds: findTileIds('o'),
    squareTileIds: findTileIds('#'),
    newTileIds: findTileIds('+'),
    targetTileIds: findTileIds('?'),
  };
}

export function getEmptyTileIds(scene: TileScene): TileId[] {
  const { columnCount, rowCount } = scene;
  const occupiedIds = new Set([
    ...scene.claimedTileIds,
    ...scene.squareTileIds,
    ...scene.newTileIds,
    ...scene.targetTileIds,
  ]);
  return Array.from({ length: columnCount * rowCount }, (_, index) =>
    getTileId(index % columnCount, Math.floor(index / columnCount))
  ).filter(tileId => !occupiedIds.has(tileId));
}
