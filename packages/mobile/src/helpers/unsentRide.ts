// A saved ride that the server has not yet confirmed.

import {
  encodeThumbnailPolyline,
  type Position,
  type Ride,
  type TileId,
  type TileVisit,
} from '@quadrello/shared';
import type { UploadStatus } from '../services/storage/rideRecords';
import { getRideFields, type ActiveRide, type RideFields } from './activeRide';

export interface UnsentRide extends RideFields {
  polyline: string;
  tileVisits: TileVisit[];
  lineParts: Position[][];
  uploadStatus: UploadStatus;
}

/** A sent or unsent ride with what its map shows. */
export interface MappedRide {
  ride: Ride;
  lineParts: Position[][];
  newTileIds: TileId[];
}

export function createUnsentRide(
  ride: ActiveRide,
  uploadStatus: UploadStatus
): UnsentRide {
  return {
    ...getRideFields(ride),
    polyline: encodeThumbnailPolyline(
      ride.line.parts.flat(),
      ride.totals.distanceM
    ),
    tileVisits: ride.tileVisits,
    lineParts: ride.line.parts,
    uploadStatus,
  };
}

export function mapUnsentRide(
  { tileVisits, lineParts, uploadStatus, ...fields }: UnsentRide,
  newTileIds: TileId[]
): MappedRide {
  const ride: Ride = {
    ...fields,
    source: 'phone',
    platform: null,
    state: uploadStatus.rejectionCode ? 'failed' : 'uploading',
    newTileCount: newTileIds.length,
    externalId: null,
    deviceIds: [],
  };
  return { ride, lineParts, newTileIds };
}
