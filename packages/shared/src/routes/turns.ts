// Derives turns from the geometry of a route that has no cues.

import {
  getBearingDeg,
  normalizeDegrees,
  type Position,
} from '../geo/position';
import { simplifyLine } from '../geo/simplify';
import { getPositionAlongRoute, type RouteLine } from './routeLine';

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
const ANGLE_BASELINE_M = 30;
const MIN_TURN_ANGLE_DEG = 38;
const MAX_SLIGHT_ANGLE_DEG = 55;
const MIN_SHARP_ANGLE_DEG = 125;
const MIN_U_TURN_ANGLE_DEG = 165;

function getTurnAngleDeg(
  before: Position,
  corner: Position,
  after: Position
): number {
  return normalizeDegrees(
    getBearingDeg(corner, after) - getBearingDeg(before, corner)
  );
}

/** Measures the change of bearing within ANGLE_BASELINE_M on either side. */
function getLocalAngleDeg(line: RouteLine, distanceM: number): number {
  return getTurnAngleDeg(
    getPositionAlongRoute(line, distanceM - ANGLE_BASELINE_M),
    getPositionAlongRoute(line, distanceM),
    getPositionAlongRoute(line, distanceM + ANGLE_BASELINE_M)
  );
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

function isSameCorner(first: Corner, second: Corner): boolean {
  return (
    second.distanceM - first.distanceM < ANGLE_BASELINE_M &&
    Math.sign(first.angleDeg) === Math.sign(second.angleDeg)
  );
}

/**
 * Only vertices that survive simplification are candidates, which excludes
 * noise. The angle is measured on the original line, which excludes wide bends.
 */
export function deriveTurns(line: RouteLine): RouteTurn[] {
  const candidates = simplifyLine(line, NOISE_TOLERANCE_M)
    .slice(1, -1)
    .map(({ distanceM }) => ({
      distanceM,
      angleDeg: getLocalAngleDeg(line, distanceM),
    }))
    .filter(({ angleDeg }) => Math.abs(angleDeg) >= MIN_TURN_ANGLE_DEG);

  const corners: Corner[] = [];
  for (const candidate of candidates) {
    const previous: Corner | undefined = corners[corners.length - 1];
    if (!previous || !isSameCorner(previous, candidate)) {
      corners.push(candidate);
    } else if (Math.abs(candidate.angleDeg) > Math.abs(previous.angleDeg)) {
      corners[corners.length - 1] = candidate;
    }
  }
  return corners.map(({ distanceM, angleDeg }) => ({
    distanceM,
    direction: classifyAngle(angleDeg),
    instruction: null,
  }));
}
