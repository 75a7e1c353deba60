// Running totals of a track, advanced one filtered point at a time in constant
// time. The totals are immutable and serializable.

import { getDistanceM } from '../geo/position';
import { getCrossedTiles } from '../tiles/crossedTiles';
import type { TileId } from '../tiles/grid';
import type { TrackPoint } from './trackPoint';

export const MAX_POINT_GAP_M = 2000;
export const MIN_RIDE_DISTANCE_M = 100;
export const MIN_RIDE_DURATION_S = 60;

export interface TrackTotals {
  distanceM: number;
  /** `distanceM` plus the gaps between segments, for duplicate matching. */
  bridgedDistanceM: number;
  /** The sum of the segments' time spans. */
  durationMs: number;
  firstPoint: TrackPoint | null;
  lastPoint: TrackPoint | null;
  /** False when the next point starts a segment. */
  isSegmentOpen: boolean;
}

export interface TileVisit {
  tileId: TileId;
  /** The time of the first point in or past the tile. */
  timeMs: number;
}

export interface TrackStep {
  totals: TrackTotals;
  /** The tiles between the previous point and the new one, both included. */
  tileVisits: TileVisit[];
}

export const EMPTY_TRACK_TOTALS: TrackTotals = {
  distanceM: 0,
  bridgedDistanceM: 0,
  durationMs: 0,
  firstPoint: null,
  lastPoint: null,
  isSegmentOpen: false,
};

function getTileVisits(from: TrackPoint, to: TrackPoint): TileVisit[] {
  return getCrossedTiles(from, to).map((tileId, index) => ({
    tileId,
    timeMs: index === 0 ? from.timeMs : to.timeMs,
  }));
}

/** `point` must have passed filterPoint. */
export function addTrackPoint(
  totals: TrackTotals,
  point: TrackPoint
): TrackStep {
  const previousPoint = totals.lastPoint ?? point;
  const gapM = getDistanceM(previousPoint, point);
  const isJump = gapM > MAX_POINT_GAP_M;
  const isRidden = totals.isSegmentOpen && !isJump;
  const elapsedMs = totals.isSegmentOpen
    ? point.timeMs - previousPoint.timeMs
    : 0;
  return {
    totals: {
      distanceM: totals.distanceM + (isRidden ? gapM : 0),
      bridgedDistanceM: totals.bridgedDistanceM + (isJump ? 0 : gapM),
      durationMs: totals.durationMs + elapsedMs,
      firstPoint: totals.firstPoint ?? point,
      lastPoint: point,
      isSegmentOpen: true,
    },
    tileVisits: isRidden ? getTileVisits(previousPoint, point) : [],
  };
}

export function endTrackSegment(totals: TrackTotals): TrackTotals {
  return { ...totals, isSegmentOpen: false };
}

export function isRideTooShort({
  distanceM,
  durationMs,
}: Pick<TrackTotals, 'distanceM' | 'durationMs'>): boolean {
  return (
    distanceM < MIN_RIDE_DISTANCE_M || durationMs < MIN_RIDE_DURATION_S * 1000
  );
}
