// Tests the stored form of a track.

import { filterTrack } from '@quadrello/shared';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { decodeTrack, encodeTrack } from '../trackCodec';

function createDecimalArbitrary(min, max, scale) {
  return fc
    .integer({ min: min * scale, max: max * scale })
    .map(value => value / scale);
}

const pointArbitrary = fc.record({
  timeMs: fc.integer({ min: 0, max: Date.UTC(9998, 0) }),
  lat: createDecimalArbitrary(-85, 85, 1e6),
  lon: createDecimalArbitrary(-180, 180, 1e6),
  accuracyM: fc.option(createDecimalArbitrary(0, 50, 100), { nil: undefined }),
  hr: fc.option(fc.nat(300), { nil: undefined }),
});

it('restores every field of every point', () => {
  fc.assert(
    fc.property(fc.array(fc.array(pointArbitrary)), rawSegments => {
      const segments = filterTrack(rawSegments);

      expect(decodeTrack(encodeTrack(segments))).toEqual(segments);
    })
  );
});

it('needs at most 16 bytes per point when every field is noisy', () => {
  const fraction = fc.noBias(createDecimalArbitrary(0, 1, 1e9));
  const noiseSamples = fc.sample(
    fc.array(fraction, { minLength: 5, maxLength: 5 }),
    3600
  );
  const points = noiseSamples.map((noise, index) => ({
    timeMs: Date.UTC(2026, 4) + index * 1000 + Math.round(noise[0] * 500),
    lat: 48 + (index + noise[1]) * 1e-4,
    lon: 11 + (index + noise[2]) * 1e-4,
    accuracyM: 3 + noise[3] * 40,
    hr: 100 + Math.round(noise[4] * 80),
  }));

  const { byteLength } = encodeTrack(filterTrack([points]));

  expect(byteLength / points.length).toBeLessThanOrEqual(16);
});
