// Restores the stored session after the persisted state has loaded. It needs no
// network.

import { readStoredSession } from '../../services/storage/storedSession';
import { deviceChanged } from '../slices/device';
import { preferencesChanged } from '../slices/preferences';
import type { AsyncAppThunk } from '../types';
import { openSession } from './signIn';
import { endSession } from './signOut';

export function startApp(): AsyncAppThunk {
  return async (dispatch, getState, { tokenStorage, generateId }) => {
    const { account, preferences } = getState();
    if (!preferences.deviceId) {
      dispatch(preferencesChanged({ deviceId: generateId() }));
    }
    dispatch(deviceChanged({ startup: 'pending' }));
    try {
      const session = await readStoredSession(tokenStorage);
      if (account.user && session?.userId === account.user.id) {
        await dispatch(openSession(session.sessionToken, account.user));
      } else {
        await dispatch(endSession('revoked'));
      }
      dispatch(deviceChanged({ startup: 'complete' }));
    } catch {
      dispatch(deviceChanged({ startup: 'failed' }));
    }
  };
}
