// Selects the part of an activity file that claims tiles, or the reason why
// none of it does.

import {
  isValidPosition,
  type SkipReason,
  type TrackPoint,
  type TrackSegment,
} from '@quadrello/shared';
import type { FileTrack } from './activityFile';

export type Classification =
  { segments: TrackSegment[] } | { reason: SkipReason };

function hasPosition({ segments }: FileTrack): boolean {
  return segments.some(segment => segment.some(isValidPosition));
}

function hasTime({ timeMs }: TrackPoint): boolean {
  return !Number.isNaN(timeMs);
}

/** Route planners write no times, a few times, or one time for every point. */
function hasRecordedTimes(tracks: FileTrack[]): boolean {
  const timesMs: number[] = [];
  let pointCount = 0;
  for (const segment of tracks.flatMap(track => track.segments)) {
    for (const point of segment.filter(isValidPosition)) {
      pointCount++;
      if (hasTime(point)) {
        timesMs.push(point.timeMs);
      }
    }
  }
  return (
    timesMs.length > pointCount / 2 &&
    timesMs.some(timeMs => timeMs !== timesMs[0])
  );
}

export function classifyActivity(fileTracks: FileTrack[]): Classification {
  const tracks = fileTracks.filter(hasPosition);
  if (tracks.length === 0) {
    return { reason: 'no_position' };
  }
  const recordedTracks = tracks.filter(
    track => track.exclusion !== 'planned_route'
  );
  if (!hasRecordedTimes(recordedTracks)) {
    return { reason: 'planned_route' };
  }
  const eligibleTracks = recordedTracks.filter(track => !track.exclusion);
  if (eligibleTracks.length === 0) {
    const isVirtual = recordedTracks.some(
      track => track.exclusion === 'virtual'
    );
    return { reason: isVirtual ? 'virtual' : 'motorized' };
  }
  return {
    segments: eligibleTracks
      .flatMap(track => track.segments)
      .map(segment => segment.filter(hasTime))
      .filter(segment => segment.length > 0),
  };
}
