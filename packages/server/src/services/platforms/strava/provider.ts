// Reads activities and routes from Strava's API.

import type { SkipReason } from '@quadrello/shared';
import type { z } from 'zod';
import type { StravaConfig } from '../../../config/platformConfig';
import type { AppContext } from '../../../context';
import {
  normalizeHeartRate,
  normalizeTimeMs,
} from '../../activityFiles/pointFields';
import { classifyActivityType } from '../../activityFiles/activityTypes';
import { fetchResource } from '../http';
import { parseJson } from '../json';
import { listedRouteSchema, convertRoute } from '../listedRoute';
import { isPlatformError } from '../platformError';
import type { ListedItem, PlatformAccess, PlatformProvider } from '../provider';
import { createStravaOAuth } from './oauth';
import { getResetTime } from './rateLimit';
import { activitySchema, ownedActivitySchema, streamsSchema } from './schemas';

const PAGE_SIZE = 200;

/** Adds the requests that confirm webhook events. */
export interface StravaProvider extends PlatformProvider {
  checkAccess(access: PlatformAccess): Promise<void>;
  /** Returns null when the athlete owns no activity with that id. */
  findActivity(
    access: PlatformAccess,
    externalId: string
  ): Promise<ListedItem | null>;
}

type StravaActivity = z.infer<typeof activitySchema>;

function getSkipReason(activity: StravaActivity): SkipReason | null {
  if (activity.start_date === null) {
    return 'corrupt';
  }
  if (activity.manual) {
    return 'no_position';
  }
  return activity.trainer
    ? 'virtual'
    : classifyActivityType(activity.sport_type);
}

function convertActivity(activity: StravaActivity): ListedItem {
  return {
    externalId: activity.id,
    name: activity.name,
    startedAt: activity.start_date,
    version: null,
    skipReason: getSkipReason(activity),
  };
}

export function createStravaProvider(
  config: StravaConfig,
  { clock, parserPool }: Pick<AppContext, 'clock' | 'parserPool'>
): StravaProvider {
  function getResource(access: PlatformAccess, path: string): Promise<Buffer> {
    const url = `${config.apiUrl}${path}`;
    return fetchResource(url, access.accessToken, headers =>
      getResetTime(headers, clock.now())
    );
  }

  return {
    oauth: createStravaOAuth(config),

    // Strava may return a short page before the end; only an empty one is last.
    async listActivities(access, pageNumber) {
      const body = await getResource(
        access,
        `/athlete/activities?page=${pageNumber}&per_page=${PAGE_SIZE}`
      );
      const items = parseJson(body, activitySchema.array()).map(
        convertActivity
      );
      return { items, isLastPage: items.length === 0 };
    },

    async listRoutes(access, pageNumber) {
      const body = await getResource(
        access,
        `/athletes/${access.accountId}/routes?page=${pageNumber}&per_page=${PAGE_SIZE}`
      );
      const items = parseJson(body, listedRouteSchema.array()).map(
        convertRoute
      );
      return { items, isLastPage: items.length === 0 };
    },

    async fetchTrack(access, { externalId, startedAt }) {
      const body = await getResource(
        access,
        `/activities/${externalId}/streams?keys=latlng,time,heartrate&key_by_type=true`
      );
      const { latlng, time, heartrate } = parseJson(body, streamsSchema);
      const startedAtMs = startedAt?.getTime() ?? NaN;
      return latlng.data.map(([lat, lon], index) => ({
        lat,
        lon,
        timeMs: normalizeTimeMs(startedAtMs + time.data[index] * 1000),
        hr: normalizeHeartRate(heartrate.data[index]),
      }));
    },

    async fetchRoute(access, { externalId }) {
      const gpx = await getResource(access, `/routes/${externalId}/export_gpx`);
      return parserPool.parseRoute(gpx);
    },

    async checkAccess(access) {
      await getResource(access, '/athlete');
    },

    async findActivity(access, externalId) {
      try {
        const body = await getResource(access, `/activities/${externalId}`);
        const activity = parseJson(body, ownedActivitySchema);
        const isOwner = activity.athlete.id === access.accountId;
        return isOwner ? convertActivity(activity) : null;
      } catch (error) {
        if (isPlatformError(error, 'not_found')) {
          return null;
        }
        throw error;
      }
    },
  };
}
