// Formats activities and routes as Strava's API does.

import escapeHtml from 'escape-html';
import type { Account, StoredActivity, StoredRoute } from '../account';
import { getStartTimeMs, type ActivityKind } from '../content';

const SPORT_TYPES: Record<ActivityKind, string> = {
  ride: 'Ride',
  run: 'Run',
  virtual: 'VirtualRide',
  trainer: 'Ride',
  manual: 'Ride',
};

export function formatActivity(
  account: Account,
  activity: StoredActivity
): object {
  return {
    id: BigInt(activity.id),
    athlete: { id: BigInt(account.id) },
    name: activity.name,
    sport_type: SPORT_TYPES[activity.kind ?? 'ride'],
    start_date: new Date(getStartTimeMs(activity)).toISOString(),
    trainer: activity.kind === 'trainer',
    manual: activity.kind === 'manual',
  };
}

/** Omits each stream that is not requested or has no values. */
export function formatStreams(
  activity: StoredActivity,
  requestedKeys: string[]
): object {
  const { points } = activity;
  const startTimeMs = getStartTimeMs(activity);
  const streams = {
    latlng: points.map(({ lat, lon }) => [lat, lon]),
    time: points.map(({ timeMs }) => Math.round((timeMs - startTimeMs) / 1000)),
    heartrate: points.some(({ hr }) => hr)
      ? points.map(({ hr }) => hr ?? 0)
      : [],
  };
  return Object.fromEntries(
    Object.entries(streams)
      .filter(([key, data]) => requestedKeys.includes(key) && data.length > 0)
      .map(([key, data]) => [
        key,
        {
          data,
          series_type: 'distance',
          original_size: data.length,
          resolution: 'high',
        },
      ])
  );
}

export function formatRoute(route: StoredRoute): object {
  return {
    id: BigInt(route.id),
    id_str: route.id,
    name: route.name,
    type: 1,
    updated_at: route.updatedAt.toISOString(),
  };
}

export function formatRouteGpx({ name, positions }: StoredRoute): string {
  const trackPoints = positions.map(
    ({ lat, lon }) => `<trkpt lat="${lat}" lon="${lon}"><ele>180</ele></trkpt>`
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
    <gpx creator="StravaGPX" version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
      <trk><name>${escapeHtml(name)}</name><trkseg>${trackPoints.join('')}</trkseg></trk>
    </gpx>`;
}
