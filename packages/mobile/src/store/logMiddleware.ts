// Adds the type of each action, never its payload, to the diagnostic log.

import { isAction, isAnyOf, type Middleware } from '@reduxjs/toolkit';
import type { DiagnosticLog } from '../services/diagnosticLog';
import { serverQueries } from './serverQueries';
import { draftChanged } from './slices/feedback';
import { fileUploadChanged } from './slices/fileUploads';
import { pointAdded } from './slices/recording';
import { watchReportChanged } from './slices/watch';

const isFrequentAction = isAnyOf(
  pointAdded,
  draftChanged,
  fileUploadChanged,
  watchReportChanged
);

export function createLogMiddleware(log: DiagnosticLog): Middleware {
  return () => next => action => {
    if (
      isAction(action) &&
      !action.type.includes(serverQueries.reducerPath) &&
      !isFrequentAction(action)
    ) {
      log.addEntry(action.type);
    }
    return next(action);
  };
}
