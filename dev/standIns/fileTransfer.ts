// A file picker, an uploader and a share sheet for text files held in memory.

import type {
  DeviceServices,
  FilePicker,
  FileSharing,
  FileUpload,
  FileUploadRequest,
  FileUploadResult,
  PickedFile,
  SharedFile,
} from '@quadrello/mobile/src/services/device';

export interface UserFile {
  name: string;
  /** Null makes the file unreadable. */
  text: string | null;
  /** The size that the picker reports; defaults to the length of `text`. */
  sizeBytes?: number | null;
}

export class FakeFilePicker implements FilePicker {
  /** What the user chooses in the picker; [] cancels it. */
  selection: UserFile[] = [];
  private readonly textsByUri = new Map<string, string | null>();

  async pickFiles(options: { allowMultiple: boolean }): Promise<PickedFile[]> {
    const files = options.allowMultiple
      ? this.selection
      : this.selection.slice(0, 1);
    return files.map(({ name, text, sizeBytes = text?.length ?? null }) => {
      const uri = `content://documents/${this.textsByUri.size}`;
      this.textsByUri.set(uri, text);
      return { uri, name, sizeBytes };
    });
  }

  readText(file: PickedFile): string | null {
    return this.textsByUri.get(file.uri) ?? null;
  }
}

export class FakeFileUpload implements FileUpload {
  readonly requests: FileUploadRequest[] = [];

  constructor(
    private readonly picker: FakeFilePicker,
    private readonly fetch: DeviceServices['fetch']
  ) {}

  /** Reports half of the file as sent until the response arrives. */
  async uploadFile(request: FileUploadRequest): Promise<FileUploadResult> {
    const { url, headers, file } = request;
    this.requests.push(request);
    const text = this.picker.readText(file);
    if (text === null) {
      return { outcome: 'unreadableFile' };
    }
    const body = new FormData();
    body.append('file', new Blob([text]), file.name);
    request.onProgress(0.5);
    try {
      const response = await this.fetch(url, { method: 'POST', headers, body });
      const bodyText = await response.text();
      request.onProgress(1);
      return { outcome: 'response', status: response.status, bodyText };
    } catch {
      return { outcome: 'networkError' };
    }
  }
}

export class FakeFileSharing implements FileSharing {
  readonly sharedFiles: SharedFile[] = [];

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }
}
