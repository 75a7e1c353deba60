// Uploads a picked file from disk through react-native-blob-util.

import { keepLocalCopy } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import type {
  FileUpload,
  FileUploadRequest,
  FileUploadResult,
} from '../device';

const FILE_URI_PREFIX = 'file://';
const IDLE_TIMEOUT_MS = 60_000;

function getFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_URI_PREFIX.length));
}

// The library writes the name into the Content-Disposition header unescaped.
function escapeFileName(name: string): string {
  return name.replace(/["\\\r\n]/g, encodeURIComponent);
}

async function postFile(
  { url, headers, file, onProgress }: FileUploadRequest,
  path: string
): Promise<FileUploadResult> {
  const filePart = {
    name: 'file',
    filename: escapeFileName(file.name),
    type: 'application/octet-stream',
    data: BlobUtil.wrap(path),
  };
  const task = BlobUtil.fetch(
    'POST',
    url,
    { ...headers, 'Content-Type': 'multipart/form-data' },
    [filePart]
  );
  let idleTimer = setTimeout(() => task.cancel(), IDLE_TIMEOUT_MS);
  task.uploadProgress((sentBytes, totalBytes) => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => task.cancel(), IDLE_TIMEOUT_MS);
    onProgress(sentBytes / totalBytes);
  });
  try {
    const response = await task;
    const bodyText: string = await response.text();
    return { outcome: 'response', status: response.info().status, bodyText };
  } catch {
    return { outcome: 'networkError' };
  } finally {
    clearTimeout(idleTimer);
  }
}

async function uploadLocalFile(
  request: FileUploadRequest
): Promise<FileUploadResult> {
  const path = getFilePath(request.file.uri);
  if (!(await BlobUtil.fs.exists(path))) {
    return { outcome: 'unreadableFile' };
  }
  return postFile(request, path);
}

// The library would upload an unreadable content:// URI as an empty file.
async function uploadProviderFile(
  request: FileUploadRequest
): Promise<FileUploadResult> {
  const [copy] = await keepLocalCopy({
    files: [{ uri: request.file.uri, fileName: 'upload' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    return { outcome: 'unreadableFile' };
  }
  const path = getFilePath(copy.localUri);
  const result = await postFile(request, path);
  await BlobUtil.fs.unlink(path);
  return result;
}

export const fileUpload: FileUpload = {
  uploadFile: request =>
    request.file.uri.startsWith(FILE_URI_PREFIX)
      ? uploadLocalFile(request)
      : uploadProviderFile(request),
};
