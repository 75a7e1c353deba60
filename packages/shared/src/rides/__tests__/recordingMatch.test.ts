import { describe, expect, it } from 'vitest';
import { getRideSource, isSameRide } from '../recordingMatch';

function buildRecording(source, startS, endS, fields = {}) {
  return {
    source,
    startedAtMs: startS * 1000,
    endedAtMs: endS * 1000,
    bridgedDistanceM: 10_000,
    externalId: null,
    ...fields,
  };
}

const PHONE_RECORDING = buildRecording('phone', 0, 1000);

describe('isSameRide', () => {
  it.each([
    [
      'a watch recording that overlaps by 80%',
      buildRecording('watch', 200, 1200),
    ],
    [
      'a short watch recording inside its time range',
      buildRecording('watch', 400, 500),
    ],
    ['a file that starts 60 s later', buildRecording('file', 60, 1060)],
    [
      'a file that is 2% shorter',
      buildRecording('file', 0, 1000, { bridgedDistanceM: 9800 }),
    ],
  ])('matches a phone recording with %s', (_description, other) => {
    expect(isSameRide(PHONE_RECORDING, other)).toBe(true);
  });

  it.each([
    [
      'a watch recording that overlaps by less than 80%',
      buildRecording('watch', 201, 1201),
    ],
    ['another phone recording', buildRecording('phone', 0, 1000)],
    ['a file that starts 61 s later', buildRecording('file', 61, 1000)],
    [
      'a file that is 3% shorter',
      buildRecording('file', 0, 1000, { bridgedDistanceM: 9700 }),
    ],
  ])('does not match a phone recording with %s', (_description, other) => {
    expect(isSameRide(PHONE_RECORDING, other)).toBe(false);
  });

  it('matches imports by externalId alone', () => {
    const fields = { externalId: '42' };
    expect(
      isSameRide(
        buildRecording('file', 0, 100, fields),
        buildRecording('platform', 9000, 9100, fields)
      )
    ).toBe(true);
  });
});

describe('getRideSource', () => {
  it('returns merged for phone and watch', () => {
    expect(getRideSource(['watch', 'file', 'phone'])).toBe('merged');
  });

  it('prefers a file to a platform', () => {
    expect(getRideSource(['platform', 'file'])).toBe('file');
  });
});
