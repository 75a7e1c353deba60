// An equirectangular projection in metres around an origin, for geometry at
// street scale.

import {
  METERS_PER_DEGREE,
  normalizeDegrees,
  RADIANS_PER_DEGREE,
  type Position,
} from './position';

/** Metres east (x) and north (y) of an origin. */
export interface PlanePoint {
  x: number;
  y: number;
}

function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

export function projectToPlane(
  origin: Position,
  position: Position
): PlanePoint {
  return {
    x:
      normalizeDegrees(position.lon - origin.lon) *
      getMetersPerLongitudeDegree(origin.lat),
    y: (position.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

export function offsetPosition(
  origin: Position,
  eastM: number,
  northM: number
): Position {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lon: normalizeDegrees(
      origin.lon + eastM / getMetersPerLongitudeDegree(origin.lat)
    ),
  };
}
