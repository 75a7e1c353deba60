// Credentials and rate limits. Tokens are stored only as SHA-256 hashes.

import { LOCALES } from '@quadrello/shared';
import { bigint, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { dateTime } from '../columns';
import { userIdColumn } from './users';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: userIdColumn(),
    lastUsedAt: dateTime().notNull(),
  },
  table => [index().on(table.userId)]
);

export const signInLinks = pgTable('sign_in_links', {
  tokenHash: text().primaryKey(),
  email: text().notNull(),
  /** Becomes the language of a new account. */
  locale: text({ enum: LOCALES }).notNull(),
  expiresAt: dateTime().notNull(),
});

export const exportTickets = pgTable(
  'export_tickets',
  {
    tokenHash: text().primaryKey(),
    userId: userIdColumn(),
    expiresAt: dateTime().notNull(),
  },
  table => [index().on(table.userId)]
);

/** rate-limiter-flexible requires these columns, in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
