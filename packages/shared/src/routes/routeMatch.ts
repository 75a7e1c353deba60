// Chooses the rider's progress where a route passes the same position more than
// once: on loops, crossings and out-and-back sections.

import { RADIANS_PER_DEGREE, type Position } from '../geo/position';
import type { RouteLine } from './routeLine';
import {
  findNearbyProjections,
  type RouteProjection,
  type RouteRange,
} from './routeProjection';

export const MAX_ROUTE_OFFSET_M = 50;

const SEARCH_MARGIN_M = 100;
const WHOLE_ROUTE: RouteRange = { startM: 0, endM: Infinity };

// Costs are in metres of offset. Riding against a leg costs more than any jump
// in progress, and a long jump about as much as the largest offset.
const REVERSE_HEADING_COST = 120;
const FORWARD_JUMP_COST = 8;
const BACKWARD_JUMP_COST = 11;
const JUMP_SCALE_M = 25;

export interface RiderMotion {
  position: Position;
  /** Null until the rider has moved. */
  headingDeg: number | null;
  previousProgressM: number;
  /** The distance from the previous fix. */
  stepM: number;
}

/** Returns 0 up to a right angle between heading and leg, and 1 at 180°. */
export function getReversal(
  projection: RouteProjection,
  headingDeg: number | null
): number {
  if (headingDeg === null) {
    return 0;
  }
  const angle = (projection.legBearingDeg - headingDeg) * RADIANS_PER_DEGREE;
  return Math.max(0, -Math.cos(angle));
}

function computeMatchCost(
  projection: RouteProjection,
  motion: RiderMotion
): number {
  const jumpM = projection.progressM - motion.previousProgressM - motion.stepM;
  const jumpCost = jumpM >= 0 ? FORWARD_JUMP_COST : BACKWARD_JUMP_COST;
  return (
    projection.offsetM +
    REVERSE_HEADING_COST * getReversal(projection, motion.headingDeg) +
    jumpCost * Math.log1p(Math.abs(jumpM) / JUMP_SCALE_M)
  );
}

export function matchInRange(
  line: RouteLine,
  motion: RiderMotion,
  range: RouteRange
): RouteProjection | undefined {
  return findNearbyProjections(
    line,
    motion.position,
    range,
    MAX_ROUTE_OFFSET_M
  ).sort(
    (a, b) => computeMatchCost(a, motion) - computeMatchCost(b, motion)
  )[0];
}

/**
 * Returns undefined beyond MAX_ROUTE_OFFSET_M. While the rider follows the
 * route, only the legs around the previous progress are searched.
 */
export function matchToRoute(
  line: RouteLine,
  motion: RiderMotion
): RouteProjection | undefined {
  const localMatch = matchInRange(line, motion, {
    startM: motion.previousProgressM - SEARCH_MARGIN_M,
    endM: motion.previousProgressM + 2 * motion.stepM + SEARCH_MARGIN_M,
  });
  return localMatch && getReversal(localMatch, motion.headingDeg) === 0
    ? localMatch
    : matchInRange(line, motion, WHOLE_ROUTE);
}
