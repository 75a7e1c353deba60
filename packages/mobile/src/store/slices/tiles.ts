// The account's tiles as the server last reported them.

import { getTileId, type Score, type TileId } from '@quadrello/shared';
import { createSlice } from '@reduxjs/toolkit';
import type { VersionedTiles } from '../../services/api/tiles';
import {
  applyCachedData,
  applyRequestResult,
  applyRequestStart,
  createRemoteData,
} from '../remoteData';
import { rideUploaded } from './uploads';

export interface ServerTiles extends VersionedTiles {
  todayTileIds: TileId[];
  /** The local date that `todayTileIds` refers to. */
  localDate: string;
}

export function getTodayTileIds(score: Score): TileId[] {
  return score.todayTileCoordinates.map(([x, y]) => getTileId(x, y));
}

export const tilesSlice = createSlice({
  name: 'tiles',
  initialState: createRemoteData<ServerTiles>(),
  reducers: {
    cacheLoaded: applyCachedData<ServerTiles>,
    requestStarted: applyRequestStart<ServerTiles>,
    requestSettled: applyRequestResult<ServerTiles>,
  },
  extraReducers: builder =>
    // The ride leaves the queue, so its tiles must stay claimed from here.
    builder.addCase(rideUploaded, (state, { payload }) => {
      state.data &&= {
        tiles: state.data.tiles.union(payload.tileIds),
        etag: null,
        todayTileIds: getTodayTileIds(payload.score),
        localDate: payload.localDate,
      };
    }),
});
