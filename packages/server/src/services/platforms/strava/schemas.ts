// The fields that Quadrello reads from Strava's responses and webhook events.

import { z } from 'zod';
import {
  externalIdSchema,
  flagSchema,
  measurementSchema,
  nameSchema,
  startTimeSchema,
} from '../json';

export const tokensSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  expires_at: z.number(),
});

export const grantSchema = tokensSchema.extend({
  athlete: z.object({ id: externalIdSchema }),
  scope: z.string().optional(),
});

export const faultSchema = z.object({
  errors: z.array(z.object({ resource: z.string() })),
});

export const activitySchema = z.object({
  id: externalIdSchema,
  name: nameSchema,
  sport_type: z.string().catch(''),
  start_date: startTimeSchema,
  trainer: flagSchema,
  manual: flagSchema,
});

export const ownedActivitySchema = activitySchema.extend({
  athlete: z.object({ id: externalIdSchema }),
});

const numberStreamSchema = z.object({ data: z.array(measurementSchema) });

export const streamsSchema = z.object({
  latlng: z
    .object({
      data: z.array(z.tuple([z.number(), z.number()]).catch([NaN, NaN])),
    })
    .default({ data: [] }),
  /** Seconds since the activity's start_date. */
  time: numberStreamSchema.default({ data: [] }),
  heartrate: numberStreamSchema.default({ data: [] }),
});

export const eventSchema = z.object({
  object_type: z.string(),
  aspect_type: z.string(),
  object_id: externalIdSchema,
  owner_id: externalIdSchema,
  updates: z.object({ authorized: z.coerce.string().optional() }).optional(),
});
export type StravaEvent = z.infer<typeof eventSchema>;
