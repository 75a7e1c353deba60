// What the map shows and follows before and during a ride.

import { useMemo } from 'react';
import { createContentFocus, type MapFocus } from '../helpers/map/camera';
import {
  selectRide,
  selectUnclaimedRouteTileIds,
} from '../store/selectors/recording';
import {
  selectHasLoadedTiles,
  selectNextSquare,
  selectRideNewTileIds,
} from '../store/selectors/tiles';
import { useAppSelector } from './useAppStore';
import { useHomeFocus } from './useHomeFocus';
import type { MapContent } from './useMapGeometries';

// Tile hunting needs the neighbouring tiles in view; guidance needs the streets.
const FREE_RIDE_ZOOM = 12.6;
const GUIDANCE_ZOOM = 14;

export function useRecordMap(): { content: MapContent; focus: MapFocus } {
  const ride = useAppSelector(selectRide);
  const { route, progress } = useAppSelector(state => state.guidance);
  const hasLoadedTiles = useAppSelector(selectHasLoadedTiles);
  const newTileIds = useAppSelector(selectRideNewTileIds);
  const routeTileIds = useAppSelector(selectUnclaimedRouteTileIds);
  const nextSquare = useAppSelector(selectNextSquare);
  const homeFocus = useHomeFocus();
  const position = ride?.totals.lastPoint ?? undefined;

  const rideFocus = useMemo(
    () =>
      position
        ? { center: position, zoom: route ? GUIDANCE_ZOOM : FREE_RIDE_ZOOM }
        : route && createContentFocus(route.line, routeTileIds),
    [position, route, routeTileIds]
  );

  const isHeadingToRoute =
    progress.status === 'approaching' || progress.status === 'rejoining';
  const tileContent = hasLoadedTiles && {
    newTileIds,
    latestTileId: newTileIds[newTileIds.length - 1],
    targetTileIds: route ? routeTileIds : nextSquare?.missingTileIds,
  };
  return {
    focus: rideFocus ?? homeFocus,
    content: {
      ...tileContent,
      route: route?.line,
      rejoinTarget: isHeadingToRoute
        ? progress.rejoinTarget?.position
        : undefined,
      trackParts: ride?.line.parts,
      trackTail: ride?.line.tail,
      position,
    },
  };
}
