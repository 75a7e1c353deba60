// The app's store on stand-ins and the in-memory backend, without a screen.

import { setImmediate } from 'node:timers/promises';
import { FakeBackend } from '@quadrello/dev/backend';
import { createStandIns } from '@quadrello/dev/standIns';
import { ManualClock } from '@quadrello/dev/standIns/clock';
import { FakePushChannel } from '@quadrello/dev/standIns/pushChannel';
import { createStorageContents } from '@quadrello/dev/standIns/storage';
import { APP_LINKS } from '@quadrello/shared';
import { createAppServices } from '../../services/appServices';
import { createAppStore } from '../../store';
import { saveRide, stopRide } from '../../store/thunks/rideControls';
import { startRecording } from '../../store/thunks/rideStart';
import { sendSignInLink } from '../../store/thunks/signIn';

export const EMAIL = 'rider@example.com';

// redux-persist writes one slice per timer tick.
const PERSIST_DELAY_MS = 20;

jest.useFakeTimers({
  doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
});

class TestPhone {
  backend = new FakeBackend(() => this.device.clock.getTimeMs());

  get state() {
    return this.store.getState();
  }

  get serverRides() {
    return this.backend.getAccount(EMAIL).rides.map(({ ride }) => ride);
  }

  get rideFilePaths() {
    return [...this.device.storage.files.keys()].filter(path =>
      path.endsWith('.jsonl')
    );
  }

  /**
   * Starts a new process on a copy of the storage, without letting the previous
   * one finish. `prepareDevice` runs before the store is created.
   */
  async launchApp(prepareDevice?) {
    this.device?.connectivity.setOnline(false);
    this.device = createStandIns({
      fetch: this.backend.fetch,
      storage: createStorageContents(this.device?.storage),
      clock: new ManualClock(this.device?.clock.getTimeMs()),
    });
    prepareDevice?.(this.device);
    this.services = {
      ...createAppServices({ ...this.device, MapView: jest.fn(() => null) }),
      pushChannel: new FakePushChannel(),
    };
    this.store = createAppStore(this.services);
    await this.waitUntilIdle();
  }

  async waitUntilIdle() {
    let previousState;
    do {
      previousState = this.state;
      await setImmediate();
      jest.advanceTimersByTime(PERSIST_DELAY_MS);
      await setImmediate();
    } while (this.state !== previousState);
  }

  async dispatchAction(action) {
    const result = this.store.dispatch(action);
    await Promise.allSettled([result, this.waitUntilIdle()]);
    return result;
  }

  async advanceTime(durationMs) {
    this.device.clock.advanceTime(durationMs);
    await this.waitUntilIdle();
  }

  async setOnline(isOnline) {
    this.device.connectivity.setOnline(isOnline);
    await this.waitUntilIdle();
  }

  async setForeground(isForeground) {
    this.device.appLifecycle.setForeground(isForeground);
    await this.waitUntilIdle();
  }

  async openLink(url) {
    this.device.deepLinks.emitUrl(url);
    await this.waitUntilIdle();
  }

  async signIn(email = EMAIL) {
    await this.dispatchAction(sendSignInLink(email));
    await this.openLink(
      `${APP_LINKS.signIn}#token=${this.backend.getLinkToken(email)}`
    );
  }

  /** Has the server revoke the session, and the app make a request. */
  async revokeSession() {
    this.backend.revokeSessions();
    await this.setOnline(false);
    await this.setOnline(true);
  }

  /**
   * Delivers `points` from one second from now, advancing the clock.
   * `fixTimeOffsetMs` is the receiver's time minus the phone's.
   */
  async playPoints(points, fixTimeOffsetMs = 0) {
    const { clock, location } = this.device;
    points.forEach((point, index) => {
      clock.advanceTime(
        index === 0 ? 1000 : point.timeMs - points[index - 1].timeMs
      );
      location.emitFix({
        speedMps: null,
        ...point,
        timeMs: clock.getTimeMs() + fixTimeOffsetMs,
      });
    });
    await this.waitUntilIdle();
  }

  async startRide(points = []) {
    await this.dispatchAction(startRecording());
    await this.playPoints(points);
  }

  /** Records and saves a ride, and returns its id. */
  async recordRide(points) {
    await this.startRide(points);
    return this.finishAndSave();
  }

  async finishAndSave() {
    const { id } = this.state.recording.ride;
    await this.dispatchAction(stopRide());
    await this.dispatchAction(saveRide());
    return id;
  }

  countRequests(route) {
    return this.backend.requestedRoutes.filter(requested => requested === route)
      .length;
  }
}

export async function createTestPhone(prepareDevice?) {
  const phone = new TestPhone();
  await phone.launchApp(prepareDevice);
  return phone;
}

export async function createSignedInPhone(prepareDevice?) {
  const phone = await createTestPhone(prepareDevice);
  await phone.signIn();
  return phone;
}

export function disconnectDevice(device) {
  device.connectivity.setOnline(false);
}
