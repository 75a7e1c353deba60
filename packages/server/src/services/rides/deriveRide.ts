// Derives a ride's fields and tiles from its recordings.

import { getRideSource, type TileId } from '@quadrello/shared';
import type { Queryable } from '../../db/client';
import type { RideRow } from '../../db/schema/rides';
import { computeTrackFigures, type TrackFigures } from './prepareRecording';
import type { RideGroup } from './rideGroups';
import {
  getTrackRecordings,
  loadRideTrack,
  sortByPrecedence,
} from './rideTrack';

export interface DerivedRide {
  row: Omit<RideRow, 'arrivalOrder' | 'newTileCount'>;
  /** The first visit of each tile by any of the recordings. */
  visitTimesMs: Map<TileId, number>;
}

/** Reads tracks only when there are several to merge. */
async function getRideFigures(
  queryable: Queryable,
  group: RideGroup
): Promise<TrackFigures> {
  const [baseRecording, ...otherRecordings] = getTrackRecordings(group);
  if (otherRecordings.length === 0) {
    return baseRecording;
  }
  const mergedTrack = await loadRideTrack(queryable, group);
  return computeTrackFigures(mergedTrack) ?? baseRecording;
}

function getVisitTimesMs(group: RideGroup): Map<TileId, number> {
  const visitTimesMs = new Map<TileId, number>();
  const visits = group.recordings.flatMap(recording => recording.tileVisits);
  for (const { tileId, timeMs } of visits) {
    const earlierTimeMs = visitTimesMs.get(tileId) ?? Infinity;
    visitTimesMs.set(tileId, Math.min(timeMs, earlierTimeMs));
  }
  return visitTimesMs;
}

/** `group` must have a recording. */
export async function deriveRide(
  queryable: Queryable,
  userId: string,
  group: RideGroup
): Promise<DerivedRide> {
  const recordings = sortByPrecedence(group);
  const source = getRideSource(recordings.map(recording => recording.source));
  const figures = await getRideFigures(queryable, group);
  const deviceIds = recordings.flatMap(recording => recording.deviceId ?? []);
  const externalIds = recordings.flatMap(({ externalId }) => externalId ?? []);
  return {
    row: {
      id: group.rideId,
      userId,
      source,
      platform: source === 'platform' ? recordings[0].platform : null,
      externalId: externalIds.at(0) ?? null,
      deviceIds: [...new Set(deviceIds)],
      title: recordings.find(({ title }) => title !== '')?.title ?? '',
      customTitle: group.customTitle,
      startedAt: new Date(figures.startedAtMs),
      endedAt: new Date(figures.endedAtMs),
      distanceM: figures.distanceM,
      durationS: figures.durationS,
      polyline: figures.polyline,
    },
    visitTimesMs: getVisitTimesMs(group),
  };
}
