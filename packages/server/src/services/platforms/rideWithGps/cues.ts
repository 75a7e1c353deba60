// Converts the course points of a Ride with GPS route to turn cues.

import { TURN_DIRECTIONS, type TurnDirection } from '@quadrello/shared';
import type { z } from 'zod';
import type { RouteCue } from '../../plannedRoutes/prepareRoute';
import type { coursePointSchema } from './schemas';

/** Matches any spelling of a direction: `Left`, `Slight Left`, `U-turn`. */
function findTurnDirection(cueType: string): TurnDirection | undefined {
  const letters = cueType.toLowerCase().replace(/[^a-z]/g, '');
  return TURN_DIRECTIONS.find(direction => direction.toLowerCase() === letters);
}

/** Omits course points that are not turns, such as `Water` and `Summit`. */
export function convertCoursePoints(
  coursePoints: z.infer<typeof coursePointSchema>[]
): RouteCue[] {
  return coursePoints.flatMap(({ i: positionIndex, t: cueType, n: text }) => {
    const direction = findTurnDirection(cueType);
    return direction
      ? [{ positionIndex, direction, instruction: text || null }]
      : [];
  });
}
