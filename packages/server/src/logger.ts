// Structured JSON logs that contain no personal data.

import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';
import { ApiError } from './errors';
import { PlatformError } from './services/platforms/platformError';

function getStackFrames({ stack = '', message }: Error): string[] {
  return stack
    .replace(message, '')
    .split('\n')
    .map(line => line.trim())
    .filter(line => line.startsWith('at '));
}

/**
 * Omits the messages of library errors, because they quote their input: query
 * parameters (Drizzle), row values (PostgreSQL) or recipients (SMTP).
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const hasSafeMessage =
    error instanceof ApiError || error instanceof PlatformError;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: hasSafeMessage ? error.message : undefined,
    query: error instanceof DrizzleQueryError ? error.query : undefined,
    stack: getStackFrames(error),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log errors as `({ err }, 'text')`: without a text, pino copies the message. */
export function createLogger(
  level: string,
  destination?: DestinationStream
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
