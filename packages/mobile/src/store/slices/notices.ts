// The short message that slides in over any screen.

import type { ImportJob, Platform } from '@quadrello/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode } from '../../services/api/apiError';

export type Notice =
  | {
      kind:
        'rideSaved' | 'rideTooShort' | 'storageFailed' | 'recordingUnavailable';
    }
  | { kind: 'importFinished'; job: ImportJob }
  | { kind: 'connected' | 'connectionDeclined'; platform: Platform }
  | { kind: 'connectionRevoked'; platform: Platform; removedRideCount: number }
  | { kind: 'error'; errorCode: ErrorCode };

interface NoticesState {
  current: Notice | null;
}

const initialState: NoticesState = { current: null };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticeShown: (_state, action: PayloadAction<Notice>) => ({
      current: action.payload,
    }),
    noticeDismissed: () => initialState,
  },
});

export const { noticeShown, noticeDismissed } = noticesSlice.actions;
