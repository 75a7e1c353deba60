// Turns raw track points into a recording that is ready to store. It does all
// per-point work and no I/O, so it can run on a worker thread.

import { randomUUID } from 'node:crypto';
import {
  countPoints,
  encodeThumbnailPolyline,
  filterTrack,
  stripHeartRate,
  summarizeTrack,
  type NewTileListener,
  type Platform,
  type RecordingSource,
  type TrackPoint,
  type TrackSegment,
  type TrackSummary,
} from '@quadrello/shared';
import { sanitizeTitle } from '../titles';
import { encodeTrack } from './trackCodec';
import { checkPointCount, checkTileCount } from './trackLimits';

export interface RecordingInput {
  /** Defaults to a random id. */
  id?: string;
  source: RecordingSource;
  /** The platform that issued `externalId`. */
  platform?: Platform | null;
  externalId?: string | null;
  deviceId?: string | null;
  title: string;
  segments: readonly TrackSegment[];
}

export interface TrackFigures extends TrackSummary {
  polyline: string;
}

export interface Recording
  extends Required<Omit<RecordingInput, 'segments'>>, TrackFigures {}

export interface PreparedRecording extends Recording {
  encodedTrack: Uint8Array;
}

// Simplification takes quadratic time on a track that keeps jumping.
const MAX_THUMBNAIL_SAMPLE_COUNT = 2000;

function sampleThumbnailPoints(
  segments: readonly TrackSegment[]
): TrackPoint[] {
  const points = segments.flat();
  const stride = Math.ceil(points.length / MAX_THUMBNAIL_SAMPLE_COUNT);
  return points.filter(
    (_point, index) => index % stride === 0 || index === points.length - 1
  );
}

/** Returns null when the filtered `segments` are too short for a ride. */
export function computeTrackFigures(
  segments: readonly TrackSegment[],
  onNewTile?: NewTileListener
): TrackFigures | null {
  const summary = summarizeTrack(segments, onNewTile);
  if (!summary) {
    return null;
  }
  const polyline = encodeThumbnailPolyline(
    sampleThumbnailPoints(segments),
    summary.distanceM
  );
  return { ...summary, polyline };
}

/**
 * Returns null when the track is too short for a ride, and throws
 * TrackLimitError when it is too large.
 */
export function prepareRecording(
  input: RecordingInput,
  { hrUploadAllowed }: { hrUploadAllowed: boolean }
): PreparedRecording | null {
  const segments = filterTrack(
    hrUploadAllowed ? input.segments : stripHeartRate(input.segments)
  );
  checkPointCount(countPoints(segments));
  const figures = computeTrackFigures(segments, checkTileCount);
  if (!figures) {
    return null;
  }
  return {
    ...figures,
    id: input.id ?? randomUUID(),
    source: input.source,
    platform: input.platform ?? null,
    externalId: input.externalId ?? null,
    deviceId: input.deviceId ?? null,
    title: sanitizeTitle(input.title),
    encodedTrack: encodeTrack(segments),
  };
}
