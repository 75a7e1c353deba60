// Rate limits that all server processes share through PostgreSQL.

import {
  MAX_SIGN_IN_LINKS_PER_EMAIL,
  MAX_SIGN_IN_LINKS_PER_IP,
  SIGN_IN_RATE_WINDOW_MINUTES,
} from '@quadrello/shared';
import { getTableName, inArray } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database, Queryable } from '../db/client';
import { DriverError } from '../db/errors';
import { rateLimits } from '../db/schema/auth';
import { RateLimitError } from '../errors';
import { hashText } from './auth/tokens';

const RATE_LIMITS = {
  signInLinksPerEmail: {
    description: 'sign-in links per e-mail address',
    maxCount: MAX_SIGN_IN_LINKS_PER_EMAIL,
    windowMinutes: SIGN_IN_RATE_WINDOW_MINUTES,
  },
  signInLinksPerIp: {
    description: 'sign-in links per IP address',
    maxCount: MAX_SIGN_IN_LINKS_PER_IP,
    windowMinutes: SIGN_IN_RATE_WINDOW_MINUTES,
  },
  feedbackPerUser: {
    description: 'feedback messages per user',
    maxCount: 20,
    windowMinutes: 60,
  },
};
type RateLimitName = keyof typeof RATE_LIMITS;

function getCounterKey(limitName: string, subject: string): string {
  return `${limitName}:${hashText(subject)}`;
}

function createLimiter(
  database: Database,
  limitName: RateLimitName
): RateLimiterPostgres {
  const { maxCount, windowMinutes } = RATE_LIMITS[limitName];
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: '',
    points: maxCount,
    duration: windowMinutes * 60,
  });
}

function convertRejection(rejection: unknown, limitName: RateLimitName): Error {
  if (!(rejection instanceof RateLimiterRes)) {
    return new DriverError(rejection);
  }
  const { description, maxCount, windowMinutes } = RATE_LIMITS[limitName];
  return new RateLimitError(
    `the limit is ${maxCount} ${description} in ${windowMinutes} minutes`,
    Math.ceil(rejection.msBeforeNext / 1000)
  );
}

/** Counts one request by `subject`, and throws once the limit is exceeded. */
export async function consumeRateLimit(
  database: Database,
  limitName: RateLimitName,
  subject: string
): Promise<void> {
  try {
    await createLimiter(database, limitName).consume(
      getCounterKey(limitName, subject)
    );
  } catch (rejection) {
    throw convertRejection(rejection, limitName);
  }
}

/** Reverts one call of consumeRateLimit. */
export async function refundRateLimit(
  database: Database,
  limitName: RateLimitName,
  subject: string
): Promise<void> {
  await createLimiter(database, limitName).reward(
    getCounterKey(limitName, subject)
  );
}

export async function deleteRateLimitCounters(
  queryable: Queryable,
  subjects: string[]
): Promise<void> {
  const keys = Object.keys(RATE_LIMITS).flatMap(limitName =>
    subjects.map(subject => getCounterKey(limitName, subject))
  );
  await queryable.delete(rateLimits).where(inArray(rateLimits.key, keys));
}
