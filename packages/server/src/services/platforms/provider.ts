// The interface that each connected platform implements.

import type { SkipReason, TrackPoint } from '@quadrello/shared';
import type { RouteResult } from '../parsing/parseRoute';

export interface PlatformTokens {
  accessToken: string;
  /** Null when accessToken does not expire. */
  renewal: { refreshToken: string; expiresAtMs: number } | null;
}

export interface PlatformGrant {
  /** The rider's id at the platform. */
  accountId: string;
  tokens: PlatformTokens;
  /** The granted scopes, when the token response lists them. */
  scope?: string;
}

export interface PlatformAccess {
  accountId: string;
  accessToken: string;
}

/** An activity or a route as the platform lists it. */
export interface ListedItem {
  externalId: string;
  name: string;
  /** Null for a route. */
  startedAt: Date | null;
  /** Changes when a route is edited. Null for an activity. */
  version: string | null;
  /** Set when the list entry shows that the item must not be imported. */
  skipReason: SkipReason | null;
}

export interface ItemPage {
  items: ListedItem[];
  isLastPage: boolean;
}

export interface PlatformOAuth {
  requiredScopes: readonly string[];
  buildAuthorizationUrl(redirectUri: string, state: string): string;
  exchangeCode(redirectUri: string, code: string): Promise<PlatformGrant>;
  /** Absent when the platform's tokens do not expire. */
  refreshTokens?(refreshToken: string): Promise<PlatformTokens>;
  revokeTokens(tokens: PlatformTokens): Promise<void>;
}

/** Requests reject with a PlatformError. Page numbers start at 1. */
export interface PlatformProvider {
  oauth: PlatformOAuth;
  /** Lists the most recent activities first. */
  listActivities(access: PlatformAccess, pageNumber: number): Promise<ItemPage>;
  listRoutes(access: PlatformAccess, pageNumber: number): Promise<ItemPage>;
  /** Returns unfiltered points. A missing time or coordinate is NaN. */
  fetchTrack(access: PlatformAccess, item: ListedItem): Promise<TrackPoint[]>;
  fetchRoute(access: PlatformAccess, item: ListedItem): Promise<RouteResult>;
}
