// The time at which Strava's rate limits reset.

import { expect, it } from 'vitest';
import { getResetTime } from '../rateLimit';

const NOW = new Date('2027-01-08T10:20:00Z');
const NEXT_QUARTER_HOUR = new Date('2027-01-08T10:30:10Z');
const NEXT_MIDNIGHT = new Date('2027-01-09T00:00:10Z');

it('returns the next quarter hour when only the short limit is reached', () => {
  const headers = new Headers({
    'X-ReadRateLimit-Limit': '100,1000',
    'X-ReadRateLimit-Usage': '101,999',
  });

  expect(getResetTime(headers, NOW)).toEqual(NEXT_QUARTER_HOUR);
});

it.each(['X-RateLimit', 'X-ReadRateLimit'])(
  'returns midnight UTC when the daily limit of %s is reached',
  prefix => {
    const headers = new Headers({
      [`${prefix}-Limit`]: '100,1000',
      [`${prefix}-Usage`]: '3,1000',
    });

    expect(getResetTime(headers, NOW)).toEqual(NEXT_MIDNIGHT);
  }
);

it('returns the next quarter hour without rate-limit headers', () => {
  expect(getResetTime(new Headers(), NOW)).toEqual(NEXT_QUARTER_HOUR);
});
