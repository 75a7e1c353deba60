// Starts both platform stand-ins and returns the server environment for them.

import { CLIENT_ID, CLIENT_SECRET } from './accountRegistry';
import type { StandInOptions } from './content';
import type { PlatformStandIn } from './http';
import { startRideWithGpsStandIn } from './rideWithGps/standIn';
import { startStravaStandIn, type StravaStandIn } from './strava/standIn';

const WEBHOOK_TOKEN = 'stand-in-webhook-token-0123456789';
const TOKEN_ENCRYPTION_KEY = Buffer.alloc(32, 'stand-in').toString('base64');

export interface PlatformStandIns {
  strava: StravaStandIn;
  ridewithgps: PlatformStandIn;
  environment: Record<string, string>;
  /** Requires that the server is listening at `serverOrigin`. */
  subscribeWebhook(serverOrigin: string): Promise<void>;
  close(): Promise<void>;
}

export async function startPlatformStandIns(options: {
  strava: StandInOptions;
  ridewithgps: StandInOptions;
}): Promise<PlatformStandIns> {
  const strava = await startStravaStandIn(options.strava);
  const ridewithgps = await startRideWithGpsStandIn(options.ridewithgps);
  return {
    strava,
    ridewithgps,
    environment: {
      STRAVA_CLIENT_ID: CLIENT_ID,
      STRAVA_CLIENT_SECRET: CLIENT_SECRET,
      STRAVA_OAUTH_URL: strava.url,
      STRAVA_API_URL: `${strava.url}/api/v3`,
      STRAVA_WEBHOOK_TOKEN: WEBHOOK_TOKEN,
      RIDEWITHGPS_CLIENT_ID: CLIENT_ID,
      RIDEWITHGPS_CLIENT_SECRET: CLIENT_SECRET,
      RIDEWITHGPS_URL: ridewithgps.url,
      TOKEN_ENCRYPTION_KEY,
    },
    subscribeWebhook: serverOrigin =>
      strava.webhook.subscribe(
        `${serverOrigin}/api/webhooks/strava/${WEBHOOK_TOKEN}`,
        WEBHOOK_TOKEN
      ),
    async close() {
      await Promise.all([strava.close(), ridewithgps.close()]);
    },
  };
}
