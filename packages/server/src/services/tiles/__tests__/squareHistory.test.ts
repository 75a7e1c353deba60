// Compares the square history with the largest square of each day's tiles.

import {
  findLargestSquare,
  getTileId,
  TileSet,
  wrapTileX,
} from '@quadrello/shared';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildTileBlock } from '../../../__tests__/support/tracks';
import { computeDailySquareSizes } from '../squareHistory';

const DAY_COUNT = 5;
// The block crosses the antimeridian, where squares must not wrap.
const BLOCK_TILES = TileSet.from(
  buildTileBlock(-2, 100, 7).map(([x, y]) => getTileId(wrapTileX(x), y))
);

const claimsArbitrary = fc
  .array(fc.option(fc.nat(DAY_COUNT - 1), { freq: 12 }), {
    minLength: BLOCK_TILES.size,
    maxLength: BLOCK_TILES.size,
  })
  .map(dayIndices =>
    dayIndices
      .map((dayIndex, index) => ({
        tileId: BLOCK_TILES.sortedIds[index],
        dayIndex,
      }))
      .filter(claim => claim.dayIndex !== null)
  );

function findSquareSizeOnDay(claims, dayIndex) {
  const tileIds = claims
    .filter(claim => claim.dayIndex <= dayIndex)
    .map(claim => claim.tileId);
  return findLargestSquare(TileSet.from(tileIds))?.size ?? 0;
}

it('equals findLargestSquare on every day', () => {
  fc.assert(
    fc.property(claimsArbitrary, claims => {
      const claimedTiles = {
        originIds: Int32Array.from(claims, claim => claim.tileId),
        dayIndices: Int32Array.from(claims, claim => claim.dayIndex),
      };
      const expectedSizes = Array.from({ length: DAY_COUNT }, (_, dayIndex) =>
        findSquareSizeOnDay(claims, dayIndex)
      );

      expect(computeDailySquareSizes(claimedTiles, DAY_COUNT)).toEqual(
        expectedSizes
      );
    })
  );
});
