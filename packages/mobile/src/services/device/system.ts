// Interfaces for the state of the operating system: time, network, app
// lifecycle, links, locale and screen.

import type { Unsubscribe } from './subscription';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
  /** Calls `callback` once after `delayMs`, unless unsubscribed before. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface DeepLinks {
  /** Resolves to the link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
  /** Opens `url` in the system browser. */
  openUrl(url: string): Promise<void>;
}

export interface LocaleSettings {
  /** BCP 47 tags in order of preference. */
  languageTags: string[];
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  /** An IANA name. */
  timeZone: string;
  usesMetricSystem: boolean;
  uses24HourClock: boolean;
}

export interface DeviceLocale {
  getSettings(): LocaleSettings;
}

export interface KeepAwake {
  /** Keeps the screen on until unsubscribed. */
  keepScreenOn(): Unsubscribe;
}
