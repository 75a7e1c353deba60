// Uploads activity files and applies what the server reports about imports.

import type { ImportJob } from '@quadrello/shared';
import { nanoid } from '@reduxjs/toolkit';
import { getErrorCode } from '../../services/api/apiError';
import { uploadActivityFile } from '../../services/api/imports';
import type { PushMessage } from '../../services/pushChannel';
import { serverQueries } from '../serverQueries';
import {
  fileUploadChanged,
  fileUploadRemoved,
  fileUploadsAdded,
  type ActivityFileUpload,
} from '../slices/fileUploads';
import { noticeShown } from '../slices/notices';
import type { AppThunk, AsyncAppThunk } from '../types';
import { refreshImportedData } from './refresh';

const { updateQueryData } = serverQueries.util;

/** Lists `job` at once and has the push channel follow it. */
export function trackImportJob(job: ImportJob): AppThunk {
  return (dispatch, _getState, { pushChannel }) => {
    dispatch(
      updateQueryData('getImportJobs', undefined, jobs => [
        job,
        ...jobs.filter(({ id }) => id !== job.id),
      ])
    );
    pushChannel.trackJob(job);
  };
}

export function sendActivityFile({
  id,
  file,
}: ActivityFileUpload): AsyncAppThunk {
  return async (dispatch, _getState, { http }) => {
    const reportProgress = (sentFraction: number): void => {
      dispatch(fileUploadChanged({ id, file, sentFraction, errorCode: null }));
    };
    reportProgress(0);
    try {
      dispatch(
        trackImportJob(await uploadActivityFile(http, file, reportProgress))
      );
      dispatch(fileUploadRemoved(id));
    } catch (error) {
      dispatch(
        fileUploadChanged({
          id,
          file,
          sentFraction: 0,
          errorCode: getErrorCode(error),
        })
      );
    }
  };
}

export function pickAndImportFiles(): AsyncAppThunk {
  return async (dispatch, getState, { filePicker }) => {
    const files = await filePicker.pickFiles({ allowMultiple: true });
    const uploads = files.map(file => ({
      id: nanoid(),
      file,
      sentFraction: 0,
      errorCode: null,
    }));
    dispatch(fileUploadsAdded(uploads));
    for (const upload of uploads) {
      // A sign-out empties the list; the rest must not go to another account.
      if (getState().fileUploads.some(({ id }) => id === upload.id)) {
        await dispatch(sendActivityFile(upload));
      }
    }
  };
}

export function handlePushMessage(message: PushMessage): AppThunk {
  return dispatch => {
    if (message.type === 'importJobs') {
      dispatch(updateQueryData('getImportJobs', undefined, () => message.jobs));
    } else {
      dispatch(noticeShown({ kind: 'importFinished', job: message.job }));
      void dispatch(refreshImportedData());
    }
  };
}
