// Builds the geometry of each map layer. Each is memoized apart from the others,
// so the map receives again only what has changed.

import type { Position, TileId } from '@quadrello/shared';
import { useMemo } from 'react';
import type { MapGeometries } from '../helpers/map/layers';
import {
  buildLinesGeometry,
  buildPointGeometry,
} from '../helpers/map/lineGeometry';
import {
  buildBlockGeometry,
  buildClaimedGeometry,
  buildGridGeometry,
  buildTilesGeometry,
} from '../helpers/map/tileGeometry';
import { TARGET_TILE_INSET } from '../helpers/map/tileRectangles';
import type { TileWindow } from '../helpers/map/tileWindow';
import { selectClaimedTiles, selectSquare } from '../store/selectors/tiles';
import { useAppSelector } from './useAppStore';

/** What a screen shows on top of the grid, the claimed tiles and the square. */
export interface MapContent {
  newTileIds?: readonly TileId[];
  targetTileIds?: readonly TileId[];
  selectedTileId?: TileId;
  /** Pulses once when it changes. */
  latestTileId?: TileId;
  route?: readonly Position[];
  rejoinTarget?: Position;
  trackParts?: readonly Position[][];
  trackTail?: readonly Position[];
  position?: Position;
}

export function useMapGeometries(
  content: MapContent,
  tileWindow: TileWindow | null,
  isVisible: boolean
): MapGeometries {
  // A map below another screen keeps its tiles until it is visible again.
  const claimedTiles = useAppSelector(
    selectClaimedTiles,
    (previous, next) => previous === next || !isVisible
  );
  const square = useAppSelector(selectSquare);
  const { newTileIds, targetTileIds, selectedTileId, latestTileId } = content;
  const { route, rejoinTarget, trackParts, trackTail, position } = content;

  return {
    claimed: useMemo(
      () => tileWindow && buildClaimedGeometry(claimedTiles, tileWindow),
      [claimedTiles, tileWindow]
    ),
    grid: useMemo(
      () => tileWindow && buildGridGeometry(tileWindow),
      [tileWindow]
    ),
    square: useMemo(() => square && buildBlockGeometry(square), [square]),
    newTiles: useMemo(() => buildTilesGeometry(newTileIds), [newTileIds]),
    targetTiles: useMemo(
      () => buildTilesGeometry(targetTileIds, TARGET_TILE_INSET),
      [targetTileIds]
    ),
    selectedTile: useMemo(
      () => buildTilesGeometry([selectedTileId]),
      [selectedTileId]
    ),
    latestTile: useMemo(
      () => buildTilesGeometry([latestTileId]),
      [latestTileId]
    ),
    route: useMemo(() => buildLinesGeometry(route && [route]), [route]),
    rejoinLine: useMemo(
      () =>
        buildLinesGeometry(
          position && rejoinTarget && [[position, rejoinTarget]]
        ),
      [position, rejoinTarget]
    ),
    trackParts: useMemo(() => buildLinesGeometry(trackParts), [trackParts]),
    trackTail: useMemo(
      () => buildLinesGeometry(trackTail && [trackTail]),
      [trackTail]
    ),
    position: useMemo(() => buildPointGeometry(position), [position]),
  };
}
