// The preview phone: its stand-ins, settings, running clock and GPS playback.
// The panel and the tests control it through `window.phone`.

import { createStandIns, type StandIns } from '../../standIns';
import { ManualClock } from '../../standIns/clock';
import { Emitter } from '../../standIns/emitter';
import { FakePushChannel } from '../../standIns/pushChannel';
import { Playback } from '../../tracks/playback';
import { WatchStandIn } from '../../watch/watchStandIn';
import type { NamedTrack } from '../../demo/content';
import { findVisibleMap, type PreviewMap } from '../map/previewMap';
import { encodeLaunchOptions, type LaunchOptions } from './launchOptions';
import type { PhoneStorage } from './phoneStorage';
import {
  applySettings,
  DEFAULT_SETTINGS,
  type PhoneSettings,
} from './settings';

declare global {
  interface Window {
    /** Set by the phone page once the app has started. */
    phone: Phone;
  }
}

const TICK_INTERVAL_MS = 100;
const MAX_ACCELERATED_TICK_MS = 500;

export class Phone {
  readonly device: StandIns;
  readonly playback: Playback;
  readonly watch: WatchStandIn;
  /** Its messages reach the app in addition to those of the real channel. */
  readonly pushChannel = new FakePushChannel();
  /** Emits after every clock tick and every change of the settings. */
  readonly changes = new Emitter<Phone>();
  settings: PhoneSettings;
  /** The name of the loaded track, or null when none is loaded. */
  trackName: string | null = null;
  private lastTickTimeMs = Date.now();

  constructor(
    readonly storage: PhoneStorage,
    initialSettings: Partial<PhoneSettings>
  ) {
    this.device = createStandIns({
      fetch: (url, init) => fetch(url, init),
      serverUrl: location.origin,
      storage,
      clock: new ManualClock(
        this.lastTickTimeMs + (storage.readState('clockOffsetMs') ?? 0)
      ),
    });
    this.settings = {
      ...DEFAULT_SETTINGS,
      ...storage.readState('settings'),
      ...initialSettings,
    };
    applySettings(this.device, this.settings);
    this.playback = new Playback(this.device.clock, this.device.location);
    this.watch = new WatchStandIn(this.device);
    const track = storage.readState('track');
    if (track) {
      this.loadTrack(track, storage.readState('trackIndex'));
    }
    setInterval(() => this.handleTick(), TICK_INTERVAL_MS);
  }

  updateSettings(changes: Partial<PhoneSettings>): void {
    this.readPromptResult();
    this.settings = { ...this.settings, ...changes };
    applySettings(this.device, this.settings);
    this.changes.emit(this);
  }

  loadTrack(track: NamedTrack, nextIndex = 0): void {
    this.trackName = track.name;
    this.playback.loadTrack(track.points, nextIndex);
    this.storage.writeState('track', track);
  }

  findVisibleMap(): PreviewMap | undefined {
    return findVisibleMap();
  }

  /** Resolves once a reload would find the current state. */
  saveState(): Promise<void> {
    const { storage, device, playback } = this;
    this.readPromptResult();
    storage.writeState('settings', this.settings);
    storage.writeState('trackIndex', playback.nextIndex);
    storage.writeState(
      'clockOffsetMs',
      device.clock.getTimeMs() - this.lastTickTimeMs
    );
    return storage.waitForWrites();
  }

  /** Ends the app's process without warning and starts it again. */
  async restartApp(options: LaunchOptions = {}): Promise<void> {
    await this.saveState();
    location.replace(encodeLaunchOptions(options));
  }

  /** The app's permission prompt changes the location access. */
  private readPromptResult(): void {
    this.settings.locationAccess = this.device.permissions.locationAccess;
  }

  private handleTick(): void {
    const elapsedMs = Math.max(0, Date.now() - this.lastTickTimeMs);
    this.lastTickTimeMs += elapsedMs;
    if (this.playback.isDelivering) {
      // Without the limit, a slow tick would make the next one slower still.
      this.playback.advanceTime(
        Math.min(elapsedMs, MAX_ACCELERATED_TICK_MS) *
          this.settings.playbackSpeed
      );
    } else {
      this.device.clock.advanceTime(elapsedMs);
    }
    void this.saveState();
    this.changes.emit(this);
  }
}
