// The background tasks by name, and the schedule of the periodic ones.

import type { TaskList } from 'graphile-worker';
import type { AppContext } from '../context';
import { deleteExpiredCredentials } from '../services/auth/expiredCredentials';
import { MAIL_FEEDBACK_TASK, mailFeedback } from '../services/feedback';
import {
  IMPORT_ARCHIVE_TASK,
  IMPORT_FILE_TASK,
} from '../services/imports/queueImport';
import { removeAbandonedUploads } from '../services/imports/uploads';
import { createImportTask } from './importTask';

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
  };
}

/** Archives take minutes, so they have workers of their own. */
export function createArchiveTaskList(context: AppContext): TaskList {
  return { [IMPORT_ARCHIVE_TASK]: createImportTask(context) };
}
