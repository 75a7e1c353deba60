// Tests of the manual clock.

import { expect, it, vi } from 'vitest';
import { ManualClock } from '../clock';

it('fires timers in order, each at its due time', () => {
  const clock = new ManualClock(0);
  const firedTimesMs = [];
  for (const delayMs of [300, 100, 900]) {
    clock.startTimer(() => firedTimesMs.push(clock.getTimeMs()), delayMs);
  }
  clock.advanceTime(500);
  expect(firedTimesMs).toEqual([100, 300]);
});

it('fires a timer that another timer starts within the same advance', () => {
  const clock = new ManualClock(0);
  const callback = vi.fn();
  clock.startTimer(() => clock.startTimer(callback, 100), 100);
  clock.advanceTime(200);
  expect(callback).toHaveBeenCalledOnce();
});

it('does not fire a cancelled timer', () => {
  const clock = new ManualClock(0);
  const callback = vi.fn();
  const cancelTimer = clock.startTimer(callback, 100);
  cancelTimer();
  clock.advanceTime(100);
  expect(callback).not.toHaveBeenCalled();
});
