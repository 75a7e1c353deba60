// The goal that is offered once the current one is reached.

import { MAX_GOAL_SQUARE } from '@quadrello/shared';

const GOAL_STEP = 5;

/** Returns null when `squareSize` has reached the largest possible goal. */
export function suggestNextGoal(squareSize: number): number | null {
  const goal = (Math.floor(squareSize / GOAL_STEP) + 1) * GOAL_STEP;
  return goal <= MAX_GOAL_SQUARE ? goal : null;
}
