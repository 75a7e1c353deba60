// The progress of signing in, and why the last session ended.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode } from '../../services/api/apiError';
import { accountSynced, signedOut, type SignOutReason } from './account';

interface SessionState {
  /** `open` means that the user's rides and caches have been loaded. */
  status: 'closed' | 'opening' | 'open';
  errorCode: ErrorCode | null;
  signOutReason: SignOutReason | null;
  accountSync: 'idle' | 'pending' | 'failed';
  isDeletingAccount: boolean;
}

const initialState: SessionState = {
  status: 'closed',
  errorCode: null,
  signOutReason: null,
  accountSync: 'idle',
  isDeletingAccount: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signInStarted: (): SessionState => ({ ...initialState, status: 'opening' }),
    signInFailed: (_state, action: PayloadAction<ErrorCode>) => ({
      ...initialState,
      errorCode: action.payload,
    }),
    signInMessageCleared(state) {
      state.errorCode = null;
      state.signOutReason = null;
    },
    sessionOpened: (): SessionState => ({ ...initialState, status: 'open' }),
    accountSyncStarted(state) {
      state.accountSync = 'pending';
    },
    accountSyncFailed(state) {
      state.accountSync = 'failed';
    },
    accountDeletionChanged(state, action: PayloadAction<boolean>) {
      state.isDeletingAccount = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, (_state, action) => ({
        ...initialState,
        signOutReason: action.payload,
      }))
      .addCase(accountSynced, state => {
        state.accountSync = 'idle';
      }),
});

export const {
  signInStarted,
  signInFailed,
  signInMessageCleared,
  sessionOpened,
  accountSyncStarted,
  accountSyncFailed,
  accountDeletionChanged,
} = sessionSlice.actions;
