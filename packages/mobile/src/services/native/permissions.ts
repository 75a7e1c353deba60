// Location and notification permissions through react-native-permissions.

import {
  checkNotifications,
  openSettings,
  requestNotifications,
} from 'react-native-permissions';
import type { PermissionService } from '../device';
import {
  getLocationAccess,
  openLocationSettings,
  requestLocationAccess,
} from './locationAccess';

export const permissions: PermissionService = {
  getLocationAccess,
  requestLocationAccess,
  openLocationSettings,
  async hasNotificationPermission() {
    const { status } = await checkNotifications();
    return status === 'granted';
  },
  async requestNotificationPermission() {
    const { status } = await requestNotifications(['alert', 'sound']);
    return status === 'granted';
  },
  openAppSettings: () => openSettings('application'),
};
