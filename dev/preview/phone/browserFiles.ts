// File picker and uploader on the browser's file input and XMLHttpRequest.

import type {
  FilePicker,
  FileUpload,
  FileUploadRequest,
  FileUploadResult,
  PickedFile,
} from '@quadrello/mobile/src/services/device';
import type { FakeConnectivity } from '../../standIns/system';

function chooseFiles(allowMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = allowMultiple;
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

// Unlike fetch, XMLHttpRequest reports upload progress.
function postFile(
  { url, headers, onProgress }: FileUploadRequest,
  file: File
): Promise<FileUploadResult> {
  const body = new FormData();
  body.append('file', file);
  const request = new XMLHttpRequest();
  request.open('POST', url);
  for (const [name, value] of Object.entries(headers)) {
    request.setRequestHeader(name, value);
  }
  request.upload.addEventListener('progress', ({ loaded, total }) =>
    onProgress(loaded / total)
  );
  return new Promise(resolve => {
    request.addEventListener('load', () =>
      resolve({
        outcome: 'response',
        status: request.status,
        bodyText: request.responseText,
      })
    );
    request.addEventListener('error', () =>
      resolve({ outcome: 'networkError' })
    );
    request.send(body);
  });
}

export class BrowserFiles implements FilePicker, FileUpload {
  private readonly filesByUri = new Map<string, File>();

  constructor(private readonly connectivity: FakeConnectivity) {}

  async pickFiles(options: { allowMultiple: boolean }): Promise<PickedFile[]> {
    const files = await chooseFiles(options.allowMultiple);
    return files.map(file => {
      const uri = `content://documents/${this.filesByUri.size}`;
      this.filesByUri.set(uri, file);
      return { uri, name: file.name, sizeBytes: file.size };
    });
  }

  async uploadFile(request: FileUploadRequest): Promise<FileUploadResult> {
    const file = this.filesByUri.get(request.file.uri);
    if (!file) {
      return { outcome: 'unreadableFile' };
    }
    return this.connectivity.isOnline()
      ? postFile(request, file)
      : { outcome: 'networkError' };
  }
}
