import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  clampNumber,
  getDistanceM,
  getTileBounds,
  getTileCoordinates,
  getTileId,
  GRID_SIZE,
  TileSet,
} from '../..';
import {
  buildTileSet,
  listCoordinates,
  PATCH_SIZE,
  tilePatchArbitrary,
  unprojectPoint,
} from '../../__tests__/builders';
import { findNearestUnclaimedTile } from '../nearestTile';

function findNearestByBruteForce({ origin, isClaimed }, position) {
  return listCoordinates(origin - 1, origin + PATCH_SIZE)
    .filter(([x, y]) => !isClaimed(x, y))
    .map(([x, y]) => {
      const { west, south, east, north } = getTileBounds(getTileId(x, y));
      const edgePoint = {
        lat: clampNumber(position.lat, south, north),
        lon: clampNumber(position.lon, west, east),
      };
      return {
        tileId: getTileId(x, y),
        distanceM: getDistanceM(position, edgePoint),
      };
    })
    .sort((a, b) => a.distanceM - b.distanceM)[0];
}

it('equals brute force', () => {
  const interiorPatch = tilePatchArbitrary.filter(
    ({ origin }) => origin > 0 && origin + PATCH_SIZE < GRID_SIZE
  );
  const offset = fc.nat(PATCH_SIZE * 10 - 1).map(value => value / 10 + 0.03);
  fc.assert(
    fc.property(interiorPatch, offset, offset, (patch, x, y) => {
      const position = unprojectPoint(patch.origin + x, patch.origin + y);
      expect(findNearestUnclaimedTile(patch.tiles, position)).toMatchObject(
        findNearestByBruteForce(patch, position)
      );
    })
  );
});

it('returns distance 0 inside an unclaimed tile', () => {
  expect(
    findNearestUnclaimedTile(TileSet.EMPTY, unprojectPoint(100.5, 100.5))
      .distanceM
  ).toBe(0);
});

it('gives the bearing to the nearest edge', () => {
  const nearest = findNearestUnclaimedTile(
    buildTileSet(['#']),
    unprojectPoint(100.9, 100.5)
  );
  expect(nearest.bearingDeg).toBeCloseTo(90, 1);
});

it('searches across the antimeridian', () => {
  const rows = Array(7).fill('####');
  const tiles = buildTileSet(rows, GRID_SIZE - 4).union(
    buildTileSet(Array(7).fill('#'), 0)
  );
  const nearest = findNearestUnclaimedTile(
    tiles,
    unprojectPoint(GRID_SIZE - 0.1, 103.5)
  );
  expect(getTileCoordinates(nearest.tileId)).toEqual([1, 103]);
});
