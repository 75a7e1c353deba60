// Reads the environment variables of the connected platforms.

import { z } from 'zod';
import { parseVariables } from './parseVariables';

const ENCRYPTION_KEY_BYTES = 32;

export interface ClientCredentials {
  clientId: string;
  clientSecret: string;
}

export interface StravaConfig extends ClientCredentials {
  oauthUrl: string;
  apiUrl: string;
  /** Null disables the webhook. */
  webhookToken: string | null;
}

export interface RideWithGpsConfig extends ClientCredentials {
  url: string;
}

/** A platform is null when it is not configured. */
export interface PlatformConfig {
  strava: StravaConfig | null;
  ridewithgps: RideWithGpsConfig | null;
  tokenEncryptionKey: Buffer;
}

const baseUrlSchema = z
  .url({ protocol: /^https?$/ })
  .transform(url => url.replace(/\/$/, ''));

const environmentSchema = z.object({
  STRAVA_OAUTH_URL: baseUrlSchema.default('https://www.strava.com'),
  STRAVA_API_URL: baseUrlSchema.default('https://www.strava.com/api/v3'),
  STRAVA_WEBHOOK_TOKEN: z
    .string()
    .regex(/^[\w-]{32,}$/, 'must be at least 32 letters, digits, "_" or "-"')
    .optional(),
  RIDEWITHGPS_URL: baseUrlSchema.default('https://ridewithgps.com'),
  TOKEN_ENCRYPTION_KEY: z
    .base64(`must be ${ENCRYPTION_KEY_BYTES} bytes in base64`)
    .transform(text => Buffer.from(text, 'base64'))
    .refine(
      key => key.length === ENCRYPTION_KEY_BYTES,
      `must decode to ${ENCRYPTION_KEY_BYTES} bytes`
    ),
});

function readCredentials(
  environment: NodeJS.ProcessEnv,
  prefix: string
): ClientCredentials | null {
  const clientId = environment[`${prefix}_CLIENT_ID`];
  const clientSecret = environment[`${prefix}_CLIENT_SECRET`];
  if (clientId && clientSecret) {
    return { clientId, clientSecret };
  }
  if (clientId || clientSecret) {
    throw new Error(
      `${prefix}_CLIENT_ID and ${prefix}_CLIENT_SECRET must be set together`
    );
  }
  return null;
}

/** Returns null when no platform is configured. */
export function parsePlatformConfig(
  environment: NodeJS.ProcessEnv
): PlatformConfig | null {
  const strava = readCredentials(environment, 'STRAVA');
  const ridewithgps = readCredentials(environment, 'RIDEWITHGPS');
  if (!strava && !ridewithgps) {
    return null;
  }
  const variables = parseVariables(environmentSchema, environment);
  return {
    strava: strava && {
      ...strava,
      oauthUrl: variables.STRAVA_OAUTH_URL,
      apiUrl: variables.STRAVA_API_URL,
      webhookToken: variables.STRAVA_WEBHOOK_TOKEN ?? null,
    },
    ridewithgps: ridewithgps && {
      ...ridewithgps,
      url: variables.RIDEWITHGPS_URL,
    },
    tokenEncryptionKey: variables.TOKEN_ENCRYPTION_KEY,
  };
}
