// Tests of the framing of a rider's tiles.

import { getTileId, TileSet, type TileCoordinates } from '@quadrello/shared';
import fc from 'fast-check';
import { assert, describe, expect, it } from 'vitest';
import { buildRiderScene } from '../riderScene';
import { summarizeTiles } from '../tileSummary';

function buildScene(tiles: TileCoordinates[]) {
  const summary = summarizeTiles(
    TileSet.from(tiles.map(([x, y]) => getTileId(x, y)))
  );
  assert(summary);
  const { claimedTiles, square, nextSquare } = summary;
  return {
    ...summary,
    scene: buildRiderScene(claimedTiles, square, nextSquare.missingTileIds),
  };
}

// The tiles touch the grid's north-west corner, where the viewport starts outside the grid.
const nearbyTiles = fc.array(fc.tuple(fc.nat(12), fc.nat(12)), {
  minLength: 1,
  maxLength: 300,
  size: 'max',
});

describe('buildRiderScene', () => {
  it('shows every nearby tile once', () => {
    fc.assert(
      fc.property(nearbyTiles, tiles => {
        const { scene, claimedTiles } = buildScene(tiles);

        expect(
          new Set([...scene.claimedTileIds, ...scene.squareTileIds]).size
        ).toBe(claimedTiles.size);
      }),
      { seed: 1 }
    );
  });

  it('shows the whole square', () => {
    fc.assert(
      fc.property(nearbyTiles, tiles => {
        const { scene, square } = buildScene(tiles);

        expect(scene.squareTileIds).toHaveLength(square.size ** 2);
      }),
      { seed: 1 }
    );
  });

  it('is unchanged by a tile on another continent', () => {
    const homeTiles: TileCoordinates[] = [
      [8718, 5685],
      [8719, 5685],
    ];

    expect(buildScene([...homeTiles, [14789, 10053]]).scene).toEqual(
      buildScene(homeTiles).scene
    );
  });
});
