// The in-memory backend: the main API calls as a `fetch` function that can be
// told to delay, fail, lose a response or return 401.

import type { Unsubscribe } from '@quadrello/mobile/src/services/device';
import type { ApiErrorCode, Session } from '@quadrello/shared';
import type { Account } from './account';
import { Database } from './database';
import { createErrorResponse } from './responses';
import { getRoute, handleRequest } from './router';

interface RequestFilter {
  /** Such as `POST /rides` or `DELETE /rides/:id`; defaults to every route. */
  route?: string;
  /** The number of requests to affect; defaults to all. */
  count?: number;
}

/** `handle` runs the request's normal handler. */
type Interceptor = (
  handle: () => Promise<Response>,
  request: Request
) => Response | Promise<Response>;

interface Interception {
  interceptor: Interceptor;
  route?: string;
  remainingCount: number;
}

function rejectOnAbort(signal?: AbortSignal | null): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(signal.reason));
  });
}

export class FakeBackend {
  /** The route of every received request, in order. */
  readonly requestedRoutes: string[] = [];
  private readonly database: Database;
  /** Newest first. */
  private readonly interceptions: Interception[] = [];

  constructor(getTimeMs: () => number = Date.now) {
    this.database = new Database(getTimeMs);
  }

  readonly fetch = async (
    url: string,
    init: RequestInit
  ): Promise<Response> => {
    init.signal?.throwIfAborted();
    return Promise.race([
      this.respondTo(new Request(url, init)),
      rejectOnAbort(init.signal),
    ]);
  };

  /** Signs `email` in without a request. */
  createSession(email: string): Session {
    return this.database.createSession({ email });
  }

  createGoogleIdToken(email: string): string {
    const idToken = crypto.randomUUID();
    this.database.emailsByGoogleIdToken.set(idToken, email);
    return idToken;
  }

  /** Returns the token of the newest unused link that `email` requested. */
  getLinkToken(email: string): string {
    const entry = [...this.database.identitiesByLinkToken].findLast(
      ([, identity]) => identity.email === email
    );
    if (!entry) {
      throw new Error(`No unused sign-in link exists for ${email}`);
    }
    return entry[0];
  }

  getAccount(email: string): Account {
    const account = this.database.accountsByEmail.get(email);
    if (!account) {
      throw new Error(`No account exists for ${email}`);
    }
    return account;
  }

  /** Every existing session token gets 401 from now on. */
  revokeSessions(): void {
    this.database.accountsBySessionToken.clear();
  }

  /** Responds with an error and stores nothing. */
  failRequests(
    status: number,
    code: ApiErrorCode,
    filter?: RequestFilter
  ): Unsubscribe {
    return this.interceptRequests(
      () => createErrorResponse(status, code),
      filter
    );
  }

  /** Commits each request, then rejects with a network error. */
  loseResponses(filter?: RequestFilter): Unsubscribe {
    return this.interceptRequests(async handle => {
      await handle();
      throw new TypeError('Network request failed');
    }, filter);
  }

  /**
   * Holds requests until the returned function is called. As on a slow server,
   * a request that the client has aborted meanwhile is still committed.
   */
  delayRequests(filter?: RequestFilter): Unsubscribe {
    const resumeCallbacks: (() => void)[] = [];
    const stopIntercepting = this.interceptRequests(async handle => {
      await new Promise<void>(resolve => resumeCallbacks.push(resolve));
      return handle();
    }, filter);
    return () => {
      stopIntercepting();
      resumeCallbacks.forEach(resume => resume());
    };
  }

  /** When several interceptors match a request, the newest one answers. */
  interceptRequests(
    interceptor: Interceptor,
    { route, count = Infinity }: RequestFilter = {}
  ): Unsubscribe {
    const interception = { interceptor, route, remainingCount: count };
    this.interceptions.unshift(interception);
    return () => {
      interception.remainingCount = 0;
    };
  }

  private async respondTo(request: Request): Promise<Response> {
    const requestRoute = getRoute(request);
    this.requestedRoutes.push(requestRoute);
    const handle = (): Promise<Response> =>
      handleRequest(this.database, request);
    const interception = this.interceptions.find(
      ({ route, remainingCount }) =>
        remainingCount > 0 && (!route || route === requestRoute)
    );
    if (!interception) {
      return handle();
    }
    interception.remainingCount--;
    return interception.interceptor(handle, request);
  }
}
