// Converts between positions and the points of a north-up Web Mercator view.

import {
  projectLatitude,
  projectLongitude,
  TILE_ZOOM,
  unprojectX,
  unprojectY,
  type Position,
} from '@quadrello/shared';
import type { MapCamera, MapViewport } from '../../device';

const WORLD_SIZE_AT_ZOOM_0 = 512;

export type CameraPosition = Pick<MapCamera, 'center' | 'zoom'>;

export interface ViewSize {
  width: number;
  height: number;
}

export interface ViewPoint {
  x: number;
  y: number;
}

export type Projection = CameraPosition & ViewSize;

function getPointsPerTile(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** (zoom - TILE_ZOOM);
}

export function projectPosition(
  { center, zoom, width, height }: Projection,
  { lat, lon }: Position
): ViewPoint {
  const tileOffsetX = projectLongitude(lon) - projectLongitude(center.lon);
  const tileOffsetY = projectLatitude(lat) - projectLatitude(center.lat);
  return {
    x: width / 2 + tileOffsetX * getPointsPerTile(zoom),
    y: height / 2 + tileOffsetY * getPointsPerTile(zoom),
  };
}

export function unprojectPoint(
  { center, zoom, width, height }: Projection,
  { x, y }: ViewPoint
): Position {
  const tileOffsetX = (x - width / 2) / getPointsPerTile(zoom);
  const tileOffsetY = (y - height / 2) / getPointsPerTile(zoom);
  return {
    lat: unprojectY(projectLatitude(center.lat) + tileOffsetY),
    lon: unprojectX(projectLongitude(center.lon) + tileOffsetX),
  };
}

export function getViewport(projection: Projection): MapViewport {
  const { width, height, zoom } = projection;
  const northWest = unprojectPoint(projection, { x: 0, y: 0 });
  const southEast = unprojectPoint(projection, { x: width, y: height });
  return {
    bounds: {
      west: northWest.lon,
      south: southEast.lat,
      east: southEast.lon,
      north: northWest.lat,
    },
    zoom,
  };
}
