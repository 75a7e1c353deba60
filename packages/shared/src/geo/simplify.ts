// Douglas-Peucker simplification of lines of geographic positions.

import simplify from 'simplify-js';
import { projectToPlane } from './localPlane';
import type { Position } from './position';

/** Returns a subset of `positions` that deviates by about `toleranceM`. */
export function simplifyLine<T extends Position>(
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
