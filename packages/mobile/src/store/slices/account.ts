// The signed-in user, and setting changes that the server has yet to confirm.

import type { AccountUpdate, User } from '@quadrello/shared';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

export type SignOutReason = 'requested' | 'revoked' | 'deleted';

interface AccountState {
  user: User | null;
  /** By user id, so that a privacy choice outlasts a sign-out. */
  unsentUpdates: Partial<Record<string, AccountUpdate>>;
}

const initialState: AccountState = { user: null, unsentUpdates: {} };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn(state, action: PayloadAction<User>) {
      state.user = action.payload;
    },
    signedOut(state, action: PayloadAction<SignOutReason>) {
      if (state.user && action.payload === 'deleted') {
        state.unsentUpdates[state.user.id] = undefined;
      }
      state.user = null;
    },
    settingsChanged(
      { user, unsentUpdates },
      action: PayloadAction<AccountUpdate>
    ) {
      if (user) {
        unsentUpdates[user.id] = {
          ...unsentUpdates[user.id],
          ...action.payload,
        };
      }
    },
    accountSynced(
      state,
      action: PayloadAction<{ user: User; sentUpdate?: AccountUpdate }>
    ) {
      const { user, sentUpdate } = action.payload;
      state.user = user;
      // A change made during the request stays unsent.
      if (original(state)?.unsentUpdates[user.id] === sentUpdate) {
        state.unsentUpdates[user.id] = undefined;
      }
    },
  },
});

export const { signedIn, signedOut, settingsChanged, accountSynced } =
  accountSlice.actions;
