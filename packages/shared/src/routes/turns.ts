// Derives turns from the geometry of a route that has no cues.

import { getBearingDeg, normalizeDegrees } from '../geo/position';
import { simplifyLine } from '../geo/simplify';
import {
  findLegIndex,
  getPositionAlongRoute,
  type RouteLine,
  type RoutePoint,
} from './routeLine';

export const TURN_DIRECTIONS = [
  'straight',
  'slightLeft',
  'left',
  'sharpLeft',
  'slightRight',
  'right',
  'sharpRight',
  'uTurn',
] as const;
export type TurnDirection = (typeof TURN_DIRECTIONS)[number];

export interface RouteTurn {
  /** From the start of the route. */
  distanceM: number;
  direction: TurnDirection;
  /** The route planner's cue text; null for a derived turn. */
  instruction: string | null;
}

interface Corner {
  distanceM: number;
  /** Positive to the right. */
  angleDeg: number;
}

const NOISE_TOLERANCE_M = 12;

const SHORT_BASELINE_M = 15;
const ANGLE_BASELINE_M = 30;
const LONG_BASELINE_M = 45;
// The ratio of the short to the long angle is 1 at a corner and 1/3 on an arc.
const MIN_CORNER_ANGLE_RATIO = 0.6;

const MIN_TURN_ANGLE_DEG = 38;
const MAX_SLIGHT_ANGLE_DEG = 55;
const MIN_SHARP_ANGLE_DEG = 125;
const MIN_U_TURN_ANGLE_DEG = 155;

/** Measures the change of bearing within `baselineM` on either side. */
function getAngleDeg(
  line: RouteLine,
  distanceM: number,
  baselineM: number
): number {
  const before = getPositionAlongRoute(line, distanceM - baselineM);
  const corner = getPositionAlongRoute(line, distanceM);
  const after = getPositionAlongRoute(line, distanceM + baselineM);
  return normalizeDegrees(
    getBearingDeg(corner, after) - getBearingDeg(before, corner)
  );
}

/** Returns the inner vertices that deviate from a straight line by more than noise. */
function findSignificantVertices(line: RouteLine): RoutePoint[] {
  return simplifyLine(line, NOISE_TOLERANCE_M).slice(1, -1);
}

function selectSharperCorner(first: Corner, second: Corner): Corner {
  return Math.abs(second.angleDeg) > Math.abs(first.angleDeg) ? second : first;
}

/** Searches around `vertex`, because simplification can miss the exact apex. */
function findSharpestCorner(
  line: RouteLine,
  vertex: RoutePoint,
  baselineM: number
): Corner {
  const nearbyPoints = line.slice(
    findLegIndex(line, vertex.distanceM - NOISE_TOLERANCE_M) + 1,
    findLegIndex(line, vertex.distanceM + NOISE_TOLERANCE_M) + 1
  );
  return nearbyPoints
    .map(({ distanceM }) => ({
      distanceM,
      angleDeg: getAngleDeg(line, distanceM, baselineM),
    }))
    .reduce(selectSharperCorner);
}

/** A junction changes the bearing at one point; a bend of the road spreads it. */
function isBend(line: RouteLine, vertex: RoutePoint): boolean {
  const shortCorner = findSharpestCorner(line, vertex, SHORT_BASELINE_M);
  const longAngleDeg = getAngleDeg(
    line,
    shortCorner.distanceM,
    LONG_BASELINE_M
  );
  return (
    Math.abs(shortCorner.angleDeg) <
    Math.abs(longAngleDeg) * MIN_CORNER_ANGLE_RATIO
  );
}

function isSameCorner(first: Corner, second: Corner): boolean {
  return (
    second.distanceM - first.distanceM < ANGLE_BASELINE_M &&
    Math.sign(first.angleDeg) === Math.sign(second.angleDeg)
  );
}

/** Keeps the sharpest of the candidates that describe one corner. */
function mergeCorners(candidates: Corner[]): Corner[] {
  const corners: Corner[] = [];
  for (const candidate of candidates) {
    const previous: Corner | undefined = corners[corners.length - 1];
    if (!previous || !isSameCorner(previous, candidate)) {
      corners.push(candidate);
    } else {
      corners[corners.length - 1] = selectSharperCorner(previous, candidate);
    }
  }
  return corners;
}

function classifyAngle(angleDeg: number): TurnDirection {
  const magnitudeDeg = Math.abs(angleDeg);
  const isLeft = angleDeg < 0;
  if (magnitudeDeg >= MIN_U_TURN_ANGLE_DEG) {
    return 'uTurn';
  }
  if (magnitudeDeg >= MIN_SHARP_ANGLE_DEG) {
    return isLeft ? 'sharpLeft' : 'sharpRight';
  }
  if (magnitudeDeg > MAX_SLIGHT_ANGLE_DEG) {
    return isLeft ? 'left' : 'right';
  }
  return isLeft ? 'slightLeft' : 'slightRight';
}

export function deriveTurns(line: RouteLine): RouteTurn[] {
  const candidates = findSignificantVertices(line)
    .filter(vertex => !isBend(line, vertex))
    .map(vertex => findSharpestCorner(line, vertex, ANGLE_BASELINE_M))
    .filter(({ angleDeg }) => Math.abs(angleDeg) >= MIN_TURN_ANGLE_DEG);
  return mergeCorners(candidates).map(({ distanceM, angleDeg }) => ({
    distanceM,
    direction: classifyAngle(angleDeg),
    instruction: null,
  }));
}
