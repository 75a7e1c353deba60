// Starts all effects. They live as long as the process.

import { startOfflineCacheWrites } from '../offlineCache';
import type { EffectContext } from '../types';
import { startDeepLinkEffects } from './deepLinks';
import { startDeviceEffects } from './device';
import { startRecordingEffects } from './recording';
import { startRideNotificationEffect } from './rideNotification';
import { startSessionEffects } from './session';
import { startWatchEffects } from './watch';

export function startEffects(context: EffectContext): void {
  startDeviceEffects(context);
  startSessionEffects(context);
  startOfflineCacheWrites(context);
  startRecordingEffects(context);
  startRideNotificationEffect(context);
  startDeepLinkEffects(context);
  startWatchEffects(context);
}
