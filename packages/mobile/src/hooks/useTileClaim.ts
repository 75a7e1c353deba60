// When a tile was claimed and by which ride, from the server or an unsent ride.

import type { Ride, TileId } from '@quadrello/shared';
import type { ErrorCode } from '../services/api/apiError';
import {
  selectClaimedTiles,
  selectServerTiles,
} from '../store/selectors/tiles';
import {
  selectMappedUnsentRides,
  selectUnsentRide,
} from '../store/selectors/uploads';
import { getQueryErrorCode, useGetTileQuery } from '../store/serverQueries';
import { useAppSelector } from './useAppStore';

type TileClaim =
  | { status: 'unclaimed' | 'currentRide' }
  | { status: 'loading'; errorCode: ErrorCode | null; reloadClaim(): void }
  | { status: 'claimed'; claimedAtMs: number; ride: Ride };

export function useTileClaim(tileId: TileId): TileClaim {
  const isClaimed = useAppSelector(state =>
    selectClaimedTiles(state).has(tileId)
  );
  const isOnServer = useAppSelector(state =>
    selectServerTiles(state).has(tileId)
  );
  const unsentRide = useAppSelector(
    state =>
      selectMappedUnsentRides(state).find(({ newTileIds }) =>
        newTileIds.includes(tileId)
      )?.ride
  );
  const unsentVisit = useAppSelector(
    state =>
      unsentRide &&
      selectUnsentRide(state, unsentRide.id)?.tileVisits.find(
        visit => visit.tileId === tileId
      )
  );
  const { currentData, error, refetch } = useGetTileQuery(tileId, {
    skip: !isOnServer,
  });

  if (unsentRide && unsentVisit) {
    return {
      status: 'claimed',
      claimedAtMs: unsentVisit.timeMs,
      ride: unsentRide,
    };
  }
  if (!isOnServer) {
    return { status: isClaimed ? 'currentRide' : 'unclaimed' };
  }
  return currentData
    ? {
        status: 'claimed',
        claimedAtMs: Date.parse(currentData.tile.claimedAt),
        ride: currentData.ride,
      }
    : {
        status: 'loading',
        errorCode: getQueryErrorCode(error),
        reloadClaim: refetch,
      };
}
