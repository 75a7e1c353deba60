// Derives the track that a ride shows from the tracks of its recordings.

import {
  compareSources,
  isImportedSource,
  mergeTracks,
  type TrackSegment,
} from '@quadrello/shared';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { tracks } from '../../db/schema/rides';
import { isStored, type GroupedRecording, type RideGroup } from './rideGroups';
import { decodeTrack } from './trackCodec';

/** The order is independent of the order of arrival. */
export function sortByPrecedence(group: RideGroup): GroupedRecording[] {
  return group.recordings.toSorted(
    (first, second) =>
      compareSources(first.source, second.source) ||
      first.startedAtMs - second.startedAtMs ||
      first.id.localeCompare(second.id)
  );
}

/** Returns all device recordings or, without any, the first imported one. */
export function getTrackRecordings(group: RideGroup): GroupedRecording[] {
  return sortByPrecedence(group).filter(
    (recording, index) => index === 0 || !isImportedSource(recording.source)
  );
}

/** Returns no segments when the recording has been deleted. */
export async function loadRecordingTrack(
  queryable: Queryable,
  recordingId: string
): Promise<TrackSegment[]> {
  const [track] = await queryable
    .select()
    .from(tracks)
    .where(eq(tracks.recordingId, recordingId));
  return track ? decodeTrack(track.encodedTrack) : [];
}

export async function loadRideTrack(
  queryable: Queryable,
  group: RideGroup
): Promise<TrackSegment[]> {
  const recordingTracks: TrackSegment[][] = [];
  for (const recording of getTrackRecordings(group)) {
    recordingTracks.push(
      isStored(recording)
        ? await loadRecordingTrack(queryable, recording.id)
        : decodeTrack(recording.encodedTrack)
    );
  }
  return recordingTracks.reduce((base, next) => mergeTracks(base, next));
}
