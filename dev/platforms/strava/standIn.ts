// Starts the Strava stand-in.

import { Router } from 'express';
import { AccountRegistry } from '../accountRegistry';
import { createConsentRouter } from '../consentRouter';
import type { StandInOptions } from '../content';
import { createControlRouter } from '../controlRouter';
import { startStandIn, type PlatformStandIn } from '../http';
import { createApiRouter } from './apiRouter';
import { createTokenRouter } from './tokenRouter';
import { Webhook } from './webhook';

export interface StravaStandIn extends PlatformStandIn {
  webhook: Webhook;
}

export async function startStravaStandIn(
  options: StandInOptions
): Promise<StravaStandIn> {
  const registry = new AccountRegistry(options);
  const webhook = new Webhook();
  const router = Router()
    .use('/oauth/authorize', createConsentRouter('strava', registry))
    .use('/oauth', createTokenRouter(registry))
    .use('/api/v3', createApiRouter(registry))
    .use(
      createControlRouter('strava', registry, account =>
        webhook.sendDeauthorizationEvent(account)
      )
    );
  return { ...(await startStandIn(registry, router, options.port)), webhook };
}
