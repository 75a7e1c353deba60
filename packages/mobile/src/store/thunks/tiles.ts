// Loads the account's tiles, and shares them as a file.

import {
  getTileExportFileName,
  TILE_EXPORT_MEDIA_TYPES,
  type TileExportQuery,
} from '@quadrello/shared';
import { fetchScore } from '../../services/api/score';
import { fetchTileExport, fetchTiles } from '../../services/api/tiles';
import { selectTimeZone } from '../selectors/settings';
import { getTodayTileIds, tilesSlice } from '../slices/tiles';
import type { AsyncAppThunk } from '../types';
import { loadRemoteData } from './remoteData';

export function refreshTiles(): AsyncAppThunk {
  return loadRemoteData(tilesSlice.actions, async (http, state) => {
    const [{ tiles, etag }, score] = await Promise.all([
      fetchTiles(http, state.tiles.data),
      fetchScore(http, selectTimeZone(state)),
    ]);
    return {
      tiles,
      etag,
      todayTileIds: getTodayTileIds(score),
      localDate: state.device.localDate,
    };
  });
}

export function shareTileExport(query: TileExportQuery): AsyncAppThunk {
  return async (_dispatch, _getState, { http, fileSharing }) => {
    await fileSharing.shareFile({
      name: getTileExportFileName(query),
      mediaType: TILE_EXPORT_MEDIA_TYPES[query.format],
      text: await fetchTileExport(http, query),
    });
  };
}
