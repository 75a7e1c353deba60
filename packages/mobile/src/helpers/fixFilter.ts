// Decides which GPS fixes become points of a ride. Android stamps a fix with GPS
// time and iOS with the phone's clock, which can be wrong or be changed.

import { filterPoint, type TrackPoint } from '@quadrello/shared';
import type { LocationFix } from '../services/device';

// A receiver delivers its cached position only just after Start or Resume.
const CACHED_FIX_WINDOW_MS = 10_000;
const MIN_CLOCK_CHANGE_MS = 10_000;
const FIX_INTERVAL_MS = 1000;

interface FixContext {
  /** The phone's time when the fix arrived. */
  nowMs: number;
  /** The phone's time when Start or Resume subscribed to location updates. */
  subscribedAtMs: number;
  /** 0 before the ride's first point. */
  lastPointTimeMs: number;
}

/** Without the window, a clock ahead of GPS time would reject current fixes. */
function isCachedFix(
  fix: LocationFix,
  { nowMs, subscribedAtMs }: FixContext
): boolean {
  return (
    fix.timeMs < subscribedAtMs &&
    Math.abs(nowMs - subscribedAtMs) < CACHED_FIX_WINDOW_MS
  );
}

/** After the clock was set back, times continue from `lastPointTimeMs`. */
function getPointTimeMs(
  fix: LocationFix,
  { nowMs, lastPointTimeMs }: FixContext
): number {
  const wasClockSetBack =
    Math.max(fix.timeMs, nowMs) < lastPointTimeMs - MIN_CLOCK_CHANGE_MS;
  return wasClockSetBack ? lastPointTimeMs + FIX_INTERVAL_MS : fix.timeMs;
}

/** Returns null for a fix that is filtered out, cached or out of order. */
export function acceptFix(
  fix: LocationFix,
  context: FixContext
): TrackPoint | null {
  const { lat, lon, accuracyM } = fix;
  const timeMs = getPointTimeMs(fix, context);
  return timeMs > context.lastPointTimeMs && !isCachedFix(fix, context)
    ? filterPoint({ timeMs, lat, lon, accuracyM })
    : null;
}
