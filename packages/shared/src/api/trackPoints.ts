// Track points as JSON, and their conversion to and from TrackPoint.

import { z } from 'zod';
import type { TrackPoint } from '../rides/trackPoint';
import { dateTimeSchema } from './fields';

export const MAX_HEART_RATE_BPM = 300;

export const heartRateSchema = z.int().min(0).max(MAX_HEART_RATE_BPM);

export const apiPointSchema = z.object({
  t: dateTimeSchema,
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  accuracyM: z.number().min(0).nullish(),
  hr: heartRateSchema.nullish(),
});
export type ApiPoint = z.infer<typeof apiPointSchema>;

export function decodeApiPoint({
  t,
  lat,
  lon,
  accuracyM,
  hr,
}: ApiPoint): TrackPoint {
  return {
    timeMs: Date.parse(t),
    lat,
    lon,
    accuracyM: accuracyM ?? undefined,
    hr: hr ?? undefined,
  };
}

export function encodeApiPoint({
  timeMs,
  lat,
  lon,
  accuracyM,
  hr,
}: TrackPoint): ApiPoint {
  return { t: new Date(timeMs).toISOString(), lat, lon, accuracyM, hr };
}

export function decodeApiSegments(
  segments: readonly ApiPoint[][]
): TrackPoint[][] {
  return segments.map(segment => segment.map(decodeApiPoint));
}

export function encodeApiSegments(
  segments: readonly TrackPoint[][]
): ApiPoint[][] {
  return segments.map(segment => segment.map(encodeApiPoint));
}
