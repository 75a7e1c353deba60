// Reloads server data after it may have changed.

import { invalidateTags } from '../serverQueries';
import type { AsyncAppThunk } from '../types';
import { refreshHistory } from './history';
import { refreshRoutes } from './routes';
import { refreshTiles } from './tiles';

/** Reloads everything that follows from the set of rides. */
export function refreshRideData(): AsyncAppThunk {
  return async dispatch => {
    dispatch(invalidateTags(['rides']));
    await Promise.all([dispatch(refreshTiles()), dispatch(refreshHistory())]);
  };
}

/** Reloads everything that an import or a disconnection changes. */
export function refreshImportedData(): AsyncAppThunk {
  return async dispatch => {
    dispatch(invalidateTags(['imports', 'connections']));
    await Promise.all([dispatch(refreshRideData()), dispatch(refreshRoutes())]);
  };
}
