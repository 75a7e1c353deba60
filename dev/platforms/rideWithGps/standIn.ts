// Starts the Ride with GPS stand-in.

import { Router } from 'express';
import { AccountRegistry } from '../accountRegistry';
import { createConsentRouter } from '../consentRouter';
import type { StandInOptions } from '../content';
import { createControlRouter } from '../controlRouter';
import { startStandIn, type PlatformStandIn } from '../http';
import { createApiRouter } from './apiRouter';
import { createTokenRouter } from './tokenRouter';

export function startRideWithGpsStandIn(
  options: StandInOptions
): Promise<PlatformStandIn> {
  const registry = new AccountRegistry(options);
  const router = Router()
    .use('/oauth/authorize', createConsentRouter('ridewithgps', registry))
    .use('/oauth', createTokenRouter(registry))
    .use('/api/v1', createApiRouter(registry))
    .use(createControlRouter('ridewithgps', registry));
  return startStandIn(registry, router, options.port);
}
