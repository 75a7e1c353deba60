// Activity files on their way to the server, and those that it did not accept.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode } from '../../services/api/apiError';
import type { PickedFile } from '../../services/device';

export interface ActivityFileUpload {
  id: string;
  file: PickedFile;
  sentFraction: number;
  errorCode: ErrorCode | null;
}

const initialState: ActivityFileUpload[] = [];

export const fileUploadsSlice = createSlice({
  name: 'fileUploads',
  initialState,
  reducers: {
    fileUploadsAdded: (state, action: PayloadAction<ActivityFileUpload[]>) => [
      ...action.payload,
      ...state,
    ],
    fileUploadChanged: (
      state,
      { payload }: PayloadAction<ActivityFileUpload>
    ) => state.map(upload => (upload.id === payload.id ? payload : upload)),
    fileUploadRemoved: (state, action: PayloadAction<string>) =>
      state.filter(upload => upload.id !== action.payload),
  },
});

export const { fileUploadsAdded, fileUploadChanged, fileUploadRemoved } =
  fileUploadsSlice.actions;
