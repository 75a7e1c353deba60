// The figures and tiles of a whole track.

import type { TileId } from '../tiles/grid';
import type { TrackSegment } from './trackPoint';
import {
  addTrackPoint,
  EMPTY_TRACK_TOTALS,
  endTrackSegment,
  isRideTooShort,
  type TileVisit,
  type TrackTotals,
} from './trackTotals';

export interface AccumulatedTrack {
  /** The totals with the last segment ended. */
  totals: TrackTotals;
  /** The first visit of each tile, in track order. */
  tileVisits: TileVisit[];
}

export interface TrackSummary {
  startedAtMs: number;
  endedAtMs: number;
  distanceM: number;
  bridgedDistanceM: number;
  durationS: number;
  /** The first visit of each tile, in track order. */
  tileVisits: TileVisit[];
}

/** Receives the number of tiles so far, and may throw to enforce a limit. */
export type NewTileListener = (tileCount: number) => void;

/** `segments` must have passed filterTrack. */
export function accumulateTrack(
  segments: readonly TrackSegment[],
  onNewTile?: NewTileListener
): AccumulatedTrack {
  let totals = EMPTY_TRACK_TOTALS;
  const firstVisits = new Map<TileId, TileVisit>();
  for (const segment of segments) {
    for (const point of segment) {
      const step = addTrackPoint(totals, point);
      totals = step.totals;
      for (const visit of step.tileVisits) {
        if (!firstVisits.has(visit.tileId)) {
          firstVisits.set(visit.tileId, visit);
          onNewTile?.(firstVisits.size);
        }
      }
    }
    totals = endTrackSegment(totals);
  }
  return { totals, tileVisits: [...firstVisits.values()] };
}

/**
 * Returns null when the track is too short for a ride. `segments` must have
 * passed filterTrack.
 */
export function summarizeTrack(
  segments: readonly TrackSegment[],
  onNewTile?: NewTileListener
): TrackSummary | null {
  const { totals, tileVisits } = accumulateTrack(segments, onNewTile);
  if (!totals.firstPoint || !totals.lastPoint || isRideTooShort(totals)) {
    return null;
  }
  return {
    startedAtMs: totals.firstPoint.timeMs,
    endedAtMs: totals.lastPoint.timeMs,
    distanceM: totals.distanceM,
    bridgedDistanceM: totals.bridgedDistanceM,
    durationS: Math.round(totals.durationMs / 1000),
    tileVisits,
  };
}
