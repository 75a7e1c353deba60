// Signs in by e-mail link or Google, and opens the user's session.

import type { Session, User } from '@quadrello/shared';
import { getErrorCode } from '../../services/api/apiError';
import {
  requestSignInLink,
  verifyGoogleToken,
  verifySignInLink,
} from '../../services/api/auth';
import type { HttpClient } from '../../services/api/httpClient';
import { writeStoredSession } from '../../services/storage/storedSession';
import { loadOfflineCache } from '../offlineCache';
import { selectLocale } from '../selectors/settings';
import { signedIn } from '../slices/account';
import {
  sessionOpened,
  signInFailed,
  signInMessageCleared,
  signInStarted,
} from '../slices/session';
import type { AsyncAppThunk } from '../types';
import { reportStorageFailure } from './failures';
import { restoreRides } from './rideRecovery';

export function openSession(sessionToken: string, user: User): AsyncAppThunk {
  return async (dispatch, _getState, { http }) => {
    dispatch(signedIn(user));
    await dispatch(loadOfflineCache(user.id));
    await dispatch(restoreRides(user.id)).catch(() =>
      dispatch(reportStorageFailure())
    );
    http.setSessionToken(sessionToken);
    dispatch(sessionOpened());
  };
}

function signIn(
  createSession: (http: HttpClient) => Promise<Session>
): AsyncAppThunk {
  return async (dispatch, getState, { http, tokenStorage }) => {
    if (getState().session.status !== 'closed') {
      return;
    }
    dispatch(signInStarted());
    try {
      const { sessionToken, user } = await createSession(http);
      await writeStoredSession(tokenStorage, { userId: user.id, sessionToken });
      await dispatch(openSession(sessionToken, user));
    } catch (error) {
      dispatch(signInFailed(getErrorCode(error)));
    }
  };
}

export function sendSignInLink(email: string): AsyncAppThunk {
  return async (dispatch, getState, { http }) => {
    dispatch(signInMessageCleared());
    await requestSignInLink(http, { email, locale: selectLocale(getState()) });
  };
}

export function signInWithLink(token: string): AsyncAppThunk {
  return signIn(http => verifySignInLink(http, token));
}

export function signInWithGoogle(): AsyncAppThunk {
  return async (dispatch, getState, { googleSignIn }) => {
    dispatch(signInMessageCleared());
    try {
      const idToken = await googleSignIn.requestIdToken();
      if (idToken) {
        const locale = selectLocale(getState());
        await dispatch(
          signIn(http => verifyGoogleToken(http, { idToken, locale }))
        );
      }
    } catch {
      // An e-mail link may have signed the user in while the chooser was open.
      if (getState().session.status === 'closed') {
        dispatch(signInFailed('invalid_google_token'));
      }
    }
  };
}
