// The ride file format: an append-only log with one JSON record per line.

import {
  countPoints,
  type HeartRateSample,
  type LiveRideState,
  type TrackPoint,
  type TrackSegment,
} from '@quadrello/shared';
import { parseJson } from '../../helpers/json';
import type { ErrorCode } from '../api/apiError';

export const RIDE_FILE_VERSION = 1;

export interface UploadStatus {
  failureCount: number;
  nextAttemptAtMs: number;
  /** Set after a refusal that no automatic retry can change. */
  rejectionCode: ErrorCode | null;
}

export const INITIAL_UPLOAD_STATUS: UploadStatus = {
  failureCount: 0,
  nextAttemptAtMs: 0,
  rejectionCode: null,
};

export type RideRecord =
  | { type: 'header'; version: number; jointId: string }
  /** Every change of state ends the current segment. */
  | { type: 'state'; state: LiveRideState; timeMs: number }
  | { type: 'point'; point: TrackPoint }
  | { type: 'heartRates'; samples: HeartRateSample[] }
  | { type: 'route'; routeId: string | null }
  | { type: 'title'; title: string }
  | { type: 'upload'; status: UploadStatus };

export interface StoredRide {
  id: string;
  jointId: string;
  state: LiveRideState;
  stateChangedAtMs: number;
  title: string;
  routeId: string | null;
  /** The number of points that were recorded before the route was chosen. */
  routeStartIndex: number;
  segments: TrackSegment[];
  heartRates: HeartRateSample[];
  uploadStatus: UploadStatus;
}

/** The leading line break separates the record from a partly written one. */
export function serializeRideRecord(record: RideRecord): string {
  return `\n${JSON.stringify(record)}`;
}

function applyRecord(ride: StoredRide, record: RideRecord): void {
  switch (record.type) {
    case 'header':
      ride.jointId = record.jointId;
      break;
    case 'state':
      ride.state = record.state;
      ride.stateChangedAtMs = record.timeMs;
      ride.segments.push([]);
      break;
    case 'point':
      ride.segments[ride.segments.length - 1].push(record.point);
      break;
    case 'heartRates':
      ride.heartRates.push(...record.samples);
      break;
    case 'route':
      ride.routeId = record.routeId;
      ride.routeStartIndex = countPoints(ride.segments);
      break;
    case 'title':
      ride.title = record.title;
      break;
    case 'upload':
      ride.uploadStatus = record.status;
      break;
  }
}

/** Skips partly written lines, and points that a retried write repeated. */
function parseRideRecords(text: string): RideRecord[] {
  const records: RideRecord[] = [];
  let lastPointTimeMs = -Infinity;
  for (const line of text.split('\n')) {
    const record = parseJson(line) as RideRecord | undefined;
    if (record && record.type !== 'point') {
      records.push(record);
    } else if (record && record.point.timeMs > lastPointTimeMs) {
      records.push(record);
      lastPointTimeMs = record.point.timeMs;
    }
  }
  return records;
}

export function parseRideFile(rideId: string, text: string): StoredRide {
  const ride: StoredRide = {
    id: rideId,
    jointId: rideId,
    state: 'recording',
    stateChangedAtMs: 0,
    title: '',
    routeId: null,
    routeStartIndex: 0,
    segments: [[]],
    heartRates: [],
    uploadStatus: INITIAL_UPLOAD_STATUS,
  };
  for (const record of parseRideRecords(text)) {
    applyRecord(ride, record);
  }
  return {
    ...ride,
    segments: ride.segments.filter(segment => segment.length > 0),
  };
}
