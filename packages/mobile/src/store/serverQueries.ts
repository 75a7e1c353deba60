// Server data that screens load on demand and that is not needed offline.

import {
  getTileId,
  type ConnectionList,
  type ImportJob,
  type ImportJobDetail,
  type Progress,
  type RideDetail,
  type TileDetail,
  type TileId,
} from '@quadrello/shared';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { buildTrackLine } from '../helpers/trackLine';
import type { MappedRide } from '../helpers/unsentRide';
import { getErrorCode, type ErrorCode } from '../services/api/apiError';
import { fetchConnections } from '../services/api/connections';
import type { HttpClient } from '../services/api/httpClient';
import { fetchImportJob, fetchImportJobs } from '../services/api/imports';
import { fetchRide } from '../services/api/rides';
import { fetchProgress } from '../services/api/score';
import { fetchTileDetail } from '../services/api/tiles';
import type { AppServices } from '../services/appServices';

type ApiCall = (http: HttpClient) => Promise<unknown>;

const runApiCall: BaseQueryFn<ApiCall, unknown, ErrorCode> = async (
  apiCall,
  { extra }
) => {
  try {
    return { data: await apiCall((extra as AppServices).http) };
  } catch (error) {
    return { error: getErrorCode(error) };
  }
};

/** Narrows the `error` of a query result, which can also be an exception. */
export function getQueryErrorCode(
  error: ErrorCode | object | undefined
): ErrorCode | null {
  return typeof error === 'object' ? 'internal' : (error ?? null);
}

export const serverQueries = createApi({
  reducerPath: 'serverQueries',
  baseQuery: runApiCall,
  refetchOnMountOrArgChange: true,
  tagTypes: ['rides', 'imports', 'connections'],
  endpoints: builder => ({
    getRide: builder.query<MappedRide, string>({
      query: rideId => http => fetchRide(http, rideId),
      transformResponse: ({ ride, segments, newTiles }: RideDetail) => ({
        ride,
        lineParts: buildTrackLine(segments).parts,
        newTileIds: newTiles.map(([x, y]) => getTileId(x, y)),
      }),
      providesTags: ['rides'],
    }),
    getTile: builder.query<TileDetail, TileId>({
      query: tileId => http => fetchTileDetail(http, tileId),
      providesTags: ['rides'],
    }),
    getProgress: builder.query<Progress, string>({
      query: timeZone => http => fetchProgress(http, timeZone),
      providesTags: ['rides'],
    }),
    getImportJobs: builder.query<ImportJob[], undefined>({
      query: () => fetchImportJobs,
      providesTags: ['imports'],
    }),
    getImportJob: builder.query<ImportJobDetail, string>({
      query: jobId => http => fetchImportJob(http, jobId),
      providesTags: ['imports'],
    }),
    getConnections: builder.query<ConnectionList, undefined>({
      query: () => fetchConnections,
      providesTags: ['connections'],
    }),
  }),
});

export const {
  useGetRideQuery,
  useGetTileQuery,
  useGetProgressQuery,
  useGetImportJobsQuery,
  useGetImportJobQuery,
  useGetConnectionsQuery,
} = serverQueries;

export const { invalidateTags } = serverQueries.util;
