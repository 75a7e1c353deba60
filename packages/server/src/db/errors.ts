// Classifies the errors that Drizzle and the PostgreSQL driver throw.

import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

// Connection exception, transaction rollback, insufficient resources and
// operator intervention.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;
const UNIQUE_VIOLATION_SQLSTATE = '23505';
const FOREIGN_KEY_VIOLATION_SQLSTATE = '23503';
// Drizzle's name for the foreign key of userIdColumn.
const USER_FOREIGN_KEY_SUFFIX = '_user_id_users_id_fk';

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

function getDatabaseError(error: unknown): pg.DatabaseError | undefined {
  return error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError
    ? error.cause
    : undefined;
}

export function isUniqueViolation(error: unknown): boolean {
  return getDatabaseError(error)?.code === UNIQUE_VIOLATION_SQLSTATE;
}

/** Returns true when a row was inserted for a user who has been deleted. */
export function isUserForeignKeyViolation(error: unknown): boolean {
  const { code, constraint = '' } = getDatabaseError(error) ?? {};
  return (
    code === FOREIGN_KEY_VIOLATION_SQLSTATE &&
    constraint.endsWith(USER_FOREIGN_KEY_SUFFIX)
  );
}
