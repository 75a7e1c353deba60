// The ride's Live Activity.

import { NativeModules } from 'react-native';
import type { NotificationContent } from '../device';

/** Implemented by RideActivityModule.swift. */
interface RideActivityModule {
  startActivity(title: string, body: string): Promise<void>;
  updateActivity(title: string, body: string): Promise<void>;
  endActivities(): Promise<void>;
}

const rideActivity: RideActivityModule = NativeModules.RideActivityModule;

export async function startOngoingNotification(
  content: NotificationContent
): Promise<void> {
  await rideActivity.endActivities();
  try {
    await rideActivity.startActivity(content.title, content.body);
  } catch {
    // The user can turn Live Activities off. Recording does not depend on
    // them, and iOS still shows its location indicator.
  }
}

export function updateOngoingNotification(
  content: NotificationContent
): Promise<void> {
  return rideActivity.updateActivity(content.title, content.body);
}

export function stopOngoingNotification(): Promise<void> {
  return rideActivity.endActivities();
}
