// Connects, syncs and disconnects Strava and Ride with GPS.

import { isImportActive, type Platform } from '@quadrello/shared';
import {
  completeAuthorization,
  createAuthorization,
  createSyncJob,
  deleteConnection,
  fetchConnections,
} from '../../services/api/connections';
import { fetchImportJobs } from '../../services/api/imports';
import { invalidateTags } from '../serverQueries';
import { noticeShown } from '../slices/notices';
import type { AsyncAppThunk } from '../types';
import { trackImportJob } from './imports';
import { refreshImportedData } from './refresh';

export function connectPlatform(platform: Platform): AsyncAppThunk {
  return async (_dispatch, _getState, { http, deepLinks }) => {
    const { authorizationUrl } = await createAuthorization(http, platform);
    await deepLinks.openUrl(authorizationUrl);
  };
}

/** `parameters` come from the link that the consent page redirects to. */
export function completeConnection(
  platform: Platform,
  parameters: URLSearchParams
): AsyncAppThunk {
  return async (dispatch, _getState, { http }) => {
    const code = parameters.get('code');
    const state = parameters.get('state');
    if (!code || !state) {
      dispatch(noticeShown({ kind: 'connectionDeclined', platform }));
      return;
    }
    await completeAuthorization(http, platform, {
      code,
      state,
      scope: parameters.get('scope') ?? undefined,
    });
    dispatch(noticeShown({ kind: 'connected', platform }));
    dispatch(invalidateTags(['connections']));
    const firstSyncJob = (await fetchImportJobs(http)).find(
      job => job.platform === platform
    );
    if (firstSyncJob) {
      dispatch(trackImportJob(firstSyncJob));
    }
  };
}

export function syncPlatforms(platforms: Platform[]): AsyncAppThunk {
  return async (dispatch, _getState, { http }) => {
    try {
      for (const platform of platforms) {
        dispatch(trackImportJob(await createSyncJob(http, platform, 'manual')));
      }
    } finally {
      // A refused sync means that the connection's state has changed.
      dispatch(invalidateTags(['connections']));
    }
  };
}

/** Starts throttled syncs, and reports rides that a revocation removed. */
export function syncPlatformsOnStart(): AsyncAppThunk {
  return async (dispatch, _getState, { http, pushChannel }) => {
    const { connections } = await fetchConnections(http);
    for (const { platform, state, removedRideCount } of connections) {
      if (removedRideCount > 0) {
        dispatch(
          noticeShown({ kind: 'connectionRevoked', platform, removedRideCount })
        );
      }
      if (state === 'connected') {
        const job = await createSyncJob(http, platform, 'automatic');
        if (isImportActive(job)) {
          pushChannel.trackJob(job);
        }
      }
    }
  };
}

export function disconnectPlatform(platform: Platform): AsyncAppThunk {
  return async (dispatch, _getState, { http }) => {
    await deleteConnection(http, platform);
    void dispatch(refreshImportedData());
  };
}
