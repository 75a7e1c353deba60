// Calls of /rides.

import {
  rideUploadResultSchema,
  type Ride,
  type RideDetail,
  type RideListQuery,
  type RidePage,
  type RideUpload,
  type RideUploadResult,
} from '@quadrello/shared';
import type { HttpClient } from './httpClient';

/** Validates the response, because the device deletes its copy afterward. */
export async function createRide(
  http: HttpClient,
  body: RideUpload,
  timeZone: string
): Promise<RideUploadResult> {
  return rideUploadResultSchema.parse(
    await http.requestJson('POST', '/rides', { body, query: { timeZone } })
  );
}

export function fetchRidePage(
  http: HttpClient,
  query: RideListQuery
): Promise<RidePage> {
  return http.requestJson('GET', '/rides', { query });
}

export function fetchRide(
  http: HttpClient,
  rideId: string
): Promise<RideDetail> {
  return http.requestJson('GET', `/rides/${rideId}`, {
    hasLargeResponse: true,
  });
}

export function updateRideTitle(
  http: HttpClient,
  rideId: string,
  title: string
): Promise<Ride> {
  return http.requestJson('PATCH', `/rides/${rideId}`, { body: { title } });
}

export async function deleteRide(
  http: HttpClient,
  rideId: string
): Promise<void> {
  await http.sendRequest('DELETE', `/rides/${rideId}`);
}
