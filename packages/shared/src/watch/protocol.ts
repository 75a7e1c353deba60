// Messages between a watch and the phone. The watch sends every request, and
// the phone answers each with one reply that repeats its `requestId`.

import { z } from 'zod';
import { HEALTH_SAVE_FIELDS } from '../api/account';
import { dateTimeSchema, idSchema } from '../api/fields';
import { LOCALES } from '../api/locales';
import { apiPointSchema, heartRateSchema } from '../api/trackPoints';

export const WATCH_SYNC_INTERVAL_MS = 3000;
export const MAX_WATCH_MESSAGE_SAMPLE_COUNT = 200;

export const DISTANCE_UNITS = ['kilometers', 'miles'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

/** `finished` awaits the rider's choice between `saved` and `discarded`. */
export const LIVE_RIDE_STATES = [
  'recording',
  'paused',
  'finished',
  'saved',
  'discarded',
] as const;
export type LiveRideState = (typeof LIVE_RIDE_STATES)[number];

/** A device's current ride or, until it starts another, its last one. */
export const liveRideSchema = z.object({
  /** The id of the recording that started first; a joining device adopts it. */
  jointId: idSchema,
  state: z.enum(LIVE_RIDE_STATES),
  /** The time since the rider chose `state`, on either device. */
  stateAgeS: z.number().min(0),
  durationS: z.number().min(0),
  distanceM: z.number().min(0),
});
export type LiveRide = z.infer<typeof liveRideSchema>;

export const watchEnvelopeSchema = z.object({ requestId: z.string().max(64) });

export const watchRequestSchema = z.discriminatedUnion('type', [
  watchEnvelopeSchema.extend({ type: z.literal('session') }),
  watchEnvelopeSchema.extend({
    type: z.literal('sync'),
    userId: idSchema,
    ride: liveRideSchema.nullish(),
    /** The route that the watch's ride follows. */
    routeId: idSchema.nullish(),
    /** The samples since the last answered sync, for the phone's workout. */
    heartRates: z
      .array(z.object({ t: dateTimeSchema, hr: heartRateSchema }))
      .max(MAX_WATCH_MESSAGE_SAMPLE_COUNT),
  }),
  /** A saved ride for the health store. A transfer always starts at chunk 0. */
  watchEnvelopeSchema.extend({
    type: z.literal('workoutChunk'),
    userId: idSchema,
    jointId: idSchema,
    chunkIndex: z.int().min(0),
    chunkCount: z.int().min(1),
    /** The track segment that all `points` of this chunk belong to. */
    segmentIndex: z.int().min(0),
    points: z.array(apiPointSchema).max(MAX_WATCH_MESSAGE_SAMPLE_COUNT),
  }),
]);
export type WatchRequest = z.infer<typeof watchRequestSchema>;

export const watchReplySchema = z.discriminatedUnion('type', [
  watchEnvelopeSchema.extend({
    type: z.literal('session'),
    sessionToken: z.string(),
    userId: idSchema,
  }),
  watchEnvelopeSchema.extend({
    type: z.literal('sync'),
    settings: z.object({
      locale: z.enum(LOCALES),
      distanceUnit: z.enum(DISTANCE_UNITS),
      hrUploadAllowed: z.boolean(),
      healthSaveFields: z.array(z.enum(HEALTH_SAVE_FIELDS)),
    }),
    ride: liveRideSchema.nullable(),
    /** The route that is open or followed on the phone. */
    routeId: idSchema.nullable(),
  }),
  watchEnvelopeSchema.extend({
    type: z.literal('workoutChunk'),
    /** True when the phone needs no further chunk of this ride. */
    isComplete: z.boolean(),
  }),
  watchEnvelopeSchema.extend({
    type: z.literal('error'),
    code: z.enum(['signed_out', 'different_user', 'invalid_request', 'failed']),
  }),
]);
export type WatchReply = z.infer<typeof watchReplySchema>;
