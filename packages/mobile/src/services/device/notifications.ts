// Interfaces for local notifications and vibration. All text is translated.

export interface NotificationContent {
  title: string;
  body: string;
  /** The name of the Android notification channel in the system settings. */
  channelName: string;
}

export interface NotificationService {
  /**
   * Starts the location foreground service (Android) or the Live Activity
   * (iOS). Rejects only when recording could not continue with the screen off.
   */
  startRideNotification(content: NotificationContent): Promise<void>;
  updateRideNotification(content: NotificationContent): Promise<void>;
  /** Also removes a notification that an earlier process left behind. */
  stopRideNotification(): Promise<void>;
  /** Posts a notification with sound and vibration, replacing the last one. */
  showAlert(content: NotificationContent): Promise<void>;
}

export type VibrationPattern = 'newTile' | 'squareGrown' | 'warning';

export interface HapticsService {
  vibrate(pattern: VibrationPattern): void;
}
