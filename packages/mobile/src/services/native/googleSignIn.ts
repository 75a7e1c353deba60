// Google's account chooser through its sign-in SDK.

import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { GoogleSignIn } from '../device';

/** An id is the empty string when it is not set. */
interface GoogleClientIds {
  webClientId: string;
  iosClientId: string;
}

export function createGoogleSignIn(clientIds: GoogleClientIds): GoogleSignIn {
  const requiredIds =
    Platform.OS === 'ios'
      ? [clientIds.webClientId, clientIds.iosClientId]
      : [clientIds.webClientId];
  return {
    isConfigured: !requiredIds.includes(''),
    async requestIdToken() {
      GoogleSignin.configure(clientIds);
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') {
        return null;
      }
      // Otherwise the next sign-in reuses this account without the chooser.
      await GoogleSignin.signOut();
      if (response.data.idToken === null) {
        throw new Error('Google returned no idToken; check webClientId');
      }
      return response.data.idToken;
    },
  };
}
