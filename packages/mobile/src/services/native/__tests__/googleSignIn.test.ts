// Tests of the Google sign-in adapter.

import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { createGoogleSignIn } from '../googleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(async () => ({
      type: 'success',
      data: { idToken: 'id-token' },
    })),
    signOut: jest.fn(),
  },
}));

const CLIENT_IDS = { webClientId: 'web', iosClientId: 'ios' };
const { requestIdToken } = createGoogleSignIn(CLIENT_IDS);

beforeEach(() => {
  jest.clearAllMocks();
});

it.each([
  [true, 'android', { webClientId: 'web', iosClientId: '' }],
  [false, 'android', { webClientId: '', iosClientId: 'ios' }],
  [true, 'ios', CLIENT_IDS],
  [false, 'ios', { webClientId: 'web', iosClientId: '' }],
])('sets isConfigured to %s on %s with %j', (expected, platform, clientIds) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createGoogleSignIn(clientIds).isConfigured).toBe(expected);
});

it('configures the SDK with the client ids', async () => {
  await requestIdToken();

  expect(GoogleSignin.configure).toHaveBeenCalledWith(CLIENT_IDS);
});

it('resolves to the ID token', async () => {
  expect(await requestIdToken()).toBe('id-token');
});

it('leaves no Google session on the device', async () => {
  await requestIdToken();

  expect(GoogleSignin.signOut).toHaveBeenCalled();
});

it('resolves to null when the user cancels', async () => {
  GoogleSignin.signIn.mockResolvedValueOnce({ type: 'cancelled', data: null });

  expect(await requestIdToken()).toBeNull();
});
