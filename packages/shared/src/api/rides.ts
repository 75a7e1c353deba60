// Schemas of /rides.

import { z } from 'zod';
import { RIDE_SOURCES } from '../rides/recordingMatch';
import { countPoints } from '../rides/trackPoint';
import { PLATFORMS } from './connections';
import {
  createTextSchema,
  dateTimeSchema,
  idSchema,
  tileCoordinatesSchema,
  timeZoneQuerySchema,
} from './fields';
import {
  MAX_RIDE_PAGE_SIZE,
  MAX_RIDE_POINT_COUNT,
  MAX_TITLE_LENGTH,
} from './limits';
import { scoreSchema } from './score';
import { apiPointSchema } from './trackPoints';

export const RIDE_STATES = [
  'recording',
  'paused',
  'finished',
  'uploading',
  'synced',
  'failed',
] as const;
export type RideState = (typeof RIDE_STATES)[number];

const DEFAULT_RIDE_PAGE_SIZE = 50;

const titleSchema = createTextSchema(MAX_TITLE_LENGTH);

export const rideSchema = z.object({
  id: idSchema,
  userId: idSchema,
  source: z.enum(RIDE_SOURCES),
  /** Set when `source` is `platform`. */
  platform: z.enum(PLATFORMS).nullable(),
  /** When empty, clients show a translated default. */
  title: z.string(),
  startedAt: dateTimeSchema,
  endedAt: dateTimeSchema,
  distanceM: z.number(),
  durationS: z.int(),
  /** Always `synced` on the server. */
  state: z.enum(RIDE_STATES),
  newTileCount: z.int(),
  externalId: z.string().nullable(),
  deviceIds: z.array(z.string()),
  /** The result of encodeThumbnailPolyline. */
  polyline: z.string(),
});
export type Ride = z.infer<typeof rideSchema>;

export const rideUploadSchema = z.object({
  id: idSchema,
  source: z.enum(['phone', 'watch']),
  title: titleSchema,
  deviceId: createTextSchema(100).min(1),
  segments: z
    .array(z.array(apiPointSchema))
    .refine(
      segments => countPoints(segments) <= MAX_RIDE_POINT_COUNT,
      `must contain at most ${MAX_RIDE_POINT_COUNT} points`
    ),
});
export type RideUpload = z.infer<typeof rideUploadSchema>;

export const rideUploadResultSchema = z.object({
  ride: rideSchema,
  score: scoreSchema,
});
export type RideUploadResult = z.infer<typeof rideUploadResultSchema>;

export const rideListQuerySchema = timeZoneQuerySchema.extend({
  source: z.enum(RIDE_SOURCES).optional(),
  cursor: z.string().max(200).optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_RIDE_PAGE_SIZE)
    .default(DEFAULT_RIDE_PAGE_SIZE),
});
export type RideListQuery = z.infer<typeof rideListQuerySchema>;

export const monthlyTotalSchema = z.object({
  /** YYYY-MM in the requested time zone. */
  month: z.string(),
  rideCount: z.int(),
  distanceM: z.number(),
  newTileCount: z.int(),
});
export type MonthlyTotal = z.infer<typeof monthlyTotalSchema>;

export const ridePageSchema = z.object({
  rides: z.array(rideSchema),
  /** Whole-month totals under the source filter, for the months on this page. */
  monthlyTotals: z.array(monthlyTotalSchema),
  nextCursor: z.string().nullable(),
});
export type RidePage = z.infer<typeof ridePageSchema>;

export const rideDetailSchema = z.object({
  ride: rideSchema,
  segments: z.array(z.array(apiPointSchema)),
  newTiles: z.array(tileCoordinatesSchema),
});
export type RideDetail = z.infer<typeof rideDetailSchema>;

export const rideUpdateSchema = z.object({ title: titleSchema });

export const rideDeletionResultSchema = z.object({ score: scoreSchema });
export type RideDeletionResult = z.infer<typeof rideDeletionResultSchema>;
