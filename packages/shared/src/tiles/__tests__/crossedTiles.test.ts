import fc from 'fast-check';
import { expect, it } from 'vitest';
import { unprojectPoint } from '../../__tests__/builders';
import { getCrossedTiles } from '../crossedTiles';
import { getTileCoordinates } from '../grid';

function listCrossedTiles(from, to) {
  return getCrossedTiles(unprojectPoint(...from), unprojectPoint(...to)).map(
    getTileCoordinates
  );
}

it('returns one tile for a line inside it', () => {
  expect(listCrossedTiles([50.1, 900.1], [50.9, 900.9])).toEqual([[50, 900]]);
});

it('includes a tile whose corner the line clips', () => {
  expect(listCrossedTiles([50.95, 900.9], [51.1, 901.05])).toEqual([
    [50, 900],
    [51, 900],
    [51, 901],
  ]);
});

it('takes the short way across the antimeridian', () => {
  expect(listCrossedTiles([16383.5, 900.5], [0.5, 900.5])).toEqual([
    [16383, 900],
    [0, 900],
  ]);
});

it('includes the tile of every point on the line', () => {
  const axis = fc.nat(6000).map(value => 4000.0001 + value / 1000);
  fc.assert(
    fc.property(
      fc.tuple(axis, axis),
      fc.tuple(axis, axis),
      fc.nat(997),
      (from, to, step) => {
        const expectedTile = from.map((start, index) =>
          Math.floor(start + ((to[index] - start) * step) / 997)
        );
        expect(listCrossedTiles(from, to)).toContainEqual(expectedTile);
      }
    )
  );
});
