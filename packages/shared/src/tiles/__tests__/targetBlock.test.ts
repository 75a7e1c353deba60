import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  buildTileSet,
  listCoordinates,
  PATCH_SIZE,
  tilePatchArbitrary,
} from '../../__tests__/builders';
import { getTileCoordinates, GRID_SIZE } from '../grid';
import { findLargestSquare } from '../largestSquare';
import { findNextSquare, findTargetBlock } from '../targetBlock';

function isInside([x, y], block) {
  return (
    x >= block.x &&
    x < block.x + block.size &&
    y >= block.y &&
    y < block.y + block.size
  );
}

function findBlockByBruteForce({ origin, coordinates }, square, size) {
  const corners = listCoordinates(
    Math.max(0, origin - size),
    Math.min(origin + PATCH_SIZE, GRID_SIZE - size)
  );
  const candidates = corners.map(([x, y]) => {
    const block = { x, y, size };
    const claimed = coordinates.filter(tile => isInside(tile, block));
    return {
      block,
      claimedCount: claimed.length,
      overlapCount: claimed.filter(tile => isInside(tile, square)).length,
    };
  });
  return candidates.sort(
    (a, b) => b.claimedCount - a.claimedCount || b.overlapCount - a.overlapCount
  )[0].block;
}

it('finds the same next square as brute force', () => {
  fc.assert(
    fc.property(tilePatchArbitrary, patch => {
      const square = findLargestSquare(patch.tiles);
      expect(findNextSquare(patch.tiles, square)).toMatchObject(
        findBlockByBruteForce(patch, square, square.size + 1)
      );
    })
  );
});

it('finds the same goal block as brute force', () => {
  fc.assert(
    fc.property(
      tilePatchArbitrary,
      fc.integer({ min: 1, max: 25 }),
      (patch, goalSize) => {
        const square = findLargestSquare(patch.tiles);
        expect(findTargetBlock(patch.tiles, square, goalSize)).toMatchObject(
          findBlockByBruteForce(patch, square, goalSize)
        );
      }
    )
  );
});

it('lists the missing tiles of a next square far from the current one', () => {
  const tiles = buildTileSet(['##', '##']).union(
    buildTileSet(['###', '#.#', '###'], 9000, 7000)
  );
  const { missingTileIds } = findNextSquare(tiles, findLargestSquare(tiles));
  expect(missingTileIds.map(getTileCoordinates)).toEqual([[9001, 7001]]);
});
