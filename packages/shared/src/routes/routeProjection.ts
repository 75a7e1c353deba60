// Projects a position onto the legs of a route. Both searches skip ahead: from
// a point D metres away, the next D - r metres of route cannot come within r.

import { projectToPlane } from '../geo/localPlane';
import { RADIANS_PER_DEGREE, type Position } from '../geo/position';
import { clampNumber } from '../helpers/numbers';
import { findLegIndex, type RouteLine } from './routeLine';

export interface RouteProjection {
  /** The route distance of the leg's closest point. */
  progressM: number;
  /** The distance from the position to that point. */
  offsetM: number;
  legBearingDeg: number;
}

/** A part of a route, as distances from its start. */
export interface RouteRange {
  startM: number;
  endM: number;
}

/** Considers only the part of the leg from the route distance `startM` on. */
function projectOntoLeg(
  line: RouteLine,
  legIndex: number,
  position: Position,
  startM: number
): RouteProjection {
  const legStartM = line[legIndex].distanceM;
  const legLengthM = line[legIndex + 1].distanceM - legStartM;
  const from = projectToPlane(position, line[legIndex]);
  const to = projectToPlane(position, line[legIndex + 1]);
  const east = to.x - from.x;
  const north = to.y - from.y;
  const fraction = clampNumber(
    -(from.x * east + from.y * north) / (east * east + north * north || 1),
    Math.max(0, (startM - legStartM) / legLengthM),
    1
  );
  return {
    progressM: legStartM + fraction * legLengthM,
    offsetM: Math.hypot(from.x + fraction * east, from.y + fraction * north),
    legBearingDeg: Math.atan2(east, north) / RADIANS_PER_DEGREE,
  };
}

function getNextLegIndex(
  line: RouteLine,
  legIndex: number,
  { progressM, offsetM }: RouteProjection,
  radiusM: number
): number {
  const resumeAtM = progressM + offsetM - radiusM;
  return resumeAtM > line[legIndex + 1].distanceM
    ? Math.max(legIndex + 1, findLegIndex(line, resumeAtM))
    : legIndex + 1;
}

/** Returns one projection for each leg in `range` within `radiusM`. */
export function findNearbyProjections(
  line: RouteLine,
  position: Position,
  range: RouteRange,
  radiusM: number
): RouteProjection[] {
  const projections: RouteProjection[] = [];
  let legIndex = findLegIndex(line, range.startM);
  while (legIndex < line.length - 1 && line[legIndex].distanceM <= range.endM) {
    const projection = projectOntoLeg(line, legIndex, position, range.startM);
    if (projection.offsetM <= radiusM) {
      projections.push(projection);
    }
    legIndex = getNextLegIndex(line, legIndex, projection, radiusM);
  }
  return projections;
}

/** Returns the closest point of the route from the distance `startM` on. */
export function findNearestProjection(
  line: RouteLine,
  position: Position,
  startM: number
): RouteProjection {
  let legIndex = findLegIndex(line, startM);
  let nearest = projectOntoLeg(line, legIndex, position, startM);
  while (legIndex < line.length - 1) {
    const projection = projectOntoLeg(line, legIndex, position, startM);
    if (projection.offsetM < nearest.offsetM) {
      nearest = projection;
    }
    legIndex = getNextLegIndex(line, legIndex, projection, nearest.offsetM);
  }
  return nearest;
}
