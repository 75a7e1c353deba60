// The activities and routes that a platform stand-in serves.

import type { Position, TrackPoint } from '@quadrello/shared';

export type ActivityKind = 'ride' | 'run' | 'virtual' | 'trainer' | 'manual';

export interface StandInActivity {
  name: string;
  points: TrackPoint[];
  /** Defaults to `ride`. */
  kind?: ActivityKind;
}

export interface StandInCue {
  positionIndex: number;
  /** A Ride with GPS cue type, such as `Left`, `Right` or `Water`. */
  type: string;
  text: string;
}

export interface StandInRoute {
  name: string;
  positions: Position[];
  /** Only Ride with GPS serves cues. */
  cues?: StandInCue[];
}

export interface StandInOptions {
  /** Every account starts with its own copy of `activities` and `routes`. */
  activities: StandInActivity[];
  routes: StandInRoute[];
  /** Defaults to a free port. */
  port?: number;
  /** The clock for token expiry and rate limits. Defaults to Date.now. */
  getNowMs?: () => number;
}

export function getStartTimeMs({ points }: StandInActivity): number {
  return points.at(0)?.timeMs ?? 0;
}
