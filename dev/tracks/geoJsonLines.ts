// Converts the lines of a GeoJSON geometry to positions.

import type { Position } from '@quadrello/shared';
import type { Geometry } from 'geojson';

function convertLine(coordinates: number[][]): Position[] {
  return coordinates.map(([lon, lat]) => ({ lat, lon }));
}

/** Returns [] for points and polygons. */
export function getLines(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'LineString':
      return [convertLine(geometry.coordinates)];
    case 'MultiLineString':
      return geometry.coordinates.map(convertLine);
    default:
      return [];
  }
}
