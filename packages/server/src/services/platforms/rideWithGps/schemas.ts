// The fields that Quadrello reads from the responses of Ride with GPS.

import { z } from 'zod';
import {
  externalIdSchema,
  flagSchema,
  measurementSchema,
  nameSchema,
  startTimeSchema,
} from '../json';
import { listedRouteSchema } from '../listedRoute';

export const grantSchema = z.object({
  access_token: z.string(),
  user_id: externalIdSchema,
});

const pageSchema = z.object({
  meta: z.object({
    pagination: z.object({ next_page_url: z.string().nullish() }),
  }),
});

export const tripSummarySchema = z.object({
  id: externalIdSchema,
  name: nameSchema,
  departed_at: startTimeSchema,
  /** `<family>:<variant>`, such as `cycling:virtual` or `driving:generic`. */
  activity_type: z.string().catch(''),
  // The published references disagree on the name of this flag.
  stationary: flagSchema,
  is_stationary: flagSchema,
});

export const tripPageSchema = pageSchema.extend({
  trips: z.array(tripSummarySchema),
});

export const routePageSchema = pageSchema.extend({
  routes: z.array(listedRouteSchema.extend({ archived: flagSchema })),
});

/** x is the longitude and y the latitude. */
const pointSchema = z.object({ x: measurementSchema, y: measurementSchema });

/** t is in seconds since the Unix epoch; h is the heart rate. */
const tripPointSchema = pointSchema.extend({
  t: measurementSchema,
  h: measurementSchema,
});

export const tripSchema = z.object({
  trip: z.object({ track_points: z.array(tripPointSchema).nullish() }),
});

/** i indexes track_points, t is the cue type and n the cue text. */
export const coursePointSchema = z.object({
  // Documented as a string, but a number in the examples.
  i: z.union([z.int(), z.string().transform(Number)]).catch(NaN),
  t: z.string().catch(''),
  n: nameSchema,
});

export const routeSchema = z.object({
  route: z.object({
    track_points: z.array(pointSchema).nullish(),
    course_points: z.array(coursePointSchema).nullish(),
  }),
});
