// A route as a line of points that carry their distance from the start.

import {
  getDistanceM,
  interpolatePosition,
  type Position,
} from '../geo/position';
import { findFirstIndex } from '../helpers/binarySearch';
import { clampNumber } from '../helpers/numbers';

export interface RoutePoint extends Position {
  distanceM: number;
}

/** At least two points, with strictly ascending `distanceM`. */
export type RouteLine = readonly RoutePoint[];

/** Drops repeated positions, so the result can have fewer than two points. */
export function buildRouteLine(positions: readonly Position[]): RouteLine {
  const line: RoutePoint[] = [];
  for (const { lat, lon } of positions) {
    const previous: RoutePoint | undefined = line[line.length - 1];
    const distanceM = previous
      ? previous.distanceM + getDistanceM(previous, { lat, lon })
      : 0;
    if (distanceM !== previous?.distanceM) {
      line.push({ lat, lon, distanceM });
    }
  }
  return line;
}

export function getRouteLengthM(line: RouteLine): number {
  return line[line.length - 1].distanceM;
}

/** Returns the index of the first point of the leg that covers `distanceM`. */
export function findLegIndex(line: RouteLine, distanceM: number): number {
  return findFirstIndex(
    line.length - 2,
    index => line[index + 1].distanceM > distanceM
  );
}

/** Clamps `distanceM` to the ends of the route. */
export function getPositionAlongRoute(
  line: RouteLine,
  distanceM: number
): Position {
  const legIndex = findLegIndex(line, distanceM);
  const from = line[legIndex];
  const to = line[legIndex + 1];
  const fraction =
    (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
  return interpolatePosition(from, to, clampNumber(fraction, 0, 1));
}
