// Decides whether two recordings belong to one ride, and what source it has.

/** In order of precedence for a ride's track. */
export const RECORDING_SOURCES = [
  'phone',
  'watch',
  'file',
  'platform',
] as const;
export type RecordingSource = (typeof RECORDING_SOURCES)[number];

export const RIDE_SOURCES = [
  'phone',
  'watch',
  'merged',
  'file',
  'platform',
] as const;
export type RideSource = (typeof RIDE_SOURCES)[number];

export const MAX_START_DIFFERENCE_MS = 60_000;
const MAX_DISTANCE_DIFFERENCE_RATIO = 0.02;
const MIN_TIME_OVERLAP_RATIO = 0.8;

/** The fields that identify a recording, also after its deletion. */
export interface RecordingFingerprint {
  startedAtMs: number;
  bridgedDistanceM: number;
}

export interface MatchableRecording extends RecordingFingerprint {
  source: RecordingSource;
  endedAtMs: number;
  externalId: string | null;
}

export function hasSimilarStartAndDistance(
  first: RecordingFingerprint,
  second: RecordingFingerprint
): boolean {
  const longerDistanceM = Math.max(
    first.bridgedDistanceM,
    second.bridgedDistanceM
  );
  return (
    Math.abs(first.startedAtMs - second.startedAtMs) <=
      MAX_START_DIFFERENCE_MS &&
    Math.abs(first.bridgedDistanceM - second.bridgedDistanceM) <=
      longerDistanceM * MAX_DISTANCE_DIFFERENCE_RATIO
  );
}

function hasSufficientOverlap(
  first: MatchableRecording,
  second: MatchableRecording
): boolean {
  const overlapMs =
    Math.min(first.endedAtMs, second.endedAtMs) -
    Math.max(first.startedAtMs, second.startedAtMs);
  const shorterRangeMs = Math.min(
    first.endedAtMs - first.startedAtMs,
    second.endedAtMs - second.startedAtMs
  );
  return overlapMs > 0 && overlapMs >= shorterRangeMs * MIN_TIME_OVERLAP_RATIO;
}

export function isImportedSource(source: RecordingSource): boolean {
  return source === 'file' || source === 'platform';
}

export function isSameRide(
  first: MatchableRecording,
  second: MatchableRecording
): boolean {
  if (isImportedSource(first.source) || isImportedSource(second.source)) {
    const hasSameExternalId =
      first.externalId !== null && first.externalId === second.externalId;
    return hasSameExternalId || hasSimilarStartAndDistance(first, second);
  }
  return first.source !== second.source && hasSufficientOverlap(first, second);
}

/** Orders sources by their precedence for a ride's track. */
export function compareSources(
  first: RecordingSource,
  second: RecordingSource
): number {
  return RECORDING_SOURCES.indexOf(first) - RECORDING_SOURCES.indexOf(second);
}

/** `sources` lists the ride's recordings and must not be empty. */
export function getRideSource(sources: readonly RecordingSource[]): RideSource {
  if (sources.includes('phone') && sources.includes('watch')) {
    return 'merged';
  }
  return [...sources].sort(compareSources)[0];
}
