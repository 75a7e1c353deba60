// Tests of the session token adapter.

import {
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { keyValueStorage } from '../keyValueStorage';
import { tokenStorage } from '../tokenStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest')
);
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(async () => ({ password: 'token' })),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(async () => {
  jest.clearAllMocks();
  await keyValueStorage.clear();
});

it('stores the token so that only this device reads it, also while locked', async () => {
  await tokenStorage.setToken('token');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'app.quadrello.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('reads the token that this installation stored', async () => {
  await tokenStorage.setToken('token');

  expect(await tokenStorage.getToken()).toBe('token');
});

it('discards a token that an earlier installation left in the keychain', async () => {
  expect(await tokenStorage.getToken()).toBeNull();
  expect(resetGenericPassword).toHaveBeenCalledWith({
    service: 'app.quadrello.session',
  });
});
