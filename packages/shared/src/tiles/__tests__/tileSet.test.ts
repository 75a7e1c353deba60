import fc from 'fast-check';
import { expect, it } from 'vitest';
import { TileSet } from '../tileSet';

const idsArbitrary = fc.array(fc.nat(40));
const sortUnique = ids => [...new Set(ids)].sort((a, b) => a - b);

it('contains exactly the given ids', () => {
  fc.assert(
    fc.property(idsArbitrary, fc.nat(40), (ids, id) => {
      expect(TileSet.from(ids).has(id)).toBe(ids.includes(id));
    })
  );
});

it('returns a sorted union without duplicates', () => {
  fc.assert(
    fc.property(idsArbitrary, idsArbitrary, (first, second) => {
      expect([...TileSet.from(first).union(second)]).toEqual(
        sortUnique([...first, ...second])
      );
    })
  );
});

it('keeps its identity in a union that adds nothing', () => {
  const tiles = TileSet.from([3, 1, 2]);
  expect(tiles.union([2])).toBe(tiles);
});

it('removes the given ids in a difference', () => {
  fc.assert(
    fc.property(idsArbitrary, idsArbitrary, (ids, removedIds) => {
      expect([...TileSet.from(ids).difference(removedIds)]).toEqual(
        sortUnique(ids).filter(id => !removedIds.includes(id))
      );
    })
  );
});

it.each([
  [[1, 2], [2, 1], true],
  [[1, 2], [1, 3], false],
  [[1], [1, 2], false],
])('compares %j and %j as equal: %s', (first, second, expected) => {
  expect(TileSet.areEqual(TileSet.from(first), TileSet.from(second))).toBe(
    expected
  );
});
