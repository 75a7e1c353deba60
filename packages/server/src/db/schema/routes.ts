// Routes to follow, from GPX files and connected platforms.

import type { Route, RouteSource, RouteTurn } from '@quadrello/shared';
import {
  doublePrecision,
  integer,
  json,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { dateTime } from '../columns';
import { userIdColumn } from './users';

export const routes = pgTable(
  'routes',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userIdColumn(),
    source: text().$type<RouteSource>().notNull(),
    /** The platform's id of the route; null for a GPX file. */
    externalId: text(),
    name: text().notNull(),
    lengthM: doublePrecision().notNull(),
    coordinates: json().$type<Route['geometry']['coordinates']>().notNull(),
    turns: json().$type<RouteTurn[]>().notNull(),
    tileIds: integer().array().notNull(),
    polyline: text().notNull(),
    /** SHA-256 of `coordinates` and `turns`, which decides on `updatedAt`. */
    geometryHash: text().notNull(),
    updatedAt: dateTime().notNull(),
  },
  table => [uniqueIndex().on(table.userId, table.source, table.externalId)]
);
export type RouteRow = typeof routes.$inferSelect;
