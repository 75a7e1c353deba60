// A bearer-token client of the real API, for seeding and end-to-end tests.

import { setTimeout as sleep } from 'node:timers/promises';
import type { DeviceServices } from '@quadrello/mobile/src/services/device';
import {
  encodeApiSegments,
  isImportActive,
  type ImportJob,
  type RideUpload,
  type RideUploadResult,
  type TrackPoint,
} from '@quadrello/shared';

const IMPORT_POLL_INTERVAL_MS = 50;
const IMPORT_TIMEOUT_MS = 60_000;

export class ApiClient {
  constructor(
    private readonly serverUrl: string,
    private readonly sessionToken?: string,
    private readonly fetch: DeviceServices['fetch'] = globalThis.fetch
  ) {}

  /** `path` omits `/api`. Resolves for every status. */
  request(method: string, path: string, body?: object): Promise<Response> {
    const headers = new Headers();
    if (this.sessionToken) {
      headers.set('Authorization', `Bearer ${this.sessionToken}`);
    }
    const isJson = body !== undefined && !(body instanceof FormData);
    if (isJson) {
      headers.set('Content-Type', 'application/json');
    }
    return this.fetch(`${this.serverUrl}/api${path}`, {
      method,
      headers,
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  /** Rejects unless the status is 2xx. */
  async requestJson<T>(
    method: string,
    path: string,
    body?: object
  ): Promise<T> {
    const response = await this.request(method, path, body);
    if (!response.ok) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${await response.text()}`
      );
    }
    return response.json();
  }

  getJson<T>(path: string): Promise<T> {
    return this.requestJson('GET', path);
  }

  uploadRide(
    points: TrackPoint[],
    overrides: Partial<RideUpload> = {}
  ): Promise<RideUploadResult> {
    const upload: RideUpload = {
      id: crypto.randomUUID(),
      source: 'phone',
      title: '',
      deviceId: `dev-${overrides.source ?? 'phone'}`,
      segments: encodeApiSegments([points]),
      ...overrides,
    };
    return this.requestJson('POST', '/rides', upload);
  }

  uploadFile<T>(
    path: string,
    fileName: string,
    content: Uint8Array
  ): Promise<T> {
    const body = new FormData();
    body.append('file', new Blob([new Uint8Array(content)]), fileName);
    return this.requestJson('POST', path, body);
  }

  /** Resolves to the job once it is done or has failed. */
  async importFile(fileName: string, content: Uint8Array): Promise<ImportJob> {
    const path = fileName.endsWith('.zip') ? '/imports/archive' : '/imports';
    const signal = AbortSignal.timeout(IMPORT_TIMEOUT_MS);
    let job = await this.uploadFile<ImportJob>(path, fileName, content);
    while (isImportActive(job)) {
      await sleep(IMPORT_POLL_INTERVAL_MS, undefined, { signal });
      job = await this.getJson<ImportJob>(`/imports/${job.id}`);
    }
    return job;
  }
}
