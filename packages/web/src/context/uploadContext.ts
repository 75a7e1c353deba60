// Gives components the upload that UploadProvider holds.

import { createContext, use } from 'react';

export interface Upload {
  /** Null unless a file is being sent. */
  progress: { file: File; sentFraction: number } | null;
  /** The import job of the finished upload, until `resetUpload`. */
  createdJobId: string | null;
  error: Error | null;
  startUpload: (file: File) => void;
  /** Cancels a running upload, and clears `createdJobId` and `error`. */
  resetUpload: () => void;
}

export const UploadContext = createContext<Upload | null>(null);

export function useUpload(): Upload {
  const upload = use(UploadContext);
  if (!upload) {
    throw new Error('useUpload requires an UploadProvider ancestor');
  }
  return upload;
}
