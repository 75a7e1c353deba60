// Computes the demo rides and routes from their plans. The lines follow streets
// that are © OpenStreetMap contributors, under the ODbL.

import type { Platform, Position, TrackPoint } from '@quadrello/shared';
import { StreetRouter } from '../chicago/streetRouter';
import type { StandInOptions } from '../platforms/content';
import { buildTrackPoints } from '../tracks/sampleLine';
import {
  PLATFORM_PLANS,
  PLAYBACK_PLAN,
  RIDE_PLANS,
  ROUTE_PLANS,
  type DemoRideSource,
  type LinePlan,
  type RidePlan,
} from './plans';

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;
// Cycled through, so that the rides differ in pace and in time of day.
const SPEEDS_MPS = [6.3, 5.4, 5.9, 6.8, 5.6, 7.1, 6.1];
const END_OFFSETS_MINUTES = [5, 70, 25, 110, 45];

export interface DemoRoute {
  name: string;
  positions: Position[];
}

export interface NamedTrack {
  name: string;
  points: TrackPoint[];
}

export interface DemoContent {
  rides: (NamedTrack & { source: DemoRideSource })[];
  routes: DemoRoute[];
  playbackRoute: DemoRoute;
  platforms: Record<Platform, StandInOptions>;
}

/** The newest ride ends a few minutes before `nowMs`. */
export function buildDemoContent(nowMs: number): DemoContent {
  const router = new StreetRouter();

  function buildRoute({ name, waypoints }: LinePlan): DemoRoute {
    return { name, positions: router.findLine(waypoints) };
  }

  function buildRide({ name, waypoints, daysAgo }: RidePlan): NamedTrack {
    const points = buildTrackPoints(router.findLine(waypoints), {
      speedMps: SPEEDS_MPS[daysAgo % SPEEDS_MPS.length],
      intervalS: 5,
    });
    const endOffsetMinutes =
      END_OFFSETS_MINUTES[daysAgo % END_OFFSETS_MINUTES.length];
    const endTimeMs =
      nowMs - daysAgo * MS_PER_DAY - endOffsetMinutes * MS_PER_MINUTE;
    const startTimeMs = endTimeMs - points[points.length - 1].timeMs;
    return {
      name,
      points: points.map(point => ({
        ...point,
        timeMs: startTimeMs + point.timeMs,
      })),
    };
  }

  function buildPlatformAccount(platform: Platform): StandInOptions {
    const { rides, routes } = PLATFORM_PLANS[platform];
    return {
      activities: rides.map(plan => ({ ...buildRide(plan), kind: plan.kind })),
      routes: routes.map(buildRoute),
    };
  }

  return {
    rides: RIDE_PLANS.map(plan => ({
      ...buildRide(plan),
      source: plan.source,
    })),
    routes: ROUTE_PLANS.map(buildRoute),
    playbackRoute: buildRoute(PLAYBACK_PLAN),
    platforms: {
      strava: buildPlatformAccount('strava'),
      ridewithgps: buildPlatformAccount('ridewithgps'),
    },
  };
}
