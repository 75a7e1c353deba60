// SQL fragments that Drizzle does not provide.

import { sql, type Column, type SQL } from 'drizzle-orm';

/**
 * Like `inArray`, but sends one array parameter, so the number of values is not
 * bound by PostgreSQL's limit of 65,535 parameters.
 */
export function isAnyOf(column: Column, values: Iterable<string>): SQL {
  return sql`${column} = any(${sql.param([...values])})`;
}
