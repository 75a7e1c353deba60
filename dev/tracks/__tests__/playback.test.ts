// Tests of the GPS playback.

import { getDistanceM, offsetPosition } from '@quadrello/shared';
import { beforeEach, expect, it, vi } from 'vitest';
import { ManualClock } from '../../standIns/clock';
import { FakeLocation } from '../../standIns/location';
import { Playback } from '../playback';
import { buildTrackPoints } from '../sampleLine';

const START_TIME_MS = 1_000_000;
const START = { lat: 41.9, lon: -87.7 };
const POINTS = buildTrackPoints([START, offsetPosition(START, 1000, 0)], {
  intervalS: 5,
});

let clock;
let playback;
let fixes;
let stopWatching;

function getPositions(points) {
  return points.map(({ lat, lon }) => ({ lat, lon }));
}

beforeEach(() => {
  const location = new FakeLocation();
  fixes = [];
  stopWatching = location.watchPosition(fix => fixes.push(fix), vi.fn());
  clock = new ManualClock(START_TIME_MS);
  playback = new Playback(clock, location);
  playback.loadTrack(POINTS);
  playback.play();
});

it('delivers every position unchanged', () => {
  playback.advanceTime(Infinity);
  expect(getPositions(fixes)).toEqual(getPositions(POINTS));
});

it('keeps the intervals when the clock advances in uneven steps', () => {
  while (playback.isPlaying) {
    playback.advanceTime(777);
  }
  expect(fixes.map(fix => fix.timeMs - START_TIME_MS - 1000)).toEqual(
    POINTS.map(point => point.timeMs)
  );
});

it('stops advancing the clock at the last point', () => {
  playback.advanceTime(Infinity);
  expect(clock.getTimeMs()).toBe(fixes.at(-1).timeMs);
});

it('skips no point while the location is not watched', () => {
  stopWatching();
  playback.advanceTime(60_000);
  expect(playback.nextIndex).toBe(0);
});

it('moves more than 60 m from the track while off route', () => {
  playback.advanceTime(60_000);
  playback.isOffRoute = true;
  playback.advanceTime(11_000);
  const distancesM = POINTS.map(point => getDistanceM(point, fixes.at(-1)));
  expect(Math.min(...distancesM)).toBeGreaterThan(60);
});

it('delivers the remaining points after returning to the route', () => {
  playback.isOffRoute = true;
  playback.advanceTime(60_000);
  playback.isOffRoute = false;
  playback.advanceTime(Infinity);
  expect(getPositions(fixes)).toEqual(
    expect.arrayContaining(getPositions(POINTS))
  );
});
