// The device services that React Native provides without another library.

import { AppState, Linking, Platform, Vibration } from 'react-native';
import type {
  AppLifecycle,
  Clock,
  DeepLinks,
  HapticsService,
  VibrationPattern,
} from '../device';

/** Alternating pause and vibration durations. */
const ANDROID_VIBRATIONS_MS: Record<VibrationPattern, number[]> = {
  newTile: [0, 300],
  squareGrown: [0, 200, 100, 200, 100, 500],
  warning: [0, 600, 300, 600],
};

/** The delay before each vibration, whose duration iOS fixes at 400 ms. */
const IOS_VIBRATIONS_MS: Record<VibrationPattern, number[]> = {
  newTile: [0],
  squareGrown: [0, 500, 500],
  warning: [0, 900],
};

export const haptics: HapticsService = {
  vibrate(pattern) {
    const vibrationsMs =
      Platform.OS === 'ios' ? IOS_VIBRATIONS_MS : ANDROID_VIBRATIONS_MS;
    Vibration.vibrate(vibrationsMs[pattern]);
  },
};

export const clock: Clock = {
  getTimeMs: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

// iOS reports `inactive` while a system prompt covers the visible app.
export const appLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};

export const deepLinks: DeepLinks = {
  getInitialUrl: () => Linking.getInitialURL(),
  onUrl(listener) {
    const subscription = Linking.addEventListener('url', event =>
      listener(event.url)
    );
    return () => subscription.remove();
  },
  openUrl: url => Linking.openURL(url),
};
