// The current ride and the guidance that follows from the rider's position.

import {
  findNearestUnclaimedTile,
  findNextTurn,
  type RouteTurn,
} from '@quadrello/shared';
import type { ActiveRide } from '../../helpers/activeRide';
import type { FollowedRoute } from '../../helpers/followedRoute';
import type { RootState } from '../types';
import { createAppSelector } from './createAppSelector';
import {
  findMemoizedSquare,
  selectClaimedTiles,
  selectHasLoadedTiles,
} from './tiles';

export function selectRide(state: RootState): ActiveRide | null {
  return state.recording.ride;
}

export function selectIsRecording(state: RootState): boolean {
  return state.recording.ride?.state === 'recording';
}

export function selectFollowedRoute(state: RootState): FollowedRoute | null {
  return state.guidance.route;
}

export function selectNextTurn({
  guidance: { route, progress },
}: RootState): RouteTurn | undefined {
  return route && progress.status === 'onRoute'
    ? findNextTurn(route.turns, progress.progressM)
    : undefined;
}

export const selectNearestTile = createAppSelector(
  [
    selectHasLoadedTiles,
    selectClaimedTiles,
    state => selectRide(state)?.totals.lastPoint,
  ],
  (hasLoadedTiles, tiles, position) =>
    hasLoadedTiles && position
      ? findNearestUnclaimedTile(tiles, position)
      : null
);

const selectUnclaimedRouteTiles = createAppSelector(
  [selectFollowedRoute, selectClaimedTiles],
  (route, tiles) =>
    route?.tiles.filter(({ tileId }) => !tiles.has(tileId)) ?? []
);

export const selectUnclaimedRouteTileIds = createAppSelector(
  [selectUnclaimedRouteTiles],
  routeTiles => routeTiles.map(({ tileId }) => tileId)
);

export function selectUnclaimedCountAhead(state: RootState): number {
  const { progressM } = state.guidance.progress;
  return selectUnclaimedRouteTiles(state).filter(
    tile => tile.exitDistanceM > progressM
  ).length;
}

export const selectSquareAfterRoute = createAppSelector(
  [selectClaimedTiles, selectUnclaimedRouteTileIds],
  (tiles, routeTileIds) => findMemoizedSquare(tiles.union(routeTileIds))
);
