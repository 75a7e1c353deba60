// The one HTTP module: adds the session token, maps failures to ApiError and
// reports a session that the server has ended.

import { errorResponseSchema, MAX_UPLOAD_FILE_BYTES } from '@quadrello/shared';
import { parseJson } from '../../helpers/json';
import type { DeviceServices, PickedFile } from '../device';
import type { DiagnosticLog } from '../diagnosticLog';
import { ApiError } from './apiError';
import { fetchText, type TextResponse } from './transport';

type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';
type Headers = Record<string, string>;

interface RequestOptions {
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  headers?: Headers;
  hasLargeResponse?: boolean;
}

function createResponseError({ status, bodyText }: TextResponse): ApiError {
  // A proxy in front of the server answers without an error body.
  const proxyCode = status === 413 ? 'too_large' : 'unavailable';
  const body = errorResponseSchema.safeParse(parseJson(bodyText)).data;
  return new ApiError(body?.error.code ?? proxyCode, status);
}

export function parseResponseBody({ bodyText }: TextResponse): unknown {
  const body = parseJson(bodyText);
  if (body === undefined) {
    // A captive portal answers any request with its own page.
    throw new ApiError('network', null);
  }
  return body;
}

export class HttpClient {
  private sessionToken: string | null = null;
  private unauthorizedListener?: () => void;

  constructor(
    private readonly device: DeviceServices,
    private readonly log: DiagnosticLog
  ) {}

  setSessionToken(sessionToken: string | null): void {
    this.sessionToken = sessionToken;
  }

  getSessionToken(): string | null {
    return this.sessionToken;
  }

  setUnauthorizedListener(listener: () => void): void {
    this.unauthorizedListener = listener;
  }

  sendRequest(
    method: Method,
    path: string,
    options: RequestOptions = {}
  ): Promise<TextResponse> {
    const { query, body, headers, hasLargeResponse } = options;
    const contentHeaders: Headers =
      body === undefined ? {} : { 'Content-Type': 'application/json' };
    return this.sendInSession(method, path, sessionHeaders =>
      fetchText(this.device, this.buildUrl(path, query), {
        method,
        headers: { ...sessionHeaders, ...contentHeaders, ...headers },
        body: JSON.stringify(body),
        hasLargeResponse,
      })
    );
  }

  async requestJson<T>(
    method: Method,
    path: string,
    options?: RequestOptions
  ): Promise<T> {
    return parseResponseBody(
      await this.sendRequest(method, path, options)
    ) as T;
  }

  async uploadFile<T>(
    path: string,
    file: PickedFile,
    onProgress: (fraction: number) => void
  ): Promise<T> {
    if ((file.sizeBytes ?? 0) > MAX_UPLOAD_FILE_BYTES) {
      throw new ApiError('too_large', null);
    }
    const url = this.buildUrl(path);
    const response = await this.sendInSession('POST', path, async headers => {
      const result = await this.device.fileUpload.uploadFile({
        url,
        headers,
        file,
        onProgress,
      });
      if (result.outcome === 'response') {
        return result;
      }
      throw new ApiError(
        result.outcome === 'networkError' ? 'network' : 'unreadable_file',
        null
      );
    });
    return parseResponseBody(response) as T;
  }

  private buildUrl(path: string, query: RequestOptions['query'] = {}): string {
    const parameters = new URLSearchParams();
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) {
        parameters.append(name, String(value));
      }
    }
    const url = `${this.device.buildInfo.serverUrl}/api${path}`;
    const queryString = parameters.toString();
    return queryString ? `${url}?${queryString}` : url;
  }

  private async sendInSession(
    method: Method,
    path: string,
    send: (sessionHeaders: Headers) => Promise<TextResponse>
  ): Promise<TextResponse> {
    const { sessionToken } = this;
    // Later path segments hold tile coordinates, which the log must not.
    const logPrefix = `${method} /${path.split('/')[1]}`;
    const response = await send(
      sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {}
    ).catch((error: unknown) => {
      this.log.addEntry(`${logPrefix} no response`);
      throw error;
    });

    // The previous user's response must not reach the next user's state.
    if (sessionToken !== this.sessionToken) {
      throw new ApiError('unauthorized', null);
    }
    if (response.status < 400) {
      return response;
    }
    this.log.addEntry(`${logPrefix} ${response.status}`);
    if (response.status === 401 && sessionToken) {
      this.unauthorizedListener?.();
    }
    throw createResponseError(response);
  }
}
