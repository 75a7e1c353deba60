import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  buildTileSet,
  listCoordinates,
  PATCH_SIZE,
  tilePatchArbitrary,
} from '../../__tests__/builders';
import { GRID_SIZE } from '../grid';
import { findLargestSquare } from '../largestSquare';
import { TileSet } from '../tileSet';

/** The maximal-square recurrence over every cell of the bounding box. */
function findSquareDensely({ origin, isClaimed }) {
  const sizes = Array.from({ length: PATCH_SIZE + 1 }, () =>
    Array(PATCH_SIZE + 1).fill(0)
  );
  let largest = { size: 0 };
  for (const [x, y] of listCoordinates(0, PATCH_SIZE - 1)) {
    const size = isClaimed(origin + x, origin + y)
      ? 1 + Math.min(sizes[y][x], sizes[y][x + 1], sizes[y + 1][x])
      : 0;
    sizes[y + 1][x + 1] = size;
    if (size > largest.size) {
      largest = { x: origin + x - size + 1, y: origin + y - size + 1, size };
    }
  }
  return largest;
}

it('equals the dense bounding-box method', () => {
  fc.assert(
    fc.property(tilePatchArbitrary, patch => {
      expect(findLargestSquare(patch.tiles)).toEqual(findSquareDensely(patch));
    })
  );
});

it('returns null without tiles', () => {
  expect(findLargestSquare(TileSet.EMPTY)).toBeNull();
});

it('prefers the smallest y, then the smallest x, among equal squares', () => {
  const tiles = buildTileSet(['...##.##', '##.##.##', '##......']);
  expect(findLargestSquare(tiles)).toEqual({ x: 103, y: 100, size: 2 });
});

it('does not wrap across the antimeridian', () => {
  const column = ['#', '#', '#'];
  const tiles = buildTileSet(column, GRID_SIZE - 1).union(
    buildTileSet(column, 0)
  );
  expect(findLargestSquare(tiles).size).toBe(1);
});
