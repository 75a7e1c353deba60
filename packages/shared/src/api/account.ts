// Schemas of /account.

import { z } from 'zod';
import { dateTimeSchema, idSchema } from './fields';
import { MAX_GOAL_SQUARE, MIN_GOAL_SQUARE } from './limits';
import { LOCALES } from './locales';

/** `workout` turns saving on; the others add fields to the workout. */
export const HEALTH_SAVE_FIELDS = [
  'workout',
  'route',
  'heartRate',
  'calories',
] as const;
export type HealthSaveField = (typeof HEALTH_SAVE_FIELDS)[number];

/** What the user types to confirm account deletion, in every language. */
export const ACCOUNT_DELETION_KEYWORD = 'DELETE';

export const goalSquareSchema = z
  .int()
  .min(MIN_GOAL_SQUARE)
  .max(MAX_GOAL_SQUARE);

const accountSettingsSchema = z.object({
  locale: z.enum(LOCALES),
  goalSquare: goalSquareSchema,
  hrUploadAllowed: z.boolean(),
  healthSaveFields: z
    .array(z.enum(HEALTH_SAVE_FIELDS))
    .max(HEALTH_SAVE_FIELDS.length),
});
export type AccountSettings = z.infer<typeof accountSettingsSchema>;

export const accountUpdateSchema = accountSettingsSchema.partial();
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;

export const userSchema = accountSettingsSchema.extend({
  id: idSchema,
  email: z.string(),
  createdAt: dateTimeSchema,
});
export type User = z.infer<typeof userSchema>;

/** Authorizes one download of the ride export, which cannot send a header. */
export const exportTicketSchema = z.object({ ticket: z.string() });
export type ExportTicket = z.infer<typeof exportTicketSchema>;
