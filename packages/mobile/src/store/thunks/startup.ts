// Restores the stored session after the persisted state has loaded. It needs no
// network.

import { signedOut } from '../slices/account';
import { deviceChanged } from '../slices/device';
import { preferencesChanged } from '../slices/preferences';
import type { AsyncAppThunk } from '../types';
import { openSession } from './signIn';

export function startApp(): AsyncAppThunk {
  return async (dispatch, getState, { tokenStorage, generateId }) => {
    const { account, preferences } = getState();
    if (!preferences.deviceId) {
      dispatch(preferencesChanged({ deviceId: generateId() }));
    }
    dispatch(deviceChanged({ startup: 'pending' }));
    try {
      const sessionToken = await tokenStorage.getToken();
      if (sessionToken && account.user) {
        await dispatch(openSession(sessionToken, account.user));
      } else if (account.user) {
        dispatch(signedOut('revoked'));
      }
      dispatch(deviceChanged({ startup: 'complete' }));
    } catch {
      dispatch(deviceChanged({ startup: 'failed' }));
    }
  };
}
