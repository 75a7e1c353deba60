// Checks that the demo rides give the score that the preview promises.

import {
  buildRouteLine,
  findLargestSquare,
  findNextSquare,
  getRouteTiles,
  TileSet,
} from '@quadrello/shared';
import { expect, it } from 'vitest';
import { buildDemoContent } from '../content';

function getTileIds(positions) {
  return getRouteTiles(buildRouteLine(positions)).map(tile => tile.tileId);
}

function getClaimedTiles(tracks) {
  return TileSet.from(tracks.flatMap(track => getTileIds(track.points)));
}

const { rides, routes, playbackRoute } = buildDemoContent(Date.now());
const claimedTiles = getClaimedTiles(rides);

it('leaves three tiles missing for a 5×5 square', () => {
  const nextSquare = findNextSquare(
    claimedTiles,
    findLargestSquare(claimedTiles)
  );
  expect(nextSquare.size).toBe(5);
  expect(nextSquare.missingTileIds).toHaveLength(3);
});

it("claims two tiles on today's ride", () => {
  expect(claimedTiles.size - getClaimedTiles(rides.slice(0, -1)).size).toBe(2);
});

it('completes the 5×5 square with the default playback', () => {
  const tiles = claimedTiles.union(getTileIds(playbackRoute.positions));
  expect(findLargestSquare(tiles).size).toBe(5);
});

it.each(routes)('has unclaimed tiles on $name', ({ positions }) => {
  expect(claimedTiles.union(getTileIds(positions)).size).toBeGreaterThan(
    claimedTiles.size
  );
});
