// Operating system state that the caller sets: network, app lifecycle, links,
// locale and screen.

import type {
  AppLifecycle,
  Connectivity,
  DeepLinks,
  DeviceLocale,
  KeepAwake,
  LocaleSettings,
  Unsubscribe,
} from '@quadrello/mobile/src/services/device';
import { Emitter } from './emitter';

export class FakeConnectivity implements Connectivity {
  private hasConnection = true;
  private readonly changes = new Emitter<boolean>();

  isOnline(): boolean {
    return this.hasConnection;
  }

  onChange(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.hasConnection);
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    if (isOnline !== this.hasConnection) {
      this.hasConnection = isOnline;
      this.changes.emit(isOnline);
    }
  }
}

export class FakeAppLifecycle implements AppLifecycle {
  private isActive = true;
  private readonly changes = new Emitter<boolean>();

  isForeground(): boolean {
    return this.isActive;
  }

  onChange(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  setForeground(isForeground: boolean): void {
    if (isForeground !== this.isActive) {
      this.isActive = isForeground;
      this.changes.emit(isForeground);
    }
  }
}

export class FakeDeepLinks implements DeepLinks {
  initialUrl: string | null = null;
  /** The URLs that the app opened in the system browser. */
  readonly openedUrls: string[] = [];
  private readonly incomingUrls = new Emitter<string>();

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  onUrl(listener: (url: string) => void): Unsubscribe {
    return this.incomingUrls.subscribe(listener);
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  /** Delivers `url` to the running app. */
  emitUrl(url: string): void {
    this.incomingUrls.emit(url);
  }
}

export class FakeDeviceLocale implements DeviceLocale {
  settings: LocaleSettings = {
    languageTags: ['en-GB'],
    countryCode: 'GB',
    timeZone: 'UTC',
    usesMetricSystem: true,
    uses24HourClock: true,
  };

  getSettings(): LocaleSettings {
    return this.settings;
  }
}

export class FakeKeepAwake implements KeepAwake {
  private readonly locks = new Set<symbol>();

  get isScreenKeptOn(): boolean {
    return this.locks.size > 0;
  }

  keepScreenOn(): Unsubscribe {
    const lock = Symbol('wake lock');
    this.locks.add(lock);
    return () => {
      this.locks.delete(lock);
    };
  }
}
