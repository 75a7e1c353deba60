// The state machine that guides a rider along a route, one fix at a time.

import {
  getBearingDeg,
  getDistanceM,
  getRelativePosition,
  type Position,
  type RelativePosition,
} from '../geo/position';
import { simplifyLine } from '../geo/simplify';
import { findFirstIndex } from '../helpers/binarySearch';
import type { TrackPoint } from '../rides/trackPoint';
import {
  getPositionAlongRoute,
  getRouteLengthM,
  type RouteLine,
} from './routeLine';
import {
  getReversal,
  matchInRange,
  matchToRoute,
  MAX_ROUTE_OFFSET_M,
  type RiderMotion,
} from './routeMatch';
import {
  findNearestProjection,
  type RouteProjection,
  type RouteRange,
} from './routeProjection';
import type { RouteTurn } from './turns';

export const OFF_ROUTE_DELAY_MS = 10_000;

const GUIDANCE_TOLERANCE_M = 2;
const ARRIVAL_DISTANCE_M = 25;
const HEADING_BASELINE_M = 20;
const ROUTE_START_RANGE: RouteRange = { startM: 0, endM: 300 };

export type GuidanceStatus =
  'approaching' | 'onRoute' | 'offRoute' | 'rejoining' | 'arrived';

export interface GuidanceState {
  status: GuidanceStatus;
  /** The route distance of the last position on the route. */
  progressM: number;
  /** The nearest point of the remaining route, while the rider is off it. */
  rejoinTarget: RelativePosition | null;
  /** The time of the first fix beyond MAX_ROUTE_OFFSET_M in a row. */
  leftRouteAtMs: number | null;
  headingDeg: number | null;
  /** The position from which the next heading is measured. */
  headingOrigin: Position | null;
  lastPosition: Position | null;
}

export const INITIAL_GUIDANCE_STATE: GuidanceState = {
  status: 'approaching',
  progressM: 0,
  rejoinTarget: null,
  leftRouteAtMs: null,
  headingDeg: null,
  headingOrigin: null,
  lastPosition: null,
};

/** Drops redundant points, so an update costs the same at any point density. */
export function buildGuidanceLine(line: RouteLine): RouteLine {
  return simplifyLine(line, GUIDANCE_TOLERANCE_M);
}

function updateHeading(
  state: GuidanceState,
  position: Position
): GuidanceState {
  const origin = state.headingOrigin ?? position;
  const hasMoved = getDistanceM(origin, position) >= HEADING_BASELINE_M;
  return {
    ...state,
    headingDeg: hasMoved ? getBearingDeg(origin, position) : state.headingDeg,
    headingOrigin: hasMoved ? position : origin,
    lastPosition: position,
  };
}

function applyMatch(
  line: RouteLine,
  state: GuidanceState,
  match: RouteProjection
): GuidanceState {
  const lengthM = getRouteLengthM(line);
  const hasArrived =
    state.status !== 'approaching' &&
    lengthM - match.progressM <= ARRIVAL_DISTANCE_M;
  return {
    ...state,
    status: hasArrived ? 'arrived' : 'onRoute',
    progressM: hasArrived ? lengthM : match.progressM,
    rejoinTarget: null,
    leftRouteAtMs: null,
  };
}

function applyDeviation(
  line: RouteLine,
  state: GuidanceState,
  point: TrackPoint
): GuidanceState {
  const leftRouteAtMs = state.leftRouteAtMs ?? point.timeMs;
  const isDelayOver = point.timeMs - leftRouteAtMs >= OFF_ROUTE_DELAY_MS;
  const { progressM } = findNearestProjection(line, point, state.progressM);
  return {
    ...state,
    status:
      state.status === 'onRoute' && isDelayOver ? 'offRoute' : state.status,
    rejoinTarget: getRelativePosition(
      point,
      getPositionAlongRoute(line, progressM)
    ),
    leftRouteAtMs,
  };
}

/** Matches a rider who continues past the end of a loop onto its first legs. */
function matchNextLap(
  line: RouteLine,
  motion: RiderMotion
): RouteProjection | undefined {
  if (
    getDistanceM(motion.position, line[line.length - 1]) <= MAX_ROUTE_OFFSET_M
  ) {
    return undefined;
  }
  const match = matchInRange(line, motion, ROUTE_START_RANGE);
  return match && getReversal(match, motion.headingDeg) === 0
    ? match
    : undefined;
}

/** `line` comes from buildGuidanceLine. */
export function updateGuidance(
  line: RouteLine,
  previousState: GuidanceState,
  point: TrackPoint
): GuidanceState {
  const state = updateHeading(previousState, point);
  const motion: RiderMotion = {
    position: point,
    headingDeg: state.headingDeg,
    previousProgressM: state.progressM,
    stepM: getDistanceM(previousState.lastPosition ?? point, point),
  };
  if (state.status === 'arrived') {
    const nextLapMatch = matchNextLap(line, motion);
    return nextLapMatch ? applyMatch(line, state, nextLapMatch) : state;
  }
  const match = matchToRoute(line, motion);
  return match
    ? applyMatch(line, state, match)
    : applyDeviation(line, state, point);
}

export function startRejoining(state: GuidanceState): GuidanceState {
  return state.status === 'offRoute'
    ? { ...state, status: 'rejoining' }
    : state;
}

/** `turns` must be ordered by `distanceM`. */
export function findNextTurn(
  turns: readonly RouteTurn[],
  progressM: number
): RouteTurn | undefined {
  return turns[
    findFirstIndex(turns.length, index => turns[index].distanceM >= progressM)
  ];
}
