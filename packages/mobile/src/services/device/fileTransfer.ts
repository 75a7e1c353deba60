// Interfaces for choosing, uploading and sharing the user's files.

export interface PickedFile {
  /** Opaque to the app; only FileUpload reads it. */
  uri: string;
  name: string;
  /** Null when the document provider reports no size. */
  sizeBytes: number | null;
}

export interface FilePicker {
  /** Resolves to [] when the user cancels. */
  pickFiles(options: { allowMultiple: boolean }): Promise<PickedFile[]>;
}

export interface FileUploadRequest {
  url: string;
  headers: Record<string, string>;
  file: PickedFile;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress(fraction: number): void;
}

export type FileUploadResult =
  | { outcome: 'response'; status: number; bodyText: string }
  | { outcome: 'networkError' }
  | { outcome: 'unreadableFile' };

export interface FileUpload {
  /** POSTs the file as the multipart field `file`, with an idle timeout. */
  uploadFile(request: FileUploadRequest): Promise<FileUploadResult>;
}

export interface SharedFile {
  name: string;
  mediaType: string;
  text: string;
}

export interface FileSharing {
  /** Opens the share sheet. Also resolves when the user cancels. */
  shareFile(file: SharedFile): Promise<void>;
}
