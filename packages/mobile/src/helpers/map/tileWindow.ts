// The part of the grid that the map has geometry for. It is much larger than the
// viewport, so following a rider or a short pan rebuilds nothing.

import { clampNumber } from '@quadrello/shared';
import type { MapViewport } from '../../services/device';
import {
  expandToWholeTiles,
  projectBounds,
  type TileRectangle,
} from './tileRectangles';

const MIN_MARGIN_TILES = 64;
const GRID_HIDDEN_ZOOM = 7;
const GRID_OPAQUE_ZOOM = 10;

export interface TileWindow extends TileRectangle {
  zoomLevel: number;
  /** From 0 below zoom 8 to 1 from zoom 10. */
  gridOpacity: number;
}

function containsRectangle(
  outer: TileRectangle,
  inner: TileRectangle
): boolean {
  return (
    outer.left <= inner.left &&
    outer.top <= inner.top &&
    outer.right >= inner.right &&
    outer.bottom >= inner.bottom
  );
}

/** Returns `current` itself while it still suits the viewport. */
export function updateTileWindow(
  current: TileWindow | null,
  viewport: MapViewport
): TileWindow {
  const visible = expandToWholeTiles(projectBounds(viewport.bounds));
  const zoomLevel = Math.min(Math.floor(viewport.zoom), GRID_OPAQUE_ZOOM);
  if (current?.zoomLevel === zoomLevel && containsRectangle(current, visible)) {
    return current;
  }
  return {
    ...expandToWholeTiles(
      visible,
      Math.max(MIN_MARGIN_TILES, visible.right - visible.left)
    ),
    zoomLevel,
    gridOpacity: clampNumber(
      (zoomLevel - GRID_HIDDEN_ZOOM) / (GRID_OPAQUE_ZOOM - GRID_HIDDEN_ZOOM),
      0,
      1
    ),
  };
}
