// Field schemas that several API resources use.

import { z } from 'zod';
import { GRID_SIZE } from '../tiles/grid';

export const idSchema = z.uuid().toLowerCase();

export const dateTimeSchema = z.iso
  .datetime({ offset: true })
  .refine(text => text >= '1970', 'must not be before the year 1970')
  .refine(text => text < '9999', 'must be before the year 9999');

export const tileAxisSchema = z
  .int()
  .min(0)
  .max(GRID_SIZE - 1);

export const tileCoordinatesSchema = z.tuple([tileAxisSchema, tileAxisSchema]);

/** Trims the text and removes NUL, which PostgreSQL cannot store. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(text => text.replaceAll('\0', ''))
    .trim()
    .max(maxLength);
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneQuerySchema = z.object({
  timeZone: z
    .string()
    .refine(isTimeZone, 'must be an IANA time zone')
    .default('UTC'),
});
