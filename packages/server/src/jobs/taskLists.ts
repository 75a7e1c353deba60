// The background tasks by name, and the schedule of the periodic ones.

import type { TaskList } from 'graphile-worker';
import type { AppContext } from '../context';
import { deleteExpiredCredentials } from '../services/auth/expiredCredentials';
import { CONFIRM_STRAVA_EVENT_TASK } from '../services/connections/stravaEvents';
import { REVOKE_TOKENS_TASK } from '../services/connections/tokenRevocation';
import { MAIL_FEEDBACK_TASK, mailFeedback } from '../services/feedback';
import {
  IMPORT_ARCHIVE_TASK,
  IMPORT_FILE_TASK,
} from '../services/imports/queueImport';
import { removeAbandonedUploads } from '../services/imports/abandonedUploads';
import { SYNC_STEP_TASK } from '../services/sync/syncLifecycle';
import { createImportTask } from './importTask';
import { createRevokeTokensTask } from './revokeTokensTask';
import { createStravaEventTask } from './stravaEventTask';
import { createSyncStepTask } from './syncStepTask';

export const CRONTAB = `
17 * * * * removeAbandonedUploads ?max=3
37 * * * * deleteExpiredCredentials ?max=3
`;

/** Tasks that take seconds. */
export function createTaskList(context: AppContext): TaskList {
  return {
    [IMPORT_FILE_TASK]: createImportTask(context),
    removeAbandonedUploads: () => removeAbandonedUploads(context),
    deleteExpiredCredentials: () => deleteExpiredCredentials(context),
    [MAIL_FEEDBACK_TASK]: payload => mailFeedback(context, payload),
    [SYNC_STEP_TASK]: createSyncStepTask(context),
    [CONFIRM_STRAVA_EVENT_TASK]: createStravaEventTask(context),
    [REVOKE_TOKENS_TASK]: createRevokeTokensTask(context),
  };
}

/** Archives take minutes, so they have workers of their own. */
export function createArchiveTaskList(context: AppContext): TaskList {
  return { [IMPORT_ARCHIVE_TASK]: createImportTask(context) };
}
