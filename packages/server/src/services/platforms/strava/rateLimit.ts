// Computes when Strava accepts requests again after a 429 response.

import { MS_PER_DAY, MS_PER_MINUTE } from '../../durations';

const SHORT_WINDOW_MS = 15 * MS_PER_MINUTE;
// A request just before the reset would be postponed by another whole window.
const CLOCK_SKEW_MARGIN_MS = 10_000;
const HEADER_PREFIXES = ['X-RateLimit', 'X-ReadRateLimit'];

/** `header` is `<15-minute value>,<daily value>`. Returns NaN when it is null. */
function parseDailyValue(header: string | null): number {
  return Number(header?.split(',')[1]);
}

/** The windows reset at each quarter hour and at midnight UTC. */
export function getResetTime(headers: Headers, now: Date): Date {
  const isDailyLimitReached = HEADER_PREFIXES.some(
    prefix =>
      parseDailyValue(headers.get(`${prefix}-Usage`)) >=
      parseDailyValue(headers.get(`${prefix}-Limit`))
  );
  const windowMs = isDailyLimitReached ? MS_PER_DAY : SHORT_WINDOW_MS;
  const nextWindowIndex = Math.floor(now.getTime() / windowMs) + 1;
  return new Date(nextWindowIndex * windowMs + CLOCK_SKEW_MARGIN_MS);
}
