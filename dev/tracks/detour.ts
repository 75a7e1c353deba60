// Finds a position well away from a track, for leaving a route on purpose.

import { getDistanceM, offsetPosition, type Position } from '@quadrello/shared';

export const DETOUR_LENGTH_M = 120;

const DIRECTION_COUNT = 16;

/** Returns the position at DETOUR_LENGTH_M that is farthest from `track`. */
export function findDetourEnd(
  start: Position,
  track: readonly Position[]
): Position {
  const candidates = Array.from({ length: DIRECTION_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
    const position = offsetPosition(
      start,
      DETOUR_LENGTH_M * Math.sin(angle),
      DETOUR_LENGTH_M * Math.cos(angle)
    );
    const clearanceM = track.reduce(
      (minimum, point) => Math.min(minimum, getDistanceM(position, point)),
      Infinity
    );
    return { position, clearanceM };
  });
  candidates.sort((first, second) => second.clearanceM - first.clearanceM);
  return candidates[0].position;
}
