// Formats activities and routes as the Ride with GPS API does.

import type { StoredActivity, StoredRoute } from '../account';
import { getStartTimeMs, type ActivityKind } from '../content';

const ACTIVITY_TYPES: Record<ActivityKind, string | null> = {
  ride: 'cycling:road',
  run: 'running:generic',
  virtual: 'cycling:virtual',
  trainer: 'cycling:generic',
  manual: null,
};

export function formatTripSummary(activity: StoredActivity): object {
  return {
    id: BigInt(activity.id),
    name: activity.name,
    departed_at: new Date(getStartTimeMs(activity)).toISOString(),
    activity_type: ACTIVITY_TYPES[activity.kind ?? 'ride'],
    stationary: activity.kind === 'trainer',
  };
}

export function formatTrip(activity: StoredActivity): object {
  const points = activity.kind === 'manual' ? [] : activity.points;
  return {
    ...formatTripSummary(activity),
    track_points: points.map(({ lat, lon, timeMs, hr }) => ({
      x: lon,
      y: lat,
      t: Math.round(timeMs / 1000),
      h: hr,
    })),
  };
}

export function formatRouteSummary(route: StoredRoute): object {
  return {
    id: BigInt(route.id),
    name: route.name,
    updated_at: route.updatedAt.toISOString(),
  };
}

export function formatRoute(route: StoredRoute): object {
  const trackPoints = route.positions.map(({ lat, lon }) => ({
    x: lon,
    y: lat,
  }));
  return {
    ...formatRouteSummary(route),
    track_points: trackPoints,
    course_points: (route.cues ?? []).map(({ positionIndex, type, text }) => ({
      ...trackPoints[positionIndex],
      i: positionIndex,
      t: type,
      n: text,
    })),
  };
}
