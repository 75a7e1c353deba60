// The location foreground service and its notification, through Notifee.

import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import type { NotificationContent } from '../device';
import { ANDROID_NOTIFICATION_DEFAULTS } from './androidNotificationDefaults';
import { beginServiceTask } from './backgroundTasks';

const NOTIFICATION_ID = 'ride';
const CHANNEL_ID = 'ride';

/** Null while the service is not running. */
let endServiceTask: (() => void) | null = null;

async function displayNotification(
  content: NotificationContent
): Promise<void> {
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title: content.title,
    // Notifee renders HTML, and `body` can contain text from a route file.
    body: escapeHtml(content.body),
    android: {
      ...ANDROID_NOTIFICATION_DEFAULTS,
      channelId: CHANNEL_ID,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
      autoCancel: false,
      ongoing: true,
      onlyAlertOnce: true,
    },
  });
}

export async function startOngoingNotification(
  content: NotificationContent
): Promise<void> {
  // The lock screen can hide notifications of a lower importance.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: content.channelName,
    importance: AndroidImportance.DEFAULT,
    badge: false,
    vibration: false,
  });
  endServiceTask ??= beginServiceTask();
  try {
    await displayNotification(content);
  } catch (error) {
    await stopOngoingNotification();
    throw error;
  }
}

export async function updateOngoingNotification(
  content: NotificationContent
): Promise<void> {
  if (endServiceTask !== null) {
    await displayNotification(content);
  }
}

export async function stopOngoingNotification(): Promise<void> {
  endServiceTask?.();
  endServiceTask = null;
  await notifee.stopForegroundService();
  await notifee.cancelNotification(NOTIFICATION_ID);
}
