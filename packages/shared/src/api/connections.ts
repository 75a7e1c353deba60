// Schemas of /connections.

import { z } from 'zod';
import { dateTimeSchema, idSchema } from './fields';

export const PLATFORMS = ['strava', 'ridewithgps'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const PLATFORM_NAMES: Record<Platform, string> = {
  strava: 'Strava',
  ridewithgps: 'Ride with GPS',
};

export const CONNECTION_STATES = ['connected', 'expired', 'revoked'] as const;
export type ConnectionState = (typeof CONNECTION_STATES)[number];

export const connectionSchema = z.object({
  userId: idSchema,
  platform: z.enum(PLATFORMS),
  state: z.enum(CONNECTION_STATES),
  lastSyncAt: dateTimeSchema.nullable(),
  /** How many rides a disconnection would delete. Only Strava requires that. */
  removableRideCount: z.int(),
  /** How many rides a revocation at the platform deleted; 0 in other states. */
  removedRideCount: z.int(),
});
export type Connection = z.infer<typeof connectionSchema>;

export const connectionListSchema = z.object({
  availablePlatforms: z.array(z.enum(PLATFORMS)),
  connections: z.array(connectionSchema),
});
export type ConnectionList = z.infer<typeof connectionListSchema>;

export const authorizationSchema = z.object({ authorizationUrl: z.string() });
export type Authorization = z.infer<typeof authorizationSchema>;

export const connectionCompletionSchema = z.object({
  code: z.string().min(1).max(1024),
  state: z.string().min(1).max(256),
  scope: z.string().max(1024).optional(),
});
export type ConnectionCompletion = z.infer<typeof connectionCompletionSchema>;

export const syncQuerySchema = z.object({
  /** An automatic sync is throttled, and listed only once it adds something. */
  trigger: z.enum(['manual', 'automatic']).default('manual'),
});
export type SyncTrigger = z.infer<typeof syncQuerySchema>['trigger'];
