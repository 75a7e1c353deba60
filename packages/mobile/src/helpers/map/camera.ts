// Computes the camera that shows a focus in the uncovered part of the map.

import {
  clampNumber,
  getTileBounds,
  projectLatitude,
  TILE_ZOOM,
  unprojectX,
  unprojectY,
  type GeoBounds,
  type Position,
  type TileId,
} from '@quadrello/shared';
import { unwrapLongitudes } from './lineGeometry';
import { projectBounds } from './tileRectangles';

const TILE_SIZE_AT_TILE_ZOOM = 512;
const FIT_PADDING = 24;
const MIN_FIT_LENGTH = 64;
const MAX_FIT_ZOOM = 14;

interface CenteredFocus {
  center: Position;
  zoom: number;
}

export type MapFocus = { bounds: GeoBounds } | CenteredFocus;

/** The size of the map and the heights that overlays cover, in points. */
export interface MapFrame {
  width: number;
  height: number;
  topInset: number;
  bottomInset: number;
}

/** Returns the width of a tile in points. */
export function getTileSize(zoom: number): number {
  return TILE_SIZE_AT_TILE_ZOOM * 2 ** (zoom - TILE_ZOOM);
}

/** `positions` must not be empty. */
export function getPositionBounds(positions: readonly Position[]): GeoBounds {
  const bounds = {
    west: Infinity,
    south: Infinity,
    east: -Infinity,
    north: -Infinity,
  };
  for (const { lat, lon } of unwrapLongitudes(positions)) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lon);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

/** Returns null when there is nothing to show. */
export function createContentFocus(
  positions: readonly Position[],
  tileIds: readonly TileId[]
): MapFocus | null {
  const tileCorners = tileIds
    .map(getTileBounds)
    .flatMap(({ west, south, east, north }) => [
      { lat: south, lon: west },
      { lat: north, lon: east },
    ]);
  const allPositions = [...positions, ...tileCorners];
  return allPositions.length > 0
    ? { bounds: getPositionBounds(allPositions) }
    : null;
}

function fitBounds(bounds: GeoBounds, frame: MapFrame): CenteredFocus {
  const { left, top, right, bottom } = projectBounds(bounds);
  const freeWidth = frame.width - 2 * FIT_PADDING;
  const freeHeight =
    frame.height - frame.topInset - frame.bottomInset - 2 * FIT_PADDING;
  const tileSize = Math.min(
    freeWidth / (right - left),
    Math.max(freeHeight, MIN_FIT_LENGTH) / (bottom - top)
  );
  return {
    center: {
      lat: unprojectY((top + bottom) / 2),
      lon: unprojectX((left + right) / 2),
    },
    zoom: clampNumber(
      TILE_ZOOM + Math.log2(tileSize / TILE_SIZE_AT_TILE_ZOOM),
      0,
      MAX_FIT_ZOOM
    ),
  };
}

export function computeCamera(focus: MapFocus, frame: MapFrame): CenteredFocus {
  const { center, zoom } =
    'bounds' in focus ? fitBounds(focus.bounds, frame) : focus;
  const tileSize = getTileSize(zoom);
  const offsetTiles = (frame.bottomInset - frame.topInset) / 2 / tileSize;
  return {
    center: {
      lat: unprojectY(projectLatitude(center.lat) + offsetTiles),
      lon: center.lon,
    },
    zoom,
  };
}
