// Posts an alert, such as a new tile, as a local notification through Notifee.

import notifee, { AndroidImportance } from '@notifee/react-native';
import type { NotificationContent } from '../device';
import { ANDROID_NOTIFICATION_DEFAULTS } from './androidNotificationDefaults';

const ALERT_ID = 'alert';

export async function showAlert(content: NotificationContent): Promise<void> {
  // Renames an existing channel, and does nothing on iOS.
  await notifee.createChannel({
    id: ALERT_ID,
    name: content.channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id: ALERT_ID,
    title: content.title,
    body: content.body,
    android: { ...ANDROID_NOTIFICATION_DEFAULTS, channelId: ALERT_ID },
    ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
  });
}
