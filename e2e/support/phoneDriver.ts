// Drives the phone page of the preview. For anything else, a test reaches the
// stand-ins with `page.evaluate(() => window.phone.device...)`.

import type { FileChooser, Locator, Page } from '@playwright/test';
import type {
  NotificationContent,
  VibrationPattern,
  Workout,
} from '@quadrello/mobile/src/services/device';
import { APP_LINKS, type TrackPoint } from '@quadrello/shared';
import {
  encodeLaunchOptions,
  type LaunchOptions,
} from '../../dev/preview/phone/launchOptions';
import type { PhoneSettings } from '../../dev/preview/phone/settings';
import { PREVIEW_PATH, type DevApiClient } from '../../dev/stack/devApi';
import { MapDriver } from './mapDriver';

/** The simulated time after which playback lets the app render. */
const PLAYBACK_STEP_MS = 120_000;

export class PhoneDriver {
  readonly map: MapDriver;

  constructor(
    readonly page: Page,
    private readonly devApi: DevApiClient,
    private readonly defaultSettings: Partial<PhoneSettings>
  ) {
    this.map = new MapDriver(page);
  }

  /** Starts the app signed out. */
  open(settings?: Partial<PhoneSettings>, launchUrl?: string): Promise<void> {
    return this.launchApp({
      launchUrl,
      settings: { ...this.defaultSettings, ...settings },
    });
  }

  /** Starts the app from a sign-in link and waits for the Map screen. */
  async openSignedIn(
    { email }: { email: string },
    settings?: Partial<PhoneSettings>
  ): Promise<void> {
    const token = await this.devApi.createSignInToken(email);
    const [tilesResponse] = await Promise.all([
      this.page.waitForResponse(/\/api\/tiles(\?|$)/),
      this.open(settings, `${APP_LINKS.signIn}#token=${token}`),
    ]);
    await tilesResponse.finished();
    await this.map.waitForMap();
  }

  /** Ends the app without warning and starts it on the same storage. */
  async reload(settings?: Partial<PhoneSettings>): Promise<void> {
    await this.page.evaluate(() => window.phone.saveState());
    await this.launchApp({ settings });
  }

  /** `languageTag` and `textScale` need `reload` instead. */
  updateSettings(
    settings: Partial<Omit<PhoneSettings, 'languageTag' | 'textScale'>>
  ): Promise<void> {
    return this.page.evaluate(
      changes => window.phone.updateSettings(changes),
      settings
    );
  }

  setForeground(isForeground: boolean): Promise<void> {
    return this.page.evaluate(
      value => window.phone.device.appLifecycle.setForeground(value),
      isForeground
    );
  }

  openLink(url: string): Promise<void> {
    return this.page.evaluate(
      link => window.phone.device.deepLinks.emitUrl(link),
      url
    );
  }

  advanceTime(durationMs: number): Promise<void> {
    return this.page.evaluate(
      value => window.phone.device.clock.advanceTime(value),
      durationMs
    );
  }

  /**
   * Waits until the app watches the location, then delivers all `points`. Their
   * times are shifted to the app's clock, which advances with them.
   */
  async playPoints(points: TrackPoint[]): Promise<void> {
    await this.page.waitForFunction(
      () => window.phone.device.location.isWatched
    );
    await this.page.evaluate(
      async ({ trackPoints, stepMs }) => {
        const { playback } = window.phone;
        playback.loadTrack(trackPoints);
        playback.play();
        while (playback.isDelivering) {
          playback.advanceTime(stepMs);
          await new Promise(resolve => setTimeout(resolve));
        }
      },
      { trackPoints: points, stepMs: PLAYBACK_STEP_MS }
    );
  }

  /** Clicks `trigger` and chooses `files` in the picker that it opens. */
  async pickFiles(
    trigger: Locator,
    files: Parameters<FileChooser['setFiles']>[0]
  ): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      trigger.click(),
    ]);
    await fileChooser.setFiles(files);
  }

  getTimeMs(): Promise<number> {
    return this.page.evaluate(() => window.phone.device.clock.getTimeMs());
  }

  isLocationWatched(): Promise<boolean> {
    return this.page.evaluate(() => window.phone.device.location.isWatched);
  }

  getAlerts(): Promise<NotificationContent[]> {
    return this.page.evaluate(() => window.phone.device.notifications.alerts);
  }

  getRideNotification(): Promise<NotificationContent | null> {
    return this.page.evaluate(
      () => window.phone.device.notifications.rideNotification
    );
  }

  getVibrations(): Promise<VibrationPattern[]> {
    return this.page.evaluate(() => window.phone.device.haptics.vibrations);
  }

  getWorkouts(): Promise<Workout[]> {
    return this.page.evaluate(() => window.phone.device.healthStore.workouts);
  }

  private async launchApp(options: LaunchOptions): Promise<void> {
    await this.page.goto(
      `${PREVIEW_PATH}phone.html${encodeLaunchOptions(options)}`
    );
    await this.page.waitForFunction(() => 'phone' in window);
  }
}
