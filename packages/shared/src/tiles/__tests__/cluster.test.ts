import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildTileSet, tilePatchArbitrary } from '../../__tests__/builders';
import { computeClusterSize } from '../cluster';

function listNeighbors([x, y]) {
  return [
    [x - 1, y],
    [x + 1, y],
    [x, y - 1],
    [x, y + 1],
  ];
}

function computeSizeByBruteForce({ coordinates, isClaimed }) {
  const isEnclosed = tile =>
    [tile, ...listNeighbors(tile)].every(([x, y]) => isClaimed(x, y));
  const visitedKeys = new Set();
  function countComponent(tile) {
    if (visitedKeys.has(String(tile)) || !isEnclosed(tile)) {
      return 0;
    }
    visitedKeys.add(String(tile));
    return listNeighbors(tile).reduce(
      (count, neighbor) => count + countComponent(neighbor),
      1
    );
  }
  return Math.max(...coordinates.map(countComponent));
}

it('equals brute force', () => {
  fc.assert(
    fc.property(tilePatchArbitrary, patch => {
      expect(computeClusterSize(patch.tiles)).toBe(
        computeSizeByBruteForce(patch)
      );
    })
  );
});

it('counts only the interior of a block', () => {
  expect(computeClusterSize(buildTileSet(['####', '####', '####']))).toBe(2);
});
