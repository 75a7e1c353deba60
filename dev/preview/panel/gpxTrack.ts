// Reads the points of a GPX file for playback.

import {
  getDistanceM,
  type Position,
  type TrackPoint,
} from '@quadrello/shared';
import { gpx } from '@tmcw/togeojson';
import type { Feature } from 'geojson';
import { getLines } from '../../tracks/geoJsonLines';
import { DEFAULT_SPEED_MPS } from '../../tracks/sampleLine';

/** `timeMs` is NaN for a point without a time. */
function getFeaturePoints({ geometry, properties }: Feature): TrackPoint[] {
  const times: string[] = properties?.coordinateProperties?.times?.flat() ?? [];
  return getLines(geometry)
    .flat()
    .map((position, index) => ({
      ...position,
      timeMs: Date.parse(times[index]),
    }));
}

function addConstantSpeedTimes(positions: Position[]): TrackPoint[] {
  let distanceM = 0;
  return positions.map((position, index) => {
    distanceM += getDistanceM(positions[index - 1] ?? position, position);
    return {
      ...position,
      timeMs: Math.round((1000 * distanceM) / DEFAULT_SPEED_MPS),
    };
  });
}

/** Returns [] when `text` has no track and no route. */
export function parseGpxPoints(text: string): TrackPoint[] {
  const { features } = gpx(
    new DOMParser().parseFromString(text.trim(), 'text/xml')
  );
  const points = features.flatMap(getFeaturePoints);
  const isTimed =
    points.every(point => Number.isFinite(point.timeMs)) &&
    points.some(point => point.timeMs > points[0].timeMs);
  return isTimed ? points : addConstantSpeedTimes(points);
}
