// Turns a line into evenly spaced positions or into the points of a ride.

import {
  buildRouteLine,
  getPositionAlongRoute,
  getRouteLengthM,
  roundCoordinate,
  type Position,
  type TrackPoint,
} from '@quadrello/shared';

export const DEFAULT_SPEED_MPS = 6.5;
export const DEFAULT_ACCURACY_M = 5;

export interface TrackOptions {
  startTimeMs?: number;
  speedMps?: number;
  /** The time between two points. */
  intervalS?: number;
}

/** Includes both ends, so the spacing is at most `maxSpacingM`. */
export function sampleLine(
  positions: readonly Position[],
  maxSpacingM: number
): Position[] {
  const line = buildRouteLine(positions);
  const lengthM = getRouteLengthM(line);
  const stepCount = Math.ceil(lengthM / maxSpacingM);
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    getPositionAlongRoute(line, (lengthM * index) / stepCount)
  );
}

/** Returns the GPS points of a ride along `positions` at constant speed. */
export function buildTrackPoints(
  positions: readonly Position[],
  {
    startTimeMs = 0,
    speedMps = DEFAULT_SPEED_MPS,
    intervalS = 1,
  }: TrackOptions = {}
): TrackPoint[] {
  return sampleLine(positions, speedMps * intervalS).map(
    ({ lat, lon }, index) => ({
      timeMs: startTimeMs + index * intervalS * 1000,
      lat: roundCoordinate(lat),
      lon: roundCoordinate(lon),
      accuracyM: DEFAULT_ACCURACY_M,
    })
  );
}
