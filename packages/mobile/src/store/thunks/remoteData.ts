// Runs the request of a slice that holds RemoteData.

import { nanoid, type UnknownAction } from '@reduxjs/toolkit';
import { getErrorCode } from '../../services/api/apiError';
import type { HttpClient } from '../../services/api/httpClient';
import type { RequestResult } from '../remoteData';
import { selectIsSessionOpen } from '../selectors/settings';
import type { AsyncAppThunk, RootState } from '../types';

export interface RequestActions<T> {
  requestStarted(requestId: string): UnknownAction;
  requestSettled(result: RequestResult<T>): UnknownAction;
}

/** Never rejects: a failure becomes the slice's `errorCode`. */
export function loadRemoteData<T>(
  { requestStarted, requestSettled }: RequestActions<T>,
  fetchData: (http: HttpClient, state: RootState) => Promise<T>
): AsyncAppThunk {
  return async (dispatch, getState, { http }) => {
    if (!selectIsSessionOpen(getState())) {
      return;
    }
    const requestId = nanoid();
    dispatch(requestStarted(requestId));
    const result = await fetchData(http, getState()).then(
      data => ({ data }),
      (error: unknown) => ({ errorCode: getErrorCode(error) })
    );
    dispatch(requestSettled({ requestId, ...result }));
  };
}
