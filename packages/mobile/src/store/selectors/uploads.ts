// The unsent rides: which one uploads next, and which tiles each one brought.

import {
  mapUnsentRide,
  type MappedRide,
  type UnsentRide,
} from '../../helpers/unsentRide';
import type { RootState } from '../types';
import { createAppSelector } from './createAppSelector';
import { selectIsSessionOpen } from './settings';
import { selectServerTiles } from './tiles';

export function selectUnsentRide(
  state: RootState,
  rideId: string
): UnsentRide | undefined {
  return state.uploads.rides.find(ride => ride.id === rideId);
}

/** Returns undefined while another upload is in flight. */
export const selectNextUpload = createAppSelector(
  [selectIsSessionOpen, state => state.uploads],
  (isSessionOpen, { rides, uploadingRideId }): UnsentRide | undefined => {
    if (!isSessionOpen || uploadingRideId) {
      return undefined;
    }
    return rides
      .filter(ride => !ride.uploadStatus.rejectionCode)
      .sort(
        (a, b) =>
          a.uploadStatus.nextAttemptAtMs - b.uploadStatus.nextAttemptAtMs
      )[0];
  }
);

/** Oldest first. A tile is new for the first ride that crosses it. */
export const selectMappedUnsentRides = createAppSelector(
  [state => state.uploads.rides, selectServerTiles],
  (rides, serverTiles): MappedRide[] => {
    const attributedIds = new Set<number>();
    return rides.map(ride => {
      const newTileIds = ride.tileVisits
        .map(visit => visit.tileId)
        .filter(
          tileId => !serverTiles.has(tileId) && !attributedIds.has(tileId)
        );
      newTileIds.forEach(tileId => attributedIds.add(tileId));
      return mapUnsentRide(ride, newTileIds);
    });
  }
);

type UploadPhase = 'sending' | 'offline' | 'waiting' | 'failed';

/** Returns null for a ride that the server has. */
export function selectUploadPhase(
  state: RootState,
  rideId: string
): UploadPhase | null {
  const ride = selectUnsentRide(state, rideId);
  if (!ride) {
    return null;
  }
  if (ride.uploadStatus.rejectionCode) {
    return 'failed';
  }
  if (!state.device.isOnline) {
    return 'offline';
  }
  return state.uploads.uploadingRideId === rideId ? 'sending' : 'waiting';
}
