// One saved ride with its track, from the device or the server.

import { decodePolyline } from '@quadrello/shared';
import { useMemo } from 'react';
import type { MappedRide } from '../helpers/unsentRide';
import type { ErrorCode } from '../services/api/apiError';
import { selectMappedUnsentRides } from '../store/selectors/uploads';
import { getQueryErrorCode, useGetRideQuery } from '../store/serverQueries';
import { useAppSelector } from './useAppStore';

interface RideDetailResult {
  detail: MappedRide | undefined;
  errorCode: ErrorCode | null;
  reloadDetail(): void;
}

/** Until the server answers, as offline, the ride's History entry stands in. */
export function useRideDetail(rideId: string): RideDetailResult {
  const unsentDetail = useAppSelector(state =>
    selectMappedUnsentRides(state).find(({ ride }) => ride.id === rideId)
  );
  const listedRide = useAppSelector(
    ({ history, filteredHistory }) =>
      history.data?.rides.find(ride => ride.id === rideId) ??
      filteredHistory.data?.rides.find(ride => ride.id === rideId)
  );
  const listedDetail = useMemo(
    () =>
      listedRide && {
        ride: listedRide,
        lineParts: [decodePolyline(listedRide.polyline)],
        newTileIds: [],
      },
    [listedRide]
  );
  const query = useGetRideQuery(rideId, { skip: unsentDetail !== undefined });
  return {
    detail: unsentDetail ?? query.data ?? listedDetail,
    errorCode: getQueryErrorCode(query.error),
    reloadDetail: query.refetch,
  };
}
