// Geographic positions, and distances and bearings between them on a sphere.

export interface Position {
  lat: number;
  lon: number;
}

/** A position as seen from another one. */
export interface RelativePosition {
  position: Position;
  distanceM: number;
  /** Clockwise from north, from 0 up to 360. */
  bearingDeg: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Maps an angle or a longitude into the range from -180 up to 180. */
export function normalizeDegrees(degrees: number): number {
  return degrees - 360 * Math.floor((degrees + 180) / 360);
}

/** Returns the haversine distance. */
export function getDistanceM(from: Position, to: Position): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial great-circle bearing, from 0 up to 360. */
export function getBearingDeg(from: Position, to: Position): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function getRelativePosition(
  origin: Position,
  position: Position
): RelativePosition {
  return {
    position,
    distanceM: getDistanceM(origin, position),
    bearingDeg: getBearingDeg(origin, position),
  };
}

/** Interpolates linearly, the short way across the antimeridian. */
export function interpolatePosition(
  from: Position,
  to: Position,
  fraction: number
): Position {
  const lonDelta = normalizeDegrees(to.lon - from.lon);
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: normalizeDegrees(from.lon + lonDelta * fraction),
  };
}
