// GeoJSON for tiles, blocks and the grid. Null stands for nothing to draw.

import {
  getBoundsRing,
  roundCoordinate,
  unprojectX,
  unprojectY,
  type GeoBounds,
  type TileBlock,
  type TileId,
  type TileSet,
} from '@quadrello/shared';
import type { MultiLineString, MultiPolygon, Position } from 'geojson';
import { getTileSize } from './camera';
import {
  getTileRectangle,
  getVisibleRectangles,
  type TileRectangle,
} from './tileRectangles';
import type { TileWindow } from './tileWindow';

function getRoundedBounds({
  left,
  top,
  right,
  bottom,
}: TileRectangle): GeoBounds {
  return {
    west: roundCoordinate(unprojectX(left)),
    south: roundCoordinate(unprojectY(bottom)),
    east: roundCoordinate(unprojectX(right)),
    north: roundCoordinate(unprojectY(top)),
  };
}

function buildPolygons(rectangles: TileRectangle[]): MultiPolygon | null {
  const coordinates = rectangles.map(rectangle => [
    getBoundsRing(getRoundedBounds(rectangle)),
  ]);
  return coordinates.length > 0 ? { type: 'MultiPolygon', coordinates } : null;
}

export function buildBlockGeometry({
  x,
  y,
  size,
}: TileBlock): MultiPolygon | null {
  return buildPolygons([
    { left: x, top: y, right: x + size, bottom: y + size },
  ]);
}

/** Returns one polygon per defined id. `inset` is a fraction of a tile. */
export function buildTilesGeometry(
  tileIds: readonly (TileId | undefined)[] = [],
  inset = 0
): MultiPolygon | null {
  return buildPolygons(
    tileIds
      .filter(tileId => tileId !== undefined)
      .map(tileId => getTileRectangle(tileId, inset))
  );
}

export function buildClaimedGeometry(
  tiles: TileSet,
  tileWindow: TileWindow
): MultiPolygon | null {
  const tileSize = getTileSize(tileWindow.zoomLevel);
  return buildPolygons(getVisibleRectangles(tiles, tileWindow, tileSize));
}

export function buildGridGeometry(
  tileWindow: TileWindow
): MultiLineString | null {
  if (tileWindow.gridOpacity === 0) {
    return null;
  }
  const { west, south, east, north } = getRoundedBounds(tileWindow);
  const coordinates: Position[][] = [];
  for (let x = tileWindow.left; x <= tileWindow.right; x++) {
    const lon = roundCoordinate(unprojectX(x));
    coordinates.push([
      [lon, north],
      [lon, south],
    ]);
  }
  for (let y = tileWindow.top; y <= tileWindow.bottom; y++) {
    const lat = roundCoordinate(unprojectY(y));
    coordinates.push([
      [west, lat],
      [east, lat],
    ]);
  }
  return { type: 'MultiLineString', coordinates };
}
