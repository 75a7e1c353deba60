// GeoJSON for tracks, routes and the position. Null stands for nothing to draw.

import { normalizeDegrees, type Position } from '@quadrello/shared';
import type { MultiLineString, Point } from 'geojson';

/** Continues past ±180°, so that a line crosses the antimeridian the short way. */
export function unwrapLongitudes(line: readonly Position[]): Position[] {
  return line.map(({ lat, lon }) => ({
    lat,
    lon:
      Math.abs(lon - line[0].lon) > 180
        ? line[0].lon + normalizeDegrees(lon - line[0].lon)
        : lon,
  }));
}

export function buildLinesGeometry(
  lines: readonly (readonly Position[])[] = []
): MultiLineString | null {
  const coordinates = lines
    .filter(line => line.length > 1)
    .map(line => unwrapLongitudes(line).map(({ lat, lon }) => [lon, lat]));
  return coordinates.length > 0
    ? { type: 'MultiLineString', coordinates }
    : null;
}

export function buildPointGeometry(
  position: Position | undefined
): Point | null {
  return position
    ? { type: 'Point', coordinates: [position.lon, position.lat] }
    : null;
}
