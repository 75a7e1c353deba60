// Mirrors tiles, History and the route list to files, and loads them at start.

import {
  TileSet,
  type RidePage,
  type RouteSummary,
  type TileId,
} from '@quadrello/shared';
import { observeState } from './effects/observeState';
import { selectIsSessionOpen, selectUserId } from './selectors/settings';
import { historySlice } from './slices/history';
import { routesSlice } from './slices/routes';
import { tilesSlice, type ServerTiles } from './slices/tiles';
import { reportStorageFailure } from './thunks/failures';
import type { AsyncAppThunk, EffectContext } from './types';

const TILES_FILE = 'tiles.json';
const HISTORY_FILE = 'history.json';
const ROUTES_FILE = 'routes.json';

interface CachedTiles extends Omit<ServerTiles, 'tiles'> {
  tiles: TileId[];
}

function encodeTiles(data: ServerTiles): CachedTiles {
  return { ...data, tiles: Array.from(data.tiles.sortedIds) };
}

function decodeTiles(cached: CachedTiles): ServerTiles {
  return { ...cached, tiles: new TileSet(new Int32Array(cached.tiles)) };
}

export function loadOfflineCache(userId: string): AsyncAppThunk {
  return async (dispatch, _getState, { cacheFiles }) => {
    const [tiles, history, routes] = await Promise.all([
      cacheFiles.readValue<CachedTiles>(userId, TILES_FILE),
      cacheFiles.readValue<RidePage>(userId, HISTORY_FILE),
      cacheFiles.readValue<RouteSummary[]>(userId, ROUTES_FILE),
    ]);
    dispatch(tilesSlice.actions.cacheLoaded(tiles && decodeTiles(tiles)));
    dispatch(historySlice.actions.cacheLoaded(history));
    dispatch(routesSlice.actions.cacheLoaded(routes));
  };
}

export function startOfflineCacheWrites(context: EffectContext): void {
  const { dispatch, getState, services } = context;
  const writeCache = (name: string, value: object | null): void => {
    const userId = selectUserId(getState());
    // Before the session is open, the value has just been read from the cache.
    if (value && userId && selectIsSessionOpen(getState())) {
      services.cacheFiles
        .writeValue(userId, name, value)
        .catch(() => dispatch(reportStorageFailure()));
    }
  };
  observeState(
    context,
    state => state.tiles.data,
    data => writeCache(TILES_FILE, data && encodeTiles(data))
  );
  observeState(
    context,
    state => state.history.data,
    data => writeCache(HISTORY_FILE, data)
  );
  observeState(
    context,
    state => state.routes.data,
    data => writeCache(ROUTES_FILE, data)
  );
}
