// Creates the provider of each platform that the operator has configured.

import { PLATFORMS, type Platform } from '@quadrello/shared';
import type { Config } from '../../config/config';
import type { AppContext } from '../../context';
import { ApiError } from '../../errors';
import type { PlatformProvider } from './provider';
import { createRideWithGpsProvider } from './rideWithGps/provider';
import { createStravaProvider, type StravaProvider } from './strava/provider';

export function listAvailablePlatforms({ platforms }: Config): Platform[] {
  return PLATFORMS.filter(platform => platforms?.[platform]);
}

function requireConfigured<Value>(value: Value | null | undefined): Value {
  if (!value) {
    throw new ApiError(404, 'not_found', 'the platform is not configured');
  }
  return value;
}

export function getTokenEncryptionKey({ platforms }: Config): Buffer {
  return requireConfigured(platforms).tokenEncryptionKey;
}

export function getStravaProvider(context: AppContext): StravaProvider {
  const config = requireConfigured(context.config.platforms?.strava);
  return createStravaProvider(config, context);
}

function getRideWithGpsProvider(context: AppContext): PlatformProvider {
  const config = requireConfigured(context.config.platforms?.ridewithgps);
  return createRideWithGpsProvider(config, context);
}

/** Throws a 404 ApiError when `platform` is not configured. */
export function getProvider(
  context: AppContext,
  platform: Platform
): PlatformProvider {
  switch (platform) {
    case 'strava':
      return getStravaProvider(context);
    case 'ridewithgps':
      return getRideWithGpsProvider(context);
  }
}
