// Builders and generators of tiles and tracks for the tests of the shared rules.

import fc from 'fast-check';
import {
  getTileId,
  GRID_SIZE,
  offsetPosition,
  TileSet,
  unprojectX,
  unprojectY,
} from '..';

const ORIGIN = { lat: 48.1, lon: 11.5 };

/** Returns the position `eastM` and `northM` metres from a fixed origin. */
export function buildPosition(eastM, northM = 0) {
  return offsetPosition(ORIGIN, eastM, northM);
}

export function buildPoint(timeS, eastM, northM = 0) {
  return { ...buildPosition(eastM, northM), timeMs: timeS * 1000 };
}

export function unprojectPoint(x, y) {
  return { lat: unprojectY(y), lon: unprojectX(x) };
}

/** Claims a tile for each `#`, with the first character at (left, top). */
export function buildTileSet(rows, left = 100, top = 100) {
  return TileSet.from(
    rows.flatMap((row, y) =>
      [...row].flatMap((cell, x) =>
        cell === '#' ? [getTileId(left + x, top + y)] : []
      )
    )
  );
}

export const PATCH_SIZE = 20;

/** A random patch of tiles, in the interior or in a corner of the grid. */
export const tilePatchArbitrary = fc
  .record({
    origin: fc.constantFrom(0, 5003, GRID_SIZE - PATCH_SIZE),
    density: fc.integer({ min: 1, max: 19 }),
    cells: fc.noBias(
      fc.array(fc.nat(19), {
        minLength: PATCH_SIZE ** 2,
        maxLength: PATCH_SIZE ** 2,
      })
    ),
  })
  .map(({ origin, density, cells }) => {
    const isInPatch = axis => axis >= origin && axis < origin + PATCH_SIZE;
    const isClaimed = (x, y) =>
      isInPatch(x) &&
      isInPatch(y) &&
      cells[(y - origin) * PATCH_SIZE + x - origin] < density;
    const coordinates = listCoordinates(origin, origin + PATCH_SIZE - 1).filter(
      ([x, y]) => isClaimed(x, y)
    );
    return {
      origin,
      isClaimed,
      coordinates,
      tiles: TileSet.from(coordinates.map(([x, y]) => getTileId(x, y))),
    };
  })
  .filter(({ tiles }) => tiles.size > 0);

/** Lists all [x, y] from `first` to `last` on both axes, by y, then x. */
export function listCoordinates(first, last) {
  const values = Array.from(
    { length: last - first + 1 },
    (_, index) => first + index
  );
  return values.flatMap(y => values.map(x => [x, y]));
}
