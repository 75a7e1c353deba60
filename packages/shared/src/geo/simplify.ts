// Douglas-Peucker simplification of lines of geographic positions.

import simplify from 'simplify-js';
import { projectToPlane } from './localPlane';
import type { Position } from './position';

// Douglas-Peucker is quadratic and recursive on a zigzag, so its input is bounded.
const MAX_PART_LEG_COUNT = 2000;

function simplifyPart<T extends Position>(
  positions: readonly T[],
  toleranceM: number
): T[] {
  const planePoints = positions.map(position => {
    const { x, y } = projectToPlane(positions[0], position);
    return { x, y, position };
  });
  // simplify-js returns the input objects, although its types omit `position`.
  const keptPoints = simplify(planePoints, toleranceM) as typeof planePoints;
  return keptPoints.map(point => point.position);
}

/** Returns a subset of `positions` that deviates by about `toleranceM`. */
export function simplifyLine<T extends Position>(
  positions: readonly T[],
  toleranceM: number
): T[] {
  const keptPositions = positions.slice(0, 1);
  for (
    let index = 0;
    index < positions.length - 1;
    index += MAX_PART_LEG_COUNT
  ) {
    const part = positions.slice(index, index + MAX_PART_LEG_COUNT + 1);
    keptPositions.push(...simplifyPart(part, toleranceM).slice(1));
  }
  return keptPositions;
}
