// A Google account chooser that returns the ID token it is given.

import type { GoogleSignIn } from '@quadrello/mobile/src/services/device';

export class FakeGoogleSignIn implements GoogleSignIn {
  isConfigured = true;
  /** Null means that the user cancels. */
  idToken: string | null = null;

  async requestIdToken(): Promise<string | null> {
    return this.idToken;
  }
}
