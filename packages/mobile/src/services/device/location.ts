// Interfaces for GPS fixes and for the permissions that recording needs.

import type { TrackPoint } from '@quadrello/shared';
import type { Unsubscribe } from './subscription';

export interface LocationFix extends TrackPoint {
  /** Null when the receiver reports no speed. */
  speedMps: number | null;
}

export type LocationFailure =
  'permissionDenied' | 'servicesOff' | 'unavailable';

export interface LocationService {
  /** Delivers about one fix per second until unsubscribed. */
  watchPosition(
    onFix: (fix: LocationFix) => void,
    onFailure: (failure: LocationFailure) => void
  ): Unsubscribe;
}

/**
 * `requestable` means that the system prompt may still appear; after `denied`
 * only the system settings can grant access.
 */
export type LocationAccess =
  'granted' | 'requestable' | 'denied' | 'approximate' | 'servicesOff';

export interface PermissionService {
  /** Shows no prompt and reads no position. */
  getLocationAccess(): Promise<LocationAccess>;
  /** Resolves to `denied`, not `requestable`, when the user declines. */
  requestLocationAccess(): Promise<LocationAccess>;
  hasNotificationPermission(): Promise<boolean>;
  requestNotificationPermission(): Promise<boolean>;
  openAppSettings(): Promise<void>;
  /** Opens the system's location switch, or the closest page that it allows. */
  openLocationSettings(): Promise<void>;
}
