// The zoom-14 Web Mercator grid. In tile space a tile is 1 by 1, x grows
// eastward and y grows southward.

import { RADIANS_PER_DEGREE, type Position } from '../geo/position';

export const TILE_ZOOM = 14;
export const GRID_SIZE = 2 ** TILE_ZOOM;
export const MAX_LATITUDE = 85.0511;

/** `y * GRID_SIZE + x`, so ascending ids are ordered by y, then x. */
export type TileId = number;

export type TileCoordinates = [x: number, y: number];

export function getTileId(x: number, y: number): TileId {
  return y * GRID_SIZE + x;
}

export function getTileX(tileId: TileId): number {
  return tileId % GRID_SIZE;
}

export function getTileY(tileId: TileId): number {
  return Math.floor(tileId / GRID_SIZE);
}

export function getTileCoordinates(tileId: TileId): TileCoordinates {
  return [getTileX(tileId), getTileY(tileId)];
}

/** Maps a column beyond the antimeridian back into the grid. */
export function wrapTileX(x: number): number {
  return ((x % GRID_SIZE) + GRID_SIZE) % GRID_SIZE;
}

/** Returns the fractional x of `lon` in tile space. */
export function projectLongitude(lon: number): number {
  return ((lon + 180) / 360) * GRID_SIZE;
}

/** Returns the fractional y of `lat` in tile space. */
export function projectLatitude(lat: number): number {
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return ((1 - mercatorY / Math.PI) / 2) * GRID_SIZE;
}

/** Returns the longitude of the fractional `x` in tile space. */
export function unprojectX(x: number): number {
  return (x / GRID_SIZE) * 360 - 180;
}

/** Returns the latitude of the fractional `y` in tile space. */
export function unprojectY(y: number): number {
  const mercatorY = Math.PI * (1 - (2 * y) / GRID_SIZE);
  return Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE;
}

export function getTileIdAt({ lat, lon }: Position): TileId {
  return getTileId(
    wrapTileX(Math.floor(projectLongitude(lon))),
    Math.floor(projectLatitude(lat))
  );
}
