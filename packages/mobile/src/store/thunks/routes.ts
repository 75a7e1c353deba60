// Lists, imports, deletes and opens routes.

import { INITIAL_GUIDANCE_STATE } from '@quadrello/shared';
import { allowNotFound } from '../../services/api/apiError';
import {
  deleteRoute,
  fetchRoutes,
  uploadRouteFile,
} from '../../services/api/routes';
import { selectFollowedRoute, selectRide } from '../selectors/recording';
import { selectUserId } from '../selectors/settings';
import { routeClosed, routeOpened } from '../slices/guidance';
import { routesSlice } from '../slices/routes';
import type { AppThunk, AsyncAppThunk } from '../types';
import { loadRemoteData } from './remoteData';
import { appendToActiveRide } from './rideFiles';
import { downloadRoute, readCachedRoute, updateRouteCache } from './routeCache';

export function refreshRoutes(): AsyncAppThunk {
  return async (dispatch, getState, { diagnosticLog }) => {
    await dispatch(loadRemoteData(routesSlice.actions, fetchRoutes));
    const userId = selectUserId(getState());
    const { data, errorCode, requestId } = getState().routes;
    if (userId && data && !errorCode && !requestId) {
      // The next refresh continues an interrupted download.
      dispatch(updateRouteCache(userId, data)).catch(() =>
        diagnosticLog.addEntry('route cache update failed')
      );
    }
  };
}

export interface RouteUpload {
  fileName: string;
  sentFraction: number;
}

export function pickAndImportRoute(
  onProgress: (upload: RouteUpload) => void
): AsyncAppThunk {
  return async (dispatch, _getState, { http, filePicker }) => {
    const [file] = await filePicker.pickFiles({ allowMultiple: false });
    if (file) {
      onProgress({ fileName: file.name, sentFraction: 0 });
      await uploadRouteFile(http, file, sentFraction =>
        onProgress({ fileName: file.name, sentFraction })
      );
      await dispatch(refreshRoutes());
    }
  };
}

export function deleteSavedRoute(routeId: string): AsyncAppThunk {
  return async (dispatch, _getState, { http }) => {
    await allowNotFound(deleteRoute(http, routeId));
    dispatch(routesSlice.actions.routeDeleted(routeId));
    void dispatch(refreshRoutes());
  };
}

/** Makes the route the one that the current or next ride follows. */
export function openRoute(routeId: string): AsyncAppThunk {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!userId || selectFollowedRoute(getState())?.id === routeId) {
      return;
    }
    const route =
      (await dispatch(readCachedRoute(userId, routeId))) ??
      (await dispatch(downloadRoute(routeId)));
    dispatch(routeOpened({ route, progress: INITIAL_GUIDANCE_STATE }));
    await dispatch(appendToActiveRide({ type: 'route', routeId }));
  };
}

export function closeRoute(): AppThunk {
  return dispatch => {
    dispatch(routeClosed());
    void dispatch(appendToActiveRide({ type: 'route', routeId: null }));
  };
}

/** Closes a route whose overview the rider left without starting. */
export function closeUnusedRoute(): AppThunk {
  return (dispatch, getState) => {
    if (!selectRide(getState())) {
      dispatch(routeClosed());
    }
  };
}
