// The cache of server data. A rejected session token signs the browser out, and
// each change of session empties the cache.

import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { getErrorCode } from './requestError';
import { markSessionRevoked, subscribeToSession } from './session';

function handleError(error: Error): void {
  if (getErrorCode(error) === 'unauthorized') {
    markSessionRevoked();
  }
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleError }),
  mutationCache: new MutationCache({ onError: handleError }),
  // Every failure is shown at once with a retry button, also when offline.
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

subscribeToSession(() => queryClient.removeQueries());
