// Strava's default read limits. Strava counts per application; the stand-in
// counts per account, so that parallel tests are independent.

import type { RequestHandler } from 'express';
import { buildErrorBody } from './errorBody';

const READ_LIMITS = [
  { windowMs: 15 * 60_000, maxRequestCount: 100 },
  { windowMs: 24 * 60 * 60_000, maxRequestCount: 1000 },
];

export function limitReadRate(getNowMs: () => number): RequestHandler {
  const requestCounts = new Map<string, number>();

  function countRequest(accountId: string, windowMs: number): number {
    const windowIndex = Math.floor(getNowMs() / windowMs);
    const key = [accountId, windowMs, windowIndex].join();
    const requestCount = (requestCounts.get(key) ?? 0) + 1;
    requestCounts.set(key, requestCount);
    return requestCount;
  }

  return (_request, response, next) => {
    const limits = READ_LIMITS.map(limit => limit.maxRequestCount);
    const usage = READ_LIMITS.map(({ windowMs }) =>
      countRequest(response.locals.account.id, windowMs)
    );
    response.set({
      'X-RateLimit-Limit': '200,2000',
      'X-RateLimit-Usage': usage.join(),
      'X-ReadRateLimit-Limit': limits.join(),
      'X-ReadRateLimit-Usage': usage.join(),
    });
    if (usage.every((requestCount, index) => requestCount <= limits[index])) {
      next();
      return;
    }
    response
      .status(429)
      .json(
        buildErrorBody(
          'Rate Limit Exceeded',
          'Application',
          'read rate limit',
          'exceeded'
        )
      );
  };
}
