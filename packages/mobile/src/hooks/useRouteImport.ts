// Picks a GPX file and uploads it as a route.

import { useState } from 'react';
import type { ErrorCode } from '../services/api/apiError';
import { pickAndImportRoute, type RouteUpload } from '../store/thunks/routes';
import { useAsyncAction } from './useAsyncAction';

interface RouteImport {
  /** Set while a file is being sent. */
  upload: RouteUpload | null;
  errorCode: ErrorCode | null;
  importRoute(): Promise<void>;
}

export function useRouteImport(): RouteImport {
  const { runThunk, errorCode } = useAsyncAction();
  const [upload, setUpload] = useState<RouteUpload | null>(null);
  return {
    upload,
    errorCode,
    async importRoute() {
      await runThunk(pickAndImportRoute(setUpload));
      setUpload(null);
    },
  };
}
