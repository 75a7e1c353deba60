// Builds SVG path data for sets of tiles, in a space where a tile is 1 by 1.

import { getTileCoordinates, type TileId } from '@quadrello/shared';

const INSET = 0.05;
const RADIUS = 0.2;
const EDGE = 1 - 2 * (INSET + RADIUS);
const ARC = `a${RADIUS} ${RADIUS} 0 0 1`;

/** A rounded square, relative to the tile's north-west corner. */
const ROUNDED_TILE = [
  `m${INSET + RADIUS} ${INSET}`,
  `h${EDGE}${ARC} ${RADIUS} ${RADIUS}`,
  `v${EDGE}${ARC} ${-RADIUS} ${RADIUS}`,
  `h${-EDGE}${ARC} ${-RADIUS} ${-RADIUS}`,
  `v${-EDGE}${ARC} ${RADIUS} ${-RADIUS}z`,
].join('');

export function buildRoundedTilesPath(tileIds: readonly TileId[]): string {
  return tileIds
    .map(getTileCoordinates)
    .map(([x, y]) => `M${x} ${y}${ROUNDED_TILE}`)
    .join('');
}

/** Draws each horizontal run of `sortedTileIds` as one rectangle. */
export function buildTileRunsPath(sortedTileIds: readonly TileId[]): string {
  let pathData = '';
  let runStartIndex = 0;
  sortedTileIds.forEach((tileId, index) => {
    if (sortedTileIds[index + 1] !== tileId + 1) {
      const [x, y] = getTileCoordinates(sortedTileIds[runStartIndex]);
      const runLength = index + 1 - runStartIndex;
      pathData += `M${x} ${y}h${runLength}v1h${-runLength}z`;
      runStartIndex = index + 1;
    }
  });
  return pathData;
}
