// Handlers of /rides. Unlike the real server, they merge no recordings.

import {
  createLocalDateFormatter,
  decodeApiSegments,
  encodeThumbnailPolyline,
  filterTrack,
  rideListQuerySchema,
  rideUploadSchema,
  stripHeartRate,
  summarizeTrack,
  type MonthlyTotal,
  type Ride,
  type RideUpload,
  type User,
} from '@quadrello/shared';
import type { StoredRide } from '../account';
import { createErrorResponse } from '../responses';
import type { Handlers, SessionContext } from './context';
import { getScore } from './score';

/** Returns null when the track is too short for a ride. */
function buildStoredRide(upload: RideUpload, user: User): StoredRide | null {
  const track = filterTrack(decodeApiSegments(upload.segments));
  const summary = summarizeTrack(track);
  if (!summary) {
    return null;
  }
  return {
    segments: user.hrUploadAllowed ? track : stripHeartRate(track),
    tileVisits: summary.tileVisits,
    ride: {
      id: upload.id,
      userId: user.id,
      source: upload.source,
      platform: null,
      title: upload.title,
      startedAt: new Date(summary.startedAtMs).toISOString(),
      endedAt: new Date(summary.endedAtMs).toISOString(),
      distanceM: summary.distanceM,
      durationS: summary.durationS,
      state: 'synced',
      newTileCount: 0,
      externalId: null,
      deviceIds: [upload.deviceId],
      polyline: encodeThumbnailPolyline(track.flat(), summary.distanceM),
    },
  };
}

async function uploadRide(context: SessionContext): Promise<Response> {
  const { database, account, request } = context;
  const upload = rideUploadSchema.parse(await request.json());
  const knownRide = account.findRide(upload.id);
  if (knownRide) {
    return Response.json({ ride: knownRide.ride, score: getScore(context) });
  }
  if (account.deletedRideIds.has(upload.id)) {
    return createErrorResponse(410, 'ride_deleted');
  }
  const accounts = [...database.accountsByEmail.values()];
  if (accounts.some(other => other.findRide(upload.id))) {
    return createErrorResponse(409, 'ride_id_conflict');
  }
  const storedRide = buildStoredRide(upload, account.user);
  if (!storedRide) {
    return createErrorResponse(422, 'too_short');
  }
  account.addRide(storedRide);
  return Response.json(
    { ride: storedRide.ride, score: getScore(context) },
    { status: 201 }
  );
}

/** Sums `rides` for each month that occurs in `pageRides`. */
function getMonthlyTotals(
  rides: Ride[],
  pageRides: Ride[],
  timeZone: string
): MonthlyTotal[] {
  const formatDate = createLocalDateFormatter(timeZone);
  const getMonth = (ride: Ride): string =>
    formatDate(Date.parse(ride.startedAt)).slice(0, 'YYYY-MM'.length);
  return [...new Set(pageRides.map(getMonth))].map(month => {
    const monthRides = rides.filter(ride => getMonth(ride) === month);
    return {
      month,
      rideCount: monthRides.length,
      distanceM: monthRides.reduce((sum, ride) => sum + ride.distanceM, 0),
      newTileCount: monthRides.reduce(
        (sum, ride) => sum + ride.newTileCount,
        0
      ),
    };
  });
}

function listRides({ account, query }: SessionContext): Response {
  const { source, cursor, limit, timeZone } = rideListQuerySchema.parse(query);
  const rides = account.rides
    .map(({ ride }) => ride)
    .filter(ride => !source || ride.source === source)
    .reverse();
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + limit;
  const pageRides = rides.slice(startIndex, endIndex);
  return Response.json({
    rides: pageRides,
    monthlyTotals: getMonthlyTotals(rides, pageRides, timeZone),
    nextCursor: endIndex < rides.length ? String(endIndex) : null,
  });
}

function deleteRide(context: SessionContext): Response {
  const { account, resourceId } = context;
  if (!account.findRide(resourceId)) {
    return createErrorResponse(404, 'not_found');
  }
  account.deleteRide(resourceId);
  return Response.json({ score: getScore(context) });
}

export const RIDE_HANDLERS: Handlers<SessionContext> = {
  'POST /rides': uploadRide,
  'GET /rides': listRides,
  'DELETE /rides/:id': deleteRide,
};
