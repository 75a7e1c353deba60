// Classifies the errors that Drizzle and the PostgreSQL driver throw.

import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

// Connection exception, transaction rollback, insufficient resources and
// operator intervention.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;
const UNIQUE_VIOLATION_SQLSTATE = '23505';

/** Wraps the error of a driver call that did not go through Drizzle. */
export class DriverError extends Error {
  constructor(cause: unknown) {
    super('the PostgreSQL driver call failed', { cause });
  }
}

/** Returns true when the same statement can succeed later. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError || error instanceof DriverError)) {
    return false;
  }
  const { cause } = error;
  // Any other cause means that PostgreSQL did not answer.
  return (
    !(cause instanceof pg.DatabaseError) ||
    cause.severity === 'FATAL' ||
    TRANSIENT_SQLSTATE_PATTERN.test(cause.code ?? '')
  );
}

export function isUniqueViolation(error: unknown): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.code === UNIQUE_VIOLATION_SQLSTATE
  );
}
