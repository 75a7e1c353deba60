// Tests the stored form of a tile set.

import { getTileId, GRID_SIZE, TileSet } from '@quadrello/shared';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildTileBlock } from '../../../__tests__/support/tracks';
import { decodeTileSet, encodeTileSet } from '../tileSetCodec';

const tileIdArbitrary = fc.oneof(fc.nat(20), fc.nat(GRID_SIZE ** 2 - 1));

it('restores any set', () => {
  fc.assert(
    fc.property(fc.array(tileIdArbitrary, { size: 'medium' }), tileIds => {
      const tileSet = TileSet.from(tileIds);

      expect(decodeTileSet(encodeTileSet(tileSet))).toEqual(tileSet);
    })
  );
});

it('stores a block of 22,500 tiles in under a kilobyte', () => {
  const tileIds = buildTileBlock(8000, 5000, 150).map(([x, y]) =>
    getTileId(x, y)
  );

  expect(encodeTileSet(TileSet.from(tileIds)).byteLength).toBeLessThan(1000);
});
