// Configures redux-persist for the small slices. Tracks, tiles and routes are
// files, because all persisted slices share one size-limited row.

import type { PersistConfig } from 'redux-persist';
import type { KeyValueStorage } from '../services/device';
import type { RootState } from './types';

const PERSISTED_STATE_VERSION = 1;

const PERSISTED_SLICES: (keyof RootState)[] = [
  'account',
  'feedback',
  'preferences',
  'writtenWorkoutIds',
];

/** After a read error, redux-persist would overwrite the row with defaults. */
function blockWritesUntilRead(storage: KeyValueStorage): KeyValueStorage {
  let hasBeenRead = false;
  return {
    async getItem(key) {
      const value = await storage.getItem(key);
      hasBeenRead = true;
      return value;
    },
    async setItem(key, value) {
      if (!hasBeenRead) {
        throw new Error(`key ${key} is not written because reading it failed`);
      }
      await storage.setItem(key, value);
    },
    removeItem: key => storage.removeItem(key),
  };
}

export function createPersistConfig(
  storage: KeyValueStorage,
  onWriteFailure: () => void
): PersistConfig<RootState> {
  return {
    key: 'root',
    version: PERSISTED_STATE_VERSION,
    storage: blockWritesUntilRead(storage),
    whitelist: PERSISTED_SLICES,
    // With a timeout, a slow read would count as empty storage.
    timeout: 0,
    writeFailHandler: onWriteFailure,
  };
}
