// Column types that several tables use.

import {
  customType,
  timestamp,
  type PgTimestampBuilderInitial,
} from 'drizzle-orm/pg-core';

export function dateTime(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

export const bytea = customType<{ data: Uint8Array }>({
  dataType: () => 'bytea',
});
