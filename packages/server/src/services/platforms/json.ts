// Parses the platforms' JSON, whose ids can exceed Number.MAX_SAFE_INTEGER.

import { isInteger, isSafeNumber, parse } from 'lossless-json';
import { z } from 'zod';
import { sanitizeTitle } from '../titles';
import { PlatformError } from './platformError';

export const externalIdSchema = z
  .union([z.int().nonnegative(), z.string().regex(/^\d{1,20}$/)])
  .transform(String);

// The fallbacks keep one malformed field from rejecting a whole page or track.
export const nameSchema = z.string().catch('').transform(sanitizeTitle);
export const flagSchema = z.boolean().catch(false);
export const measurementSchema = z.number().catch(NaN);
export const startTimeSchema = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text))
  .pipe(z.date().min(0))
  .nullable()
  .catch(null);

function parseNumber(text: string): number | string {
  return isInteger(text) && !isSafeNumber(text) ? text : Number(text);
}

/** `schema` receives each unsafe integer as a string. */
export function parseJson<Output>(
  body: Buffer,
  schema: z.ZodType<Output>
): Output {
  try {
    return schema.parse(parse(body.toString(), null, { parseNumber }));
  } catch (cause) {
    throw new PlatformError(
      'malformed_response',
      'body is not JSON of the expected shape',
      { cause }
    );
  }
}
