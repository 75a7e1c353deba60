// Builds tracks and ride uploads that cross chosen tiles.

import { randomUUID } from 'node:crypto';
import {
  encodeApiSegments,
  getDistanceM,
  interpolatePosition,
  rideUploadResultSchema,
  unprojectX,
  unprojectY,
  type Ride,
  type RideUpload,
  type TileCoordinates,
  type TrackSegment,
} from '@quadrello/shared';
import { MS_PER_DAY } from '../../services/durations';
import type { TestUser } from './testUser';

export interface TrackOptions {
  /** At least two tiles. The track joins their centres with straight lines. */
  tiles?: TileCoordinates[];
  startedAt?: Date | string | number;
  hr?: number;
}

export type RideOptions = TrackOptions &
  Partial<Omit<RideUpload, 'segments'>> & { segments?: TrackSegment[] };

/** Near Munich, where a tile is about 1,630 m wide. */
export const HOME_X = 8718;
export const HOME_Y = 5685;
export const DEFAULT_STARTED_AT = '2026-05-01T08:00:00.000Z';
export const POINT_INTERVAL_MS = 20_000;
const MAX_POINT_SPACING_M = 170;

/** Returns `length` tiles from (x, y) eastward. */
export function buildTileRow(x: number, y: number, length: number) {
  return Array.from({ length }, (_, index): TileCoordinates => [x + index, y]);
}

/** Returns the tiles of a rectangle, ordered so that each adjoins the next. */
export function buildTileBlock(
  x: number,
  y: number,
  width: number,
  height = width
) {
  return Array.from({ length: height }, (_, rowIndex) => {
    const row = buildTileRow(x, y + rowIndex, width);
    return rowIndex % 2 === 0 ? row : row.toReversed();
  }).flat();
}

/** Near the home tile, each step to an adjoining tile takes 10 points, 200 s. */
export function buildTrack({
  tiles = buildTileRow(HOME_X, HOME_Y, 3),
  startedAt = DEFAULT_STARTED_AT,
  hr,
}: TrackOptions = {}): TrackSegment[] {
  const centers = tiles.map(([x, y]) => ({
    lat: unprojectY(y + 0.5),
    lon: unprojectX(x + 0.5),
  }));
  const positions = [centers[0]];
  centers.slice(1).forEach((to, index) => {
    const from = centers[index];
    const stepCount = Math.ceil(getDistanceM(from, to) / MAX_POINT_SPACING_M);
    for (let step = 1; step <= stepCount; step++) {
      positions.push(interpolatePosition(from, to, step / stepCount));
    }
  });
  return [
    positions.map((position, index) => ({
      ...position,
      timeMs: new Date(startedAt).getTime() + index * POINT_INTERVAL_MS,
      accuracyM: 5,
      hr,
    })),
  ];
}

/** Returns a track with one point in each of `tileCount` tiles. */
export function buildTrackWithTileCount(tileCount: number): TrackSegment[] {
  const blockSize = Math.ceil(Math.sqrt(tileCount));
  const tiles = buildTileBlock(HOME_X, HOME_Y, blockSize).slice(0, tileCount);
  return [
    tiles.map(([x, y], index) => ({
      lat: unprojectY(y + 0.5),
      lon: unprojectX(x + 0.5),
      timeMs: Date.parse(DEFAULT_STARTED_AT) + index * POINT_INTERVAL_MS,
    })),
  ];
}

export function buildRideUpload({
  id = randomUUID(),
  source = 'phone',
  title = 'Test ride',
  deviceId = `test-${source}`,
  segments,
  ...trackOptions
}: RideOptions = {}): RideUpload {
  return {
    id,
    source,
    title,
    deviceId,
    segments: encodeApiSegments(segments ?? buildTrack(trackOptions)),
  };
}

/** Uploads a new recording and returns `{ ride, score }`. */
export async function uploadRide(user: TestUser, options: RideOptions = {}) {
  const response = await user.api
    .post('/rides')
    .send(buildRideUpload(options))
    .expect(201);
  return rideUploadResultSchema.parse(response.body);
}

/** Returns the time `dayCount` days after DEFAULT_STARTED_AT. */
export function getStartOnDay(dayCount: number) {
  return new Date(Date.parse(DEFAULT_STARTED_AT) + dayCount * MS_PER_DAY);
}

export async function listUserRides(user: TestUser): Promise<Ride[]> {
  const response = await user.api.get('/rides?limit=200').expect(200);
  return response.body.rides;
}

export async function listUserTiles(
  user: TestUser
): Promise<TileCoordinates[]> {
  const response = await user.api.get('/tiles').expect(200);
  return response.body.tiles;
}
