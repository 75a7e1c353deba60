// State and reducers for server data that is also cached on the device. Only the
// response to the latest request is applied.

import type { PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode } from '../services/api/apiError';

export interface RemoteData<T> {
  /** Null until it has loaded from the cache or the server. */
  data: T | null;
  /** Identifies the request in flight. */
  requestId: string | null;
  errorCode: ErrorCode | null;
}

export type RequestResult<T> = { requestId: string } & (
  { data: T } | { errorCode: ErrorCode }
);

export function createRemoteData<T>(): RemoteData<T> {
  return { data: null, requestId: null, errorCode: null };
}

export function applyCachedData<T>(
  state: RemoteData<T>,
  action: PayloadAction<T | null>
): void {
  state.data ??= action.payload;
}

export function applyRequestStart<T>(
  state: RemoteData<T>,
  action: PayloadAction<string>
): void {
  state.requestId = action.payload;
  state.errorCode = null;
}

export function applyRequestResult<T>(
  state: RemoteData<T>,
  { payload }: PayloadAction<RequestResult<T>>
): void {
  if (payload.requestId !== state.requestId) {
    return;
  }
  state.requestId = null;
  if ('data' in payload) {
    state.data = payload.data;
  } else {
    state.errorCode = payload.errorCode;
  }
}
