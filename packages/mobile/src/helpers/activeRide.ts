// The ride between Start and Save, and how a fix or a stored file changes it.

import {
  accumulateTrack,
  addTrackPoint,
  EMPTY_TRACK_TOTALS,
  isRideUnderway,
  type Ride,
  type TileId,
  type TileVisit,
  type TrackPoint,
  type TrackTotals,
} from '@quadrello/shared';
import type { StoredRide } from '../services/storage/rideRecords';
import { buildTrackLine, extendTrackLine, type TrackLine } from './trackLine';

export type ActiveRideState = 'recording' | 'paused' | 'finished';

export interface ActiveRide {
  id: string;
  userId: string;
  /** Shared with the watch's recording of the same ride. */
  jointId: string;
  state: ActiveRideState;
  stateChangedAtMs: number;
  /** True from a recovery after process death until the rider resumes. */
  isRecovered: boolean;
  title: string;
  totals: TrackTotals;
  /** The first visit of each crossed tile. */
  tileVisits: TileVisit[];
  line: TrackLine;
  signal: 'searching' | 'good' | 'lost';
  speedMps: number;
  /** The phone's time at the last point, whose own time can be GPS time. */
  lastFixAtMs: number;
}

/**
 * The `stateChangedAtMs` of a pause that the rider did not choose. A state this
 * old never carries to the watch.
 */
export const FORCED_PAUSE_TIME_MS = 0;

export function createActiveRide(
  fields: Pick<ActiveRide, 'id' | 'userId' | 'jointId' | 'stateChangedAtMs'>
): ActiveRide {
  return {
    ...fields,
    state: 'recording',
    isRecovered: false,
    title: '',
    totals: EMPTY_TRACK_TOTALS,
    tileVisits: [],
    line: buildTrackLine([]),
    signal: 'searching',
    speedMps: 0,
    lastFixAtMs: 0,
  };
}

/** Returns a ride that was underway as paused, and any other as finished. */
export function restoreActiveRide(
  userId: string,
  stored: StoredRide
): ActiveRide {
  const { id, jointId, state, title, segments } = stored;
  const isRecovered = isRideUnderway(state);
  const stateChangedAtMs =
    state === 'recording' ? FORCED_PAUSE_TIME_MS : stored.stateChangedAtMs;
  return {
    ...createActiveRide({ id, userId, jointId, stateChangedAtMs }),
    ...accumulateTrack(segments),
    state: isRecovered ? 'paused' : 'finished',
    isRecovered,
    title,
    line: buildTrackLine(segments),
  };
}

/** `visitedTileIds` are the tiles of `ride.tileVisits`. */
export function addRidePoint(
  ride: ActiveRide,
  visitedTileIds: ReadonlySet<TileId>,
  point: TrackPoint,
  reportedSpeedMps: number | null
): ActiveRide {
  const { totals, tileVisits } = addTrackPoint(ride.totals, point);
  const firstVisits = tileVisits.filter(
    visit => !visitedTileIds.has(visit.tileId)
  );
  const stepM = totals.distanceM - ride.totals.distanceM;
  const stepS = (totals.durationMs - ride.totals.durationMs) / 1000;
  return {
    ...ride,
    totals,
    // An unchanged array keeps the memoized tile selectors valid.
    tileVisits:
      firstVisits.length > 0
        ? [...ride.tileVisits, ...firstVisits]
        : ride.tileVisits,
    line: extendTrackLine(ride.line, point),
    signal: 'good',
    speedMps: reportedSpeedMps ?? (stepS > 0 ? stepM / stepS : 0),
  };
}

export type RideFields = Pick<
  Ride,
  | 'id'
  | 'userId'
  | 'title'
  | 'startedAt'
  | 'endedAt'
  | 'distanceM'
  | 'durationS'
>;

/** Returns the fields as the server will compute them. */
export function getRideFields({
  id,
  userId,
  title,
  totals,
  stateChangedAtMs,
}: ActiveRide): RideFields {
  return {
    id,
    userId,
    title,
    startedAt: new Date(
      totals.firstPoint?.timeMs ?? stateChangedAtMs
    ).toISOString(),
    endedAt: new Date(
      totals.lastPoint?.timeMs ?? stateChangedAtMs
    ).toISOString(),
    distanceM: totals.distanceM,
    durationS: Math.round(totals.durationMs / 1000),
  };
}
