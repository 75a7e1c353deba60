// System permissions whose state and prompt answers are set by the caller.

import type {
  LocationAccess,
  PermissionService,
} from '@quadrello/mobile/src/services/device';

export class FakePermissions implements PermissionService {
  locationAccess: LocationAccess = 'granted';
  /** What the user chooses when `locationAccess` is `requestable`. */
  locationPromptAnswer: Exclude<LocationAccess, 'requestable'> = 'granted';
  areNotificationsAllowed = true;
  readonly openedSettings: ('app' | 'location')[] = [];

  async getLocationAccess(): Promise<LocationAccess> {
    return this.locationAccess;
  }

  async requestLocationAccess(): Promise<LocationAccess> {
    if (this.locationAccess === 'requestable') {
      this.locationAccess = this.locationPromptAnswer;
    }
    return this.locationAccess;
  }

  async hasNotificationPermission(): Promise<boolean> {
    return this.areNotificationsAllowed;
  }

  async requestNotificationPermission(): Promise<boolean> {
    return this.areNotificationsAllowed;
  }

  async openAppSettings(): Promise<void> {
    this.openedSettings.push('app');
  }

  async openLocationSettings(): Promise<void> {
    this.openedSettings.push('location');
  }
}
