// A clock that moves only when it is advanced.

import type { Clock, Unsubscribe } from '@quadrello/mobile/src/services/device';

const DEFAULT_TIME_MS = Date.parse('2026-06-15T10:00:00Z');

interface Timer {
  dueTimeMs: number;
  callback: () => void;
}

export class ManualClock implements Clock {
  /** Ordered by due time, then by creation. */
  private timers: Timer[] = [];

  constructor(private timeMs = DEFAULT_TIME_MS) {}

  getTimeMs(): number {
    return this.timeMs;
  }

  startTimer(callback: () => void, delayMs: number): Unsubscribe {
    const timer = { dueTimeMs: this.timeMs + Math.max(0, delayMs), callback };
    this.timers.push(timer);
    this.timers.sort((first, second) => first.dueTimeMs - second.dueTimeMs);
    return () => {
      this.timers = this.timers.filter(other => other !== timer);
    };
  }

  /** Fires each timer that becomes due, with the clock at its due time. */
  advanceTime(durationMs: number): void {
    const endTimeMs = this.timeMs + durationMs;
    while (this.timers.length > 0 && this.timers[0].dueTimeMs <= endTimeMs) {
      const [timer] = this.timers.splice(0, 1);
      this.timeMs = timer.dueTimeMs;
      timer.callback();
    }
    this.timeMs = endTimeMs;
  }
}
