// Reloads server data after it may have changed.

import { selectIsSessionOpen } from '../selectors/settings';
import { invalidateTags } from '../serverQueries';
import { retryDelaysCleared } from '../slices/uploads';
import type { AsyncAppThunk } from '../types';
import { syncAccount } from './account';
import { refreshHistory } from './history';
import { confirmDeletions } from './rideDeletions';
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

/** Sends unsent settings and deletions, then reloads all server data. */
export function syncWithServer(): AsyncAppThunk {
  return async (dispatch, getState) => {
    if (selectIsSessionOpen(getState())) {
      void dispatch(syncAccount());
      await dispatch(confirmDeletions());
      await dispatch(refreshImportedData());
    }
  };
}

/** Also retries unsent rides without waiting for their backoff. */
export function retryAndSync(): AsyncAppThunk {
  return dispatch => {
    dispatch(retryDelaysCleared());
    return dispatch(syncWithServer());
  };
}
