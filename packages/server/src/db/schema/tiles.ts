// Tiles and scores, which saveRideGroups derives from the user's recordings.
// Their ride ids have no foreign key: its check per tile dominates an import.

import {
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytea, dateTime } from '../columns';
import { userIdColumn } from './users';

/** Every tile that each ride crosses. */
export const rideTiles = pgTable(
  'ride_tiles',
  {
    userId: userIdColumn(),
    rideId: uuid().notNull(),
    x: smallint().notNull(),
    y: smallint().notNull(),
    /** Copied from the ride, so that one index lookup finds a tile's first ride. */
    rideStartedAt: dateTime().notNull(),
    visitedAt: dateTime().notNull(),
  },
  table => [
    primaryKey({
      columns: [
        table.userId,
        table.x,
        table.y,
        table.rideStartedAt,
        table.rideId,
      ],
    }),
    index().on(table.userId, table.rideId),
  ]
);

/** Each claimed tile, with the ride that it is attributed to. */
export const tiles = pgTable(
  'tiles',
  {
    userId: userIdColumn(),
    x: smallint().notNull(),
    y: smallint().notNull(),
    firstRideId: uuid().notNull(),
    claimedAt: dateTime().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.x, table.y] }),
    index().on(table.userId, table.firstRideId),
    index().on(table.userId, table.claimedAt),
  ]
);

export const scores = pgTable('scores', {
  userId: userIdColumn().primaryKey(),
  squareSize: smallint().notNull(),
  squareX: smallint(),
  squareY: smallint(),
  totalTiles: integer().notNull(),
  /** All claimed tiles as one value, which is far quicker to read than their rows. */
  encodedTileSet: bytea().notNull(),
  updatedAt: dateTime().notNull().defaultNow(),
});
