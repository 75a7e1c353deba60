// Track points and the filter that every point passes before any other rule.

import type { Position } from '../geo/position';
import { MAX_LATITUDE } from '../tiles/grid';

export interface TrackPoint extends Position {
  /** Milliseconds since the Unix epoch. */
  timeMs: number;
  accuracyM?: number;
  hr?: number;
}

/** Nothing is claimed or measured between two segments of a track. */
export type TrackSegment = TrackPoint[];

export const MAX_ACCURACY_M = 50;
export const COORDINATE_SCALE = 1e6;

export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;
}

/** Returns false outside the grid, for NaN, and at 0,0 (a missing fix). */
export function isValidPosition({ lat, lon }: Position): boolean {
  return (
    Math.abs(lat) <= MAX_LATITUDE &&
    Math.abs(lon) <= 180 &&
    (lat !== 0 || lon !== 0)
  );
}

/** Returns `point` rounded to six decimals, or null when it must be dropped. */
export function filterPoint(point: TrackPoint): TrackPoint | null {
  const roundedPoint = {
    ...point,
    lat: roundCoordinate(point.lat),
    lon: roundCoordinate(point.lon),
  };
  const isAccurate = (point.accuracyM ?? 0) <= MAX_ACCURACY_M;
  return isAccurate && isValidPosition(roundedPoint) ? roundedPoint : null;
}

/** Applies filterPoint to every point and removes empty segments. */
export function filterTrack(segments: readonly TrackSegment[]): TrackSegment[] {
  return segments
    .map(segment => segment.map(filterPoint).filter(point => point !== null))
    .filter(segment => segment.length > 0);
}

export function stripHeartRate(
  segments: readonly TrackSegment[]
): TrackSegment[] {
  return segments.map(segment =>
    segment.map(({ timeMs, lat, lon, accuracyM }) => ({
      timeMs,
      lat,
      lon,
      accuracyM,
    }))
  );
}

export function countPoints(segments: readonly unknown[][]): number {
  return segments.reduce((count, segment) => count + segment.length, 0);
}
