// A watch for the preview and the tests. It speaks the watch protocol with the
// phone, records from the same GPS stand-in and uploads to the API.

import type { Unsubscribe } from '@quadrello/mobile/src/services/device';
import {
  accumulateTrack,
  encodeApiSegments,
  filterTrack,
  isRideUnderway,
  MAX_WATCH_MESSAGE_SAMPLE_COUNT,
  resolveJointState,
  stripHeartRate,
  type LiveRide,
  type LiveRideState,
  type RideUpload,
  type TrackSegment,
} from '@quadrello/shared';
import type { StandIns } from '../standIns';
import { PhoneLink, type ReplyOf } from './phoneLink';

export const WATCH_HEART_RATE_BPM = 142;

interface WatchRide {
  id: string;
  jointId: string;
  state: LiveRideState;
  stateChangedAtMs: number;
  segments: TrackSegment[];
}

export class WatchStandIn {
  readonly link: PhoneLink;
  ride: WatchRide | null = null;
  private session: ReplyOf<'session'> | null = null;
  private lastSync: ReplyOf<'sync'> | null = null;
  private unsentHeartRates: { t: string; hr: number }[] = [];
  private stopLocation?: Unsubscribe;

  constructor(private readonly device: StandIns) {
    this.link = new PhoneLink(device.watchConnection);
  }

  async signIn(): Promise<void> {
    this.session = await this.link.sendRequest({ type: 'session' });
    await this.sync();
  }

  /** Joins the phone's ride when one is underway. */
  async startRide(): Promise<void> {
    await this.sync();
    const id = this.device.generateId();
    const phoneRide = this.lastSync?.ride;
    const jointId =
      phoneRide && isRideUnderway(phoneRide.state) ? phoneRide.jointId : id;
    this.ride = {
      id,
      jointId,
      state: 'paused',
      stateChangedAtMs: 0,
      segments: [],
    };
    await this.chooseState('recording');
  }

  /** The rider presses Pause, Resume, Stop, Save or Discard on the watch. */
  async chooseState(state: LiveRideState): Promise<void> {
    await this.enterState(state, 0);
    await this.sync();
  }

  /** One exchange of the periodic sync. It does nothing while out of range. */
  async sync(): Promise<void> {
    if (!this.session || !this.link.isInRange) {
      return;
    }
    const ride = this.getLiveRide();
    this.lastSync = await this.link.sendRequest({
      type: 'sync',
      userId: this.session.userId,
      ride,
      heartRates: this.unsentHeartRates.splice(
        0,
        MAX_WATCH_MESSAGE_SAMPLE_COUNT
      ),
    });
    const phoneRide = this.lastSync.ride;
    if (ride && phoneRide) {
      await this.enterState(
        resolveJointState(ride, phoneRide),
        phoneRide.stateAgeS
      );
    }
  }

  private getLiveRide(): LiveRide | null {
    if (!this.ride) {
      return null;
    }
    const { jointId, state, stateChangedAtMs, segments } = this.ride;
    const { distanceM, durationMs } = accumulateTrack(
      filterTrack(segments)
    ).totals;
    const stateAgeS = (this.device.clock.getTimeMs() - stateChangedAtMs) / 1000;
    return {
      jointId,
      state,
      stateAgeS,
      distanceM,
      durationS: durationMs / 1000,
    };
  }

  private async enterState(
    state: LiveRideState,
    stateAgeS: number
  ): Promise<void> {
    const { ride } = this;
    if (!ride || ride.state === state) {
      return;
    }
    ride.state = state;
    ride.stateChangedAtMs = this.device.clock.getTimeMs() - stateAgeS * 1000;
    this.stopLocation?.();
    if (state === 'recording') {
      this.recordSegment(ride);
    } else if (state === 'saved') {
      await this.deliverRide(ride);
    }
  }

  private recordSegment(ride: WatchRide): void {
    const segment: TrackSegment = [];
    const hr = WATCH_HEART_RATE_BPM;
    ride.segments.push(segment);
    this.stopLocation = this.device.location.watchPosition(
      fix => {
        segment.push({ ...fix, hr });
        this.unsentHeartRates.push({
          t: new Date(fix.timeMs).toISOString(),
          hr,
        });
      },
      // An emitted failure is that of the phone's receiver.
      () => undefined
    );
  }

  private async deliverRide({
    id,
    jointId,
    segments,
  }: WatchRide): Promise<void> {
    if (!this.session) {
      throw new Error('The watch must sign in before it saves a ride');
    }
    const isHeartRateAllowed = this.lastSync?.settings.hrUploadAllowed;
    const upload: RideUpload = {
      id,
      source: 'watch',
      title: '',
      deviceId: 'watch-stand-in',
      segments: encodeApiSegments(
        isHeartRateAllowed ? segments : stripHeartRate(segments)
      ),
    };
    const response = await this.device.fetch(
      `${this.device.buildInfo.serverUrl}/api/rides`,
      {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${this.session.sessionToken}`,
          'Content-Type': 'application/json',
        },
        body: JSON.stringify(upload),
      }
    );
    if (!response.ok) {
      throw new Error(
        `POST /rides returned ${response.status}: ${await response.text()}`
      );
    }
    if (this.link.isInRange) {
      await this.link.sendWorkout(this.session.userId, jointId, segments);
    }
  }
}
