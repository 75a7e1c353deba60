// Rides and the recordings from which they are derived. A ride has one
// recording for each device, file or platform that contributed to it.

import {
  PLATFORMS,
  RECORDING_SOURCES,
  RIDE_SOURCES,
  type TileVisit,
} from '@quadrello/shared';
import {
  bigint,
  doublePrecision,
  foreignKey,
  index,
  jsonb,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytea, dateTime } from '../columns';
import { userIdColumn } from './users';

export const rides = pgTable(
  'rides',
  {
    /** The id of the recording that arrived first. */
    id: uuid().notNull(),
    userId: userIdColumn(),
    /** When two rides become one, the lower value keeps its id. */
    arrivalOrder: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    source: text({ enum: RIDE_SOURCES }).notNull(),
    platform: text({ enum: PLATFORMS }),
    externalId: text(),
    deviceIds: text().array().notNull(),
    /** The title that the recordings give. */
    title: text().notNull(),
    /** Set by a rename. It overrides `title`, also after a later merge. */
    customTitle: text(),
    startedAt: dateTime().notNull(),
    endedAt: dateTime().notNull(),
    distanceM: doublePrecision().notNull(),
    durationS: bigint({ mode: 'number' }).notNull(),
    newTileCount: integer().notNull().default(0),
    polyline: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.startedAt, table.id),
    index().on(table.userId, table.source, table.startedAt, table.id),
  ]
);
export type RideRow = typeof rides.$inferSelect;

export const recordings = pgTable(
  'recordings',
  {
    id: uuid().primaryKey(),
    userId: userIdColumn(),
    rideId: uuid().notNull(),
    source: text({ enum: RECORDING_SOURCES }).notNull(),
    /** The platform that issued `externalId`, also for a file of its archive. */
    platform: text({ enum: PLATFORMS }),
    externalId: text(),
    deviceId: text(),
    title: text().notNull(),
    startedAtMs: bigint({ mode: 'number' }).notNull(),
    endedAtMs: bigint({ mode: 'number' }).notNull(),
    distanceM: doublePrecision().notNull(),
    bridgedDistanceM: doublePrecision().notNull(),
    durationS: bigint({ mode: 'number' }).notNull(),
    polyline: text().notNull(),
    tileVisits: jsonb().$type<TileVisit[]>().notNull(),
  },
  table => [
    foreignKey({
      columns: [table.userId, table.rideId],
      foreignColumns: [rides.userId, rides.id],
    }).onDelete('cascade'),
    index().on(table.userId, table.rideId),
    index().on(table.userId, table.startedAtMs),
    index().on(table.userId, table.endedAtMs),
    index().on(table.userId, table.externalId),
  ]
);

export const tracks = pgTable(
  'tracks',
  {
    recordingId: uuid()
      .primaryKey()
      .references(() => recordings.id, { onDelete: 'cascade' }),
    userId: userIdColumn(),
    /** The result of encodeTrack. */
    encodedTrack: bytea().notNull(),
  },
  table => [index().on(table.userId)]
);

/** What remains of a deleted recording, so that no retry or sync restores it. */
export const tombstones = pgTable(
  'tombstones',
  {
    recordingId: uuid().notNull(),
    userId: userIdColumn(),
    platform: text({ enum: PLATFORMS }),
    externalId: text(),
    startedAtMs: bigint({ mode: 'number' }).notNull(),
    bridgedDistanceM: doublePrecision().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.recordingId] })]
);
export type Tombstone = typeof tombstones.$inferSelect;
