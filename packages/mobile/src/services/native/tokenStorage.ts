// The session token in the iOS Keychain or the Android Keystore.

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../device';
import { keyValueStorage } from './keyValueStorage';

const SERVICE = 'app.quadrello.session';
const USERNAME = 'session';
// Keychain items survive an uninstall and this key does not.
const INSTALLATION_MARKER_KEY = 'hasStoredToken';

async function clearToken(): Promise<void> {
  await resetGenericPassword({ service: SERVICE });
}

async function getToken(): Promise<string | null> {
  if ((await keyValueStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
    await clearToken();
    return null;
  }
  const credentials = await getGenericPassword({ service: SERVICE });
  return credentials ? credentials.password : null;
}

async function setToken(token: string): Promise<void> {
  // Both options let an upload read the token while the phone is locked.
  await setGenericPassword(USERNAME, token, {
    service: SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  await keyValueStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
}

export const tokenStorage: TokenStorage = { getToken, setToken, clearToken };
