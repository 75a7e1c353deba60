// Schemas of /routes.

import { z } from 'zod';
import { TURN_DIRECTIONS } from '../routes/turns';
import { PLATFORMS } from './connections';
import { dateTimeSchema, idSchema, tileCoordinatesSchema } from './fields';

export const ROUTE_SOURCES = ['gpx', ...PLATFORMS] as const;
export type RouteSource = (typeof ROUTE_SOURCES)[number];

export const routeSummarySchema = z.object({
  id: idSchema,
  userId: idSchema,
  name: z.string(),
  source: z.enum(ROUTE_SOURCES),
  lengthM: z.number(),
  unclaimedTiles: z.int(),
  /** Every crossed tile, so that a device can count unclaimed ones offline. */
  tiles: z.array(tileCoordinatesSchema),
  /** The result of encodeThumbnailPolyline. */
  polyline: z.string(),
  /** Changes with the geometry; devices use it as the cache key. */
  updatedAt: dateTimeSchema,
});
export type RouteSummary = z.infer<typeof routeSummarySchema>;

export const routeSchema = routeSummarySchema.extend({
  geometry: z.object({
    type: z.literal('LineString'),
    /** Pairs of longitude and latitude. */
    coordinates: z.array(z.tuple([z.number(), z.number()])),
  }),
  /** Ordered by `distanceM`, the haversine distance along `geometry`. */
  turns: z.array(
    z.object({
      distanceM: z.number(),
      direction: z.enum(TURN_DIRECTIONS),
      instruction: z.string().nullable(),
    })
  ),
});
export type Route = z.infer<typeof routeSchema>;

export const routeListSchema = z.object({
  routes: z.array(routeSummarySchema),
});
export type RouteList = z.infer<typeof routeListSchema>;
