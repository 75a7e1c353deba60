// The options that all Android notifications of the app share.

import {
  AndroidVisibility,
  type NotificationAndroid,
} from '@notifee/react-native';
import { LIGHT_COLORS } from '@quadrello/shared';

export const ANDROID_NOTIFICATION_DEFAULTS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: LIGHT_COLORS.accent,
  visibility: AndroidVisibility.PUBLIC,
  // Without this action a tap does not open the app.
  pressAction: { id: 'default' },
};
