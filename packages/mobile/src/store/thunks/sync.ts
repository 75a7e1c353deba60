// Brings device and server up to date at start, on foreground and when online.

import { selectIsSessionOpen } from '../selectors/settings';
import { retryDelaysCleared } from '../slices/uploads';
import type { AsyncAppThunk } from '../types';
import { syncAccount } from './account';
import { refreshImportedData } from './refresh';
import { confirmDeletions } from './rideDeletions';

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
