// Tests the preparation of a recording.

import { decodePolyline, MAX_RIDE_POINT_COUNT } from '@quadrello/shared';
import { expect, it } from 'vitest';
import {
  buildTrack,
  buildTrackWithTileCount,
} from '../../../__tests__/support/tracks';
import { prepareRecording } from '../prepareRecording';

function prepareFileRecording(fields) {
  return prepareRecording(
    { source: 'file', title: '', segments: buildTrack(), ...fields },
    { hrUploadAllowed: false }
  );
}

it('cuts the title to 80 characters', () => {
  expect(prepareFileRecording({ title: 'a'.repeat(81) }).title).toHaveLength(
    80
  );
});

it('returns null when only inaccurate points make the track long enough', () => {
  const [points] = buildTrack();
  const inaccuratePoints = points
    .slice(2)
    .map(point => ({ ...point, accuracyM: 51 }));
  const segments = [[...points.slice(0, 2), ...inaccuratePoints]];

  expect(prepareFileRecording({ segments })).toBeNull();
});

it('bounds the thumbnail of a track that jumps between two positions', () => {
  const [points] = buildTrack();
  const jumpingPoints = Array.from({ length: 50_000 }, (_, index) => ({
    timeMs: points.at(-1).timeMs + index * 1000,
    lat: 48 + (index % 2),
    lon: 11,
  }));

  const { polyline } = prepareFileRecording({
    segments: [points, jumpingPoints],
  });

  expect(decodePolyline(polyline).length).toBeLessThanOrEqual(2001);
});

it('accepts a track that crosses exactly 50,000 tiles', () => {
  const segments = buildTrackWithTileCount(50_000);

  expect(prepareFileRecording({ segments }).tileVisits).toHaveLength(50_000);
});

it('throws for more points than a ride may have', () => {
  const [[point]] = buildTrack();
  const segments = [Array(MAX_RIDE_POINT_COUNT + 1).fill(point)];

  expect(() => prepareFileRecording({ segments })).toThrow('500000 points');
});
