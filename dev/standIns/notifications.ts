// Notification and vibration services that record what the app posts.

import type {
  HapticsService,
  NotificationContent,
  NotificationService,
  VibrationPattern,
} from '@quadrello/mobile/src/services/device';

export class FakeNotifications implements NotificationService {
  /** Null while no ride notification is shown. */
  rideNotification: NotificationContent | null = null;
  readonly alerts: NotificationContent[] = [];
  /** While set, startRideNotification rejects with it. */
  startError: Error | null = null;

  async startRideNotification(content: NotificationContent): Promise<void> {
    if (this.startError) {
      throw this.startError;
    }
    this.rideNotification = content;
  }

  async updateRideNotification(content: NotificationContent): Promise<void> {
    this.rideNotification = content;
  }

  async stopRideNotification(): Promise<void> {
    this.rideNotification = null;
  }

  async showAlert(content: NotificationContent): Promise<void> {
    this.alerts.push(content);
  }
}

export class FakeHaptics implements HapticsService {
  readonly vibrations: VibrationPattern[] = [];

  vibrate(pattern: VibrationPattern): void {
    this.vibrations.push(pattern);
  }
}
