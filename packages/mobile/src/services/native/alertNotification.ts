// Posts an alert, such as a new tile, as a local notification through Notifee.

import notifee, { AndroidImportance } from '@notifee/react-native';
import type { NotificationContent } from '../device';
import { ANDROID_NOTIFICATION_DEFAULTS } from './androidNotificationDefaults';

const ALERT_ID = 'alert';

let createdChannelName: string | null = null;

/** Renames an existing channel, and does nothing on iOS. */
async function createChannel(name: string): Promise<void> {
  await notifee.createChannel({
    id: ALERT_ID,
    name,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  createdChannelName = name;
}

export async function showAlert(content: NotificationContent): Promise<void> {
  // An await delays the alert until the caller has computed the next square.
  if (content.channelName !== createdChannelName) {
    await createChannel(content.channelName);
  }
  await notifee.displayNotification({
    id: ALERT_ID,
    title: content.title,
    body: content.body,
    android: { ...ANDROID_NOTIFICATION_DEFAULTS, channelId: ALERT_ID },
    ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
  });
}
