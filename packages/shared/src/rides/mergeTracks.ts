// Combines the phone's and the watch's tracks of one ride.

import { findFirstIndex } from '../helpers/binarySearch';
import type { TrackPoint, TrackSegment } from './trackPoint';

const MAX_HEART_RATE_OFFSET_MS = 5000;
const MAX_PHONE_POINT_OFFSET_MS = 30_000;

export type HeartRateSample = Pick<TrackPoint, 'timeMs' | 'hr'>;

function sortByTime<T extends HeartRateSample>(samples: readonly T[]): T[] {
  return [...samples].sort((a, b) => a.timeMs - b.timeMs);
}

function findNearestSample(
  sortedSamples: readonly HeartRateSample[],
  timeMs: number,
  maxOffsetMs: number
): HeartRateSample | undefined {
  const getOffsetMs = (sample?: HeartRateSample): number =>
    sample ? Math.abs(sample.timeMs - timeMs) : Infinity;
  const laterIndex = findFirstIndex(
    sortedSamples.length,
    index => sortedSamples[index].timeMs >= timeMs
  );
  const earlier = sortedSamples[laterIndex - 1];
  const later = sortedSamples[laterIndex];
  const nearest = getOffsetMs(earlier) <= getOffsetMs(later) ? earlier : later;
  return getOffsetMs(nearest) <= maxOffsetMs ? nearest : undefined;
}

/** Gives each point the heart rate of the nearest sample within 5 s. */
export function attachHeartRate(
  segments: readonly TrackSegment[],
  samples: readonly HeartRateSample[]
): TrackSegment[] {
  const sortedSamples = sortByTime(
    samples.filter(sample => sample.hr !== undefined)
  );
  return segments.map(segment =>
    segment.map(point => {
      const sample = findNearestSample(
        sortedSamples,
        point.timeMs,
        MAX_HEART_RATE_OFFSET_MS
      );
      return sample ? { ...point, hr: sample.hr } : point;
    })
  );
}

/** Returns the runs of `watchSegment` that have no phone point within 30 s. */
function getUncoveredRuns(
  watchSegment: TrackSegment,
  sortedPhonePoints: readonly TrackPoint[]
): TrackSegment[] {
  const runs: TrackSegment[] = [[]];
  for (const point of watchSegment) {
    if (
      findNearestSample(
        sortedPhonePoints,
        point.timeMs,
        MAX_PHONE_POINT_OFFSET_MS
      )
    ) {
      runs.push([]);
    } else {
      runs[runs.length - 1].push(point);
    }
  }
  return runs.filter(run => run.length > 0);
}

/** Ends the segment at each gap that a watch run fills, so it counts once. */
function splitAtWatchRuns(
  phoneSegment: TrackSegment,
  sortedRunStarts: readonly TrackPoint[]
): TrackSegment[] {
  const segments: TrackSegment[] = [];
  let previousRunCount = -1;
  for (const point of phoneSegment) {
    const earlierRunCount = findFirstIndex(
      sortedRunStarts.length,
      index => sortedRunStarts[index].timeMs > point.timeMs
    );
    if (earlierRunCount !== previousRunCount) {
      segments.push([]);
    }
    segments[segments.length - 1].push(point);
    previousRunCount = earlierRunCount;
  }
  return segments;
}

/**
 * Returns the phone's track with the watch's heart rate, plus the parts that
 * only the watch recorded, ordered by time. Both must have passed filterTrack.
 */
export function mergeTracks(
  phoneSegments: readonly TrackSegment[],
  watchSegments: readonly TrackSegment[]
): TrackSegment[] {
  const sortedPhonePoints = sortByTime(phoneSegments.flat());
  const watchRuns = watchSegments.flatMap(segment =>
    getUncoveredRuns(segment, sortedPhonePoints)
  );
  const sortedRunStarts = sortByTime(watchRuns.map(run => run[0]));
  const baseSegments = attachHeartRate(
    phoneSegments,
    watchSegments.flat()
  ).flatMap(segment => splitAtWatchRuns(segment, sortedRunStarts));
  return [...baseSegments, ...watchRuns].sort(
    (a, b) => a[0].timeMs - b[0].timeMs
  );
}
