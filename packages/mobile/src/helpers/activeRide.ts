// The ride between Start and Save, and how a fix or a stored file changes it.

import {
  accumulateTrack,
  addTrackPoint,
  filterPoint,
  type Ride,
  type TileId,
  type TileVisit,
  type TrackPoint,
  type TrackTotals,
} from '@quadrello/shared';
import type { LocationFix } from '../services/device';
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
}

type RideSeed = Omit<StoredRide, 'routeId' | 'heartRates' | 'uploadStatus'>;

/** Returns a ride that was underway as paused, and any other as finished. */
export function restoreActiveRide(
  userId: string,
  stored: RideSeed
): ActiveRide {
  const isRecovered = stored.state === 'recording' || stored.state === 'paused';
  return {
    id: stored.id,
    userId,
    jointId: stored.jointId,
    state: isRecovered ? 'paused' : 'finished',
    stateChangedAtMs: stored.stateChangedAtMs,
    isRecovered,
    title: stored.title,
    ...accumulateTrack(stored.segments),
    line: buildTrackLine(stored.segments),
    signal: 'searching',
    speedMps: 0,
  };
}

export function createActiveRide(
  fields: Pick<ActiveRide, 'id' | 'userId' | 'jointId' | 'stateChangedAtMs'>
): ActiveRide {
  return {
    ...restoreActiveRide(fields.userId, {
      ...fields,
      state: 'paused',
      title: '',
      segments: [],
    }),
    state: 'recording',
    isRecovered: false,
  };
}

/** Returns null for a fix that is filtered out, stale or out of order. */
export function acceptFix(
  ride: ActiveRide,
  fix: LocationFix
): TrackPoint | null {
  const { timeMs, lat, lon, accuracyM } = fix;
  const isCurrent =
    timeMs >= ride.stateChangedAtMs &&
    timeMs > (ride.totals.lastPoint?.timeMs ?? 0);
  return isCurrent ? filterPoint({ timeMs, lat, lon, accuracyM }) : null;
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
