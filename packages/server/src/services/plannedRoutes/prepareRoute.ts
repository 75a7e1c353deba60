// Computes everything that is stored for a route from its line and its cues.

import { createHash } from 'node:crypto';
import {
  buildRouteLine,
  deriveTurns,
  encodeThumbnailPolyline,
  getDistanceM,
  getRouteLengthM,
  getRouteTiles,
  isValidPosition,
  MAX_ROUTE_LENGTH_M,
  MAX_ROUTE_POINT_COUNT,
  roundCoordinate,
  type Position,
  type RouteTurn,
  type TurnDirection,
} from '@quadrello/shared';
import type { RouteRow } from '../../db/schema/routes';
import { sanitizeTitle } from '../titles';

/** A turn as a route planner gives it. */
export interface RouteCue {
  /** An index into RouteInput.positions. */
  positionIndex: number;
  direction: TurnDirection;
  instruction: string | null;
}

export interface RouteInput {
  name: string;
  positions: Position[];
  /** Without cues, the turns are derived from the geometry. */
  cues?: RouteCue[];
}

export type PreparedRoute = Omit<
  RouteRow,
  'id' | 'userId' | 'source' | 'externalId' | 'updatedAt'
>;

export type RouteErrorCode =
  'no_route_line' | 'route_too_long' | 'route_too_many_points';

export type RoutePreparation =
  { route: PreparedRoute } | { error: RouteErrorCode };

function roundPosition({ lat, lon }: Position): Position {
  return { lat: roundCoordinate(lat), lon: roundCoordinate(lon) };
}

/** An invalid position gets the distance of the valid one before it. */
function getDistancesM(positions: Position[]): number[] {
  let distanceM = 0;
  let previous: Position | undefined;
  return positions.map(position => {
    if (isValidPosition(position)) {
      distanceM += getDistanceM(previous ?? position, position);
      previous = position;
    }
    return distanceM;
  });
}

function convertCues(cues: RouteCue[], positions: Position[]): RouteTurn[] {
  const distancesM = getDistancesM(positions);
  return cues
    .filter(({ positionIndex }) => positionIndex in distancesM)
    .map(({ positionIndex, direction, instruction }) => ({
      distanceM: distancesM[positionIndex],
      direction,
      instruction,
    }))
    .sort((first, second) => first.distanceM - second.distanceM);
}

export function prepareRoute({
  name,
  positions,
  cues = [],
}: RouteInput): RoutePreparation {
  if (positions.length > MAX_ROUTE_POINT_COUNT) {
    return { error: 'route_too_many_points' };
  }
  const roundedPositions = positions.map(roundPosition);
  const line = buildRouteLine(roundedPositions.filter(isValidPosition));
  if (line.length < 2) {
    return { error: 'no_route_line' };
  }
  const lengthM = getRouteLengthM(line);
  if (lengthM > MAX_ROUTE_LENGTH_M) {
    return { error: 'route_too_long' };
  }
  const coordinates = line.map(({ lon, lat }): [number, number] => [lon, lat]);
  const turns =
    cues.length > 0 ? convertCues(cues, roundedPositions) : deriveTurns(line);
  return {
    route: {
      name: sanitizeTitle(name),
      lengthM,
      coordinates,
      turns,
      tileIds: getRouteTiles(line).map(({ tileId }) => tileId),
      polyline: encodeThumbnailPolyline(line, lengthM),
      geometryHash: createHash('sha256')
        .update(JSON.stringify([coordinates, turns]))
        .digest('base64'),
    },
  };
}
