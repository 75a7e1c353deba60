// Connections to platforms, their pending authorizations and their sync state.

import { CONNECTION_STATES, PLATFORMS, SKIP_REASONS } from '@quadrello/shared';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { dateTime } from '../columns';
import { importJobs } from './imports';
import { userIdColumn } from './users';

export const oauthStates = pgTable(
  'oauth_states',
  {
    stateHash: text().primaryKey(),
    userId: userIdColumn(),
    platform: text({ enum: PLATFORMS }).notNull(),
    expiresAt: dateTime().notNull(),
  },
  table => [index().on(table.userId)]
);

export const connections = pgTable(
  'connections',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userIdColumn(),
    platform: text({ enum: PLATFORMS }).notNull(),
    state: text({ enum: CONNECTION_STATES }).notNull(),
    /** The rider's id at the platform. Null in state `revoked`. */
    accountId: text(),
    /** Null in state `revoked`. */
    encryptedTokens: text(),
    lastSyncAt: dateTime(),
    /** When a sync last read the activity list to its end. */
    lastFullListingAt: dateTime(),
    removedRideCount: integer().notNull().default(0),
  },
  table => [
    uniqueIndex().on(table.userId, table.platform),
    // A webhook event names only the platform's account.
    index().on(table.platform, table.accountId),
  ]
);
export type ConnectionRow = typeof connections.$inferSelect;

/** Every activity and route that a platform has listed. */
export const platformItems = pgTable(
  'platform_items',
  {
    userId: userIdColumn(),
    connectionId: uuid()
      .notNull()
      .references(() => connections.id, { onDelete: 'cascade' }),
    kind: text({ enum: ['activity', 'route'] }).notNull(),
    externalId: text().notNull(),
    name: text().notNull(),
    startedAt: dateTime(),
    version: text(),
    skipReason: text({ enum: SKIP_REASONS }),
    /** True until a sync has imported or skipped this version. */
    isPending: boolean().notNull().default(true),
    /** How often the platform failed to deliver the item. */
    failureCount: integer().notNull().default(0),
    /** The import job that last saw the item in the platform's list. */
    listedByJobId: uuid(),
  },
  table => [
    primaryKey({ columns: [table.connectionId, table.kind, table.externalId] }),
    index().on(table.userId),
  ]
);
export type PlatformItemRow = typeof platformItems.$inferSelect;

/** The cursor of a connection's unfinished sync. */
export const platformSyncs = pgTable(
  'platform_syncs',
  {
    importJobId: uuid()
      .primaryKey()
      .references(() => importJobs.id, { onDelete: 'cascade' }),
    userId: userIdColumn(),
    connectionId: uuid()
      .notNull()
      .references(() => connections.id, { onDelete: 'cascade' }),
    phase: text({
      enum: [
        'listActivities',
        'listRoutes',
        'importRoutes',
        'importActivities',
      ],
    }).notNull(),
    /** The next page of a listing phase. */
    pageNumber: integer().notNull().default(1),
    /** When false, the activity listing ends at a page with nothing new. */
    isFullListing: boolean().notNull(),
    /** The number of committed steps; detects a step that ran twice. */
    stepCount: integer().notNull().default(0),
    /** The number of consecutive failed steps. */
    failureCount: integer().notNull().default(0),
  },
  table => [uniqueIndex().on(table.connectionId), index().on(table.userId)]
);
export type SyncRow = typeof platformSyncs.$inferSelect;
