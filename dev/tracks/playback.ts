// Delivers a track as GPS fixes. Points keep their positions and the intervals
// between them, measured on the app's clock.

import {
  clampNumber,
  getDistanceM,
  interpolatePosition,
  type Position,
  type TrackPoint,
} from '@quadrello/shared';
import type { ManualClock } from '../standIns/clock';
import type { FakeLocation } from '../standIns/location';
import { DETOUR_LENGTH_M, findDetourEnd } from './detour';
import { DEFAULT_ACCURACY_M } from './sampleLine';

const FIX_INTERVAL_MS = 1000;
const DETOUR_STEP_M = 6;

export class Playback {
  points: TrackPoint[] = [];
  /** The index of the next point to deliver. */
  nextIndex = 0;
  isPlaying = false;
  /** While true, the rider leaves the track and waits beside it. */
  isOffRoute = false;
  private detourDistanceM = 0;
  private detourEnd: Position | null = null;
  private lastPosition: Position | null = null;
  /** The playback time since the last fix. */
  private waitedMs = 0;

  constructor(
    private readonly clock: ManualClock,
    private readonly location: FakeLocation
  ) {}

  /** Playback waits while the app does not watch the location. */
  get isDelivering(): boolean {
    return this.isPlaying && this.location.isWatched;
  }

  loadTrack(points: TrackPoint[], nextIndex = 0): void {
    this.pause();
    this.points = points;
    this.nextIndex = nextIndex;
    this.isOffRoute = false;
    this.detourDistanceM = 0;
    this.detourEnd = null;
    this.lastPosition = null;
    this.waitedMs = 0;
  }

  /** Starts from the beginning when the track has ended. */
  play(): void {
    if (this.nextIndex === this.points.length) {
      this.loadTrack(this.points);
    }
    this.isPlaying = this.points.length > 0;
  }

  pause(): void {
    this.isPlaying = false;
  }

  /**
   * Advances the clock by `durationMs` and delivers the fixes that become due.
   * Stops early when the track ends or the app stops watching.
   */
  advanceTime(durationMs: number): void {
    let remainingMs = durationMs;
    while (this.isDelivering && remainingMs > 0) {
      const dueInMs = Math.max(0, this.getNextIntervalMs() - this.waitedMs);
      const stepMs = Math.min(dueInMs, remainingMs);
      this.clock.advanceTime(stepMs);
      this.waitedMs += stepMs;
      remainingMs -= stepMs;
      if (stepMs === dueInMs) {
        this.deliverFix(
          this.isOnDetour() ? this.takeDetourStep() : this.takeTrackPoint()
        );
      }
    }
  }

  private isOnDetour(): boolean {
    return this.nextIndex > 0 && (this.isOffRoute || this.detourDistanceM > 0);
  }

  private getNextIntervalMs(): number {
    const { points, nextIndex } = this;
    return nextIndex === 0 || this.isOnDetour()
      ? FIX_INTERVAL_MS
      : points[nextIndex].timeMs - points[nextIndex - 1].timeMs;
  }

  private takeTrackPoint(): TrackPoint {
    const point = this.points[this.nextIndex];
    this.nextIndex++;
    this.isPlaying = this.nextIndex < this.points.length;
    this.detourEnd = null;
    return point;
  }

  private takeDetourStep(): Position {
    const start = this.points[this.nextIndex - 1];
    const stepM = this.isOffRoute ? DETOUR_STEP_M : -DETOUR_STEP_M;
    this.detourEnd ??= findDetourEnd(start, this.points);
    this.detourDistanceM = clampNumber(
      this.detourDistanceM + stepM,
      0,
      DETOUR_LENGTH_M
    );
    return interpolatePosition(
      start,
      this.detourEnd,
      this.detourDistanceM / DETOUR_LENGTH_M
    );
  }

  private deliverFix(point: Omit<TrackPoint, 'timeMs'>): void {
    const { lastPosition, waitedMs } = this;
    this.lastPosition = point;
    this.waitedMs = 0;
    this.location.emitFix({
      accuracyM: DEFAULT_ACCURACY_M,
      ...point,
      timeMs: this.clock.getTimeMs(),
      speedMps:
        lastPosition && waitedMs > 0
          ? getDistanceM(lastPosition, point) / (waitedMs / 1000)
          : null,
    });
  }
}
