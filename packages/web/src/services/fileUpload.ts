// Uploads a file of any size. It uses XMLHttpRequest, which streams from disk
// and, unlike fetch, reports upload progress.

import { API_BASE_PATH, getAuthorizationHeaders } from './http';
import { parseErrorResponse, RequestError } from './requestError';

/** There is no total timeout: a slow upload may take hours. */
const IDLE_TIMEOUT_MS = 120_000;

const HTTP_ACCEPTED = 202;

export interface UploadOptions {
  /** Aborting rejects the upload with the signal's reason. */
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Resolves with the parsed JSON body of the response. */
export function uploadFile(
  path: string,
  file: File,
  { signal, onProgress }: UploadOptions
): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    let idleTimerId: number | undefined;

    function abortUpload(reason: unknown): void {
      reject(reason);
      request.abort();
    }

    function restartIdleTimer(): void {
      clearTimeout(idleTimerId);
      idleTimerId = window.setTimeout(() => {
        const message = `Upload to ${path} was idle for ${IDLE_TIMEOUT_MS} ms`;
        abortUpload(new RequestError('idle_timeout', message));
      }, IDLE_TIMEOUT_MS);
    }

    signal.addEventListener('abort', () => abortUpload(signal.reason));
    request.upload.onprogress = ({ loaded, total }) => {
      restartIdleTimer();
      onProgress(loaded / total);
    };
    request.onload = () =>
      request.status === HTTP_ACCEPTED
        ? resolve(request.response)
        : reject(parseErrorResponse(request.status, request.response));
    request.onerror = () =>
      reject(new RequestError('network', `Upload to ${path} failed`));
    request.onloadend = () => clearTimeout(idleTimerId);

    sendFile(request, path, file);
    restartIdleTimer();
  });
}

function sendFile(request: XMLHttpRequest, path: string, file: File): void {
  const formData = new FormData();
  formData.append('file', file);

  request.open('POST', API_BASE_PATH + path);
  request.responseType = 'json';
  for (const [name, value] of Object.entries(getAuthorizationHeaders())) {
    request.setRequestHeader(name, value);
  }
  request.send(formData);
}
