// One rider's account at a platform stand-in: content, tokens and faults.

import { randomUUID } from 'node:crypto';
import type { StandInActivity, StandInRoute } from './content';

export type StoredActivity = StandInActivity & { id: string };
export type StoredRoute = StandInRoute & { id: string; updatedAt: Date };

interface Grant {
  accessToken: string;
  refreshToken: string;
  expiresAtMs: number;
  scopes: string[];
}

interface FixedResponse {
  status: number;
  headers?: Record<string, string>;
  body?: string;
}

// JSON.parse cannot represent an odd integer above 2^53.
let lastId = 2n ** 53n + 1n;

function createId(): string {
  lastId += 2n;
  return String(lastId);
}

export class Account {
  readonly id = createId();
  /** By id, in upload order. */
  readonly activities = new Map<string, StoredActivity>();
  readonly routes = new Map<string, StoredRoute>();
  /** Replaces the response to each API request whose path contains the key. */
  readonly fixedResponses = new Map<string, FixedResponse>();
  /** The API requests that were made with a valid access token. */
  readonly requests: { url: string; status: number }[] = [];
  grant: Grant | null = null;
  /** Strava answers this many further refreshes and revocations with 503. */
  tokenFailureCount = 0;
  /** Strava's token responses may or may not include `scope`. */
  hasScopeInTokenResponse = true;

  constructor(readonly name: string) {}

  addActivity(activity: StandInActivity): StoredActivity {
    const storedActivity = { ...activity, id: createId() };
    this.activities.set(storedActivity.id, storedActivity);
    return storedActivity;
  }

  addRoute(route: StandInRoute): StoredRoute {
    const storedRoute = { ...route, id: createId(), updatedAt: new Date() };
    this.routes.set(storedRoute.id, storedRoute);
    return storedRoute;
  }

  /** Invalidates the previous access token and refresh token. */
  issueGrant(scopes: string[], expiresAtMs: number): Grant {
    this.grant = {
      accessToken: randomUUID(),
      refreshToken: randomUUID(),
      expiresAtMs,
      scopes,
    };
    return this.grant;
  }
}
