// The line that the map draws for a track. Only a bounded tail changes with each
// fix, so the work per fix does not grow with the length of the ride.

import { simplifyLine, type Position } from '@quadrello/shared';

const MAX_TAIL_POINT_COUNT = 200;
const DRAWING_TOLERANCE_M = 4;

export interface TrackLine {
  /** Simplified parts that no longer change. */
  parts: Position[][];
  tail: Position[];
}

export function buildTrackLine(segments: readonly Position[][]): TrackLine {
  const parts = segments
    .filter(segment => segment.length > 1)
    .map(segment => simplifyLine(segment, DRAWING_TOLERANCE_M));
  return { parts, tail: [] };
}

export function closeTrackTail({ parts, tail }: TrackLine): TrackLine {
  return { parts: [...parts, ...buildTrackLine([tail]).parts], tail: [] };
}

export function extendTrackLine(
  { parts, tail }: TrackLine,
  position: Position
): TrackLine {
  const extendedLine = { parts, tail: [...tail, position] };
  return extendedLine.tail.length < MAX_TAIL_POINT_COUNT
    ? extendedLine
    : { ...closeTrackTail(extendedLine), tail: [position] };
}
