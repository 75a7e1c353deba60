// Reads trips and routes from the Ride with GPS API.

import type { SkipReason } from '@quadrello/shared';
import type { z } from 'zod';
import type { RideWithGpsConfig } from '../../../config/platformConfig';
import type { AppContext } from '../../../context';
import { classifyActivityType } from '../../activityFiles/activityTypes';
import {
  normalizeHeartRate,
  normalizeTimeMs,
} from '../../activityFiles/pointFields';
import { prepareRoute } from '../../plannedRoutes/prepareRoute';
import { fetchResource } from '../http';
import { parseJson } from '../json';
import { convertRoute } from '../listedRoute';
import type { ListedItem, PlatformAccess, PlatformProvider } from '../provider';
import { convertCoursePoints } from './cues';
import { createRideWithGpsOAuth } from './oauth';
import {
  routePageSchema,
  routeSchema,
  tripPageSchema,
  tripSchema,
  type tripSummarySchema,
} from './schemas';

const PAGE_SIZE = 200;
// Ride with GPS documents no rate limit, and so no reset time.
const DEFAULT_RETRY_AFTER_S = 300;

type TripSummary = z.infer<typeof tripSummarySchema>;

function getResetTime(headers: Headers, now: Date): Date {
  const retryAfterS = Number(headers.get('Retry-After'));
  const delayS = retryAfterS > 0 ? retryAfterS : DEFAULT_RETRY_AFTER_S;
  return new Date(now.getTime() + delayS * 1000);
}

function getSkipReason(trip: TripSummary): SkipReason | null {
  if (trip.stationary || trip.is_stationary) {
    return 'virtual';
  }
  const [family, variant = ''] = trip.activity_type.split(':');
  return classifyActivityType(variant) ?? classifyActivityType(family);
}

function convertActivity(trip: TripSummary): ListedItem {
  return {
    externalId: trip.id,
    name: trip.name,
    startedAt: trip.departed_at,
    version: null,
    skipReason: getSkipReason(trip),
  };
}

export function createRideWithGpsProvider(
  config: RideWithGpsConfig,
  { clock }: Pick<AppContext, 'clock'>
): PlatformProvider {
  function getResource(access: PlatformAccess, path: string): Promise<Buffer> {
    const url = `${config.url}/api/v1${path}`;
    return fetchResource(url, access.accessToken, headers =>
      getResetTime(headers, clock.now())
    );
  }

  return {
    oauth: createRideWithGpsOAuth(config),

    async listActivities(access, pageNumber) {
      const body = await getResource(
        access,
        `/trips.json?page=${pageNumber}&page_size=${PAGE_SIZE}`
      );
      const { trips, meta } = parseJson(body, tripPageSchema);
      return {
        items: trips.map(convertActivity),
        isLastPage: !meta.pagination.next_page_url,
      };
    },

    async listRoutes(access, pageNumber) {
      const body = await getResource(
        access,
        `/routes.json?page=${pageNumber}&page_size=${PAGE_SIZE}`
      );
      const { routes, meta } = parseJson(body, routePageSchema);
      return {
        items: routes.filter(route => !route.archived).map(convertRoute),
        isLastPage: !meta.pagination.next_page_url,
      };
    },

    async fetchTrack(access, { externalId }) {
      const body = await getResource(access, `/trips/${externalId}.json`);
      const { trip } = parseJson(body, tripSchema);
      return (trip.track_points ?? []).map(point => ({
        lat: point.y,
        lon: point.x,
        timeMs: normalizeTimeMs(point.t * 1000),
        hr: normalizeHeartRate(point.h),
      }));
    },

    async fetchRoute(access, { externalId, name }) {
      const body = await getResource(access, `/routes/${externalId}.json`);
      const { route } = parseJson(body, routeSchema);
      const trackPoints = route.track_points ?? [];
      return prepareRoute({
        name,
        positions: trackPoints.map(point => ({ lat: point.y, lon: point.x })),
        cues: convertCoursePoints(route.course_points ?? []),
      });
    },
  };
}
