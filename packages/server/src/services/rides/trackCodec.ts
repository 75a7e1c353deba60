// Stores a track as deflated JSON with one array per field. Times and positions
// are differences from the previous point, which compress to a few bytes.

import { constants, deflateSync, inflateSync } from 'node:zlib';
import { COORDINATE_SCALE, type TrackSegment } from '@quadrello/shared';

interface SegmentColumns {
  timeDeltasMs: number[];
  latDeltas: number[];
  lonDeltas: number[];
  accuraciesCm: (number | null)[];
  heartRates: (number | null)[];
}

const CM_PER_M = 100;

function encodeDeltas(values: number[], scale: number): number[] {
  const integers = values.map(value => Math.round(value * scale));
  return integers.map((value, index) =>
    index === 0 ? value : value - integers[index - 1]
  );
}

function decodeDeltas(deltas: number[], scale: number): number[] {
  let sum = 0;
  return deltas.map(delta => {
    sum += delta;
    return sum / scale;
  });
}

function encodeSegment(points: TrackSegment): SegmentColumns {
  const timesMs = points.map(point => point.timeMs);
  const latitudes = points.map(point => point.lat);
  const longitudes = points.map(point => point.lon);
  return {
    timeDeltasMs: encodeDeltas(timesMs, 1),
    latDeltas: encodeDeltas(latitudes, COORDINATE_SCALE),
    lonDeltas: encodeDeltas(longitudes, COORDINATE_SCALE),
    accuraciesCm: points.map(({ accuracyM }) =>
      accuracyM === undefined ? null : Math.round(accuracyM * CM_PER_M)
    ),
    heartRates: points.map(point => point.hr ?? null),
  };
}

function decodeSegment(columns: SegmentColumns): TrackSegment {
  const latitudes = decodeDeltas(columns.latDeltas, COORDINATE_SCALE);
  const longitudes = decodeDeltas(columns.lonDeltas, COORDINATE_SCALE);
  return decodeDeltas(columns.timeDeltasMs, 1).map((timeMs, index) => {
    const accuracyCm = columns.accuraciesCm[index];
    return {
      timeMs,
      lat: latitudes[index],
      lon: longitudes[index],
      accuracyM: accuracyCm === null ? undefined : accuracyCm / CM_PER_M,
      hr: columns.heartRates[index] ?? undefined,
    };
  });
}

/** `segments` must have passed filterTrack. Accuracy is rounded to 1 cm. */
export function encodeTrack(segments: readonly TrackSegment[]): Uint8Array {
  return deflateSync(JSON.stringify(segments.map(encodeSegment)), {
    level: constants.Z_BEST_SPEED,
  });
}

export function decodeTrack(encodedTrack: Uint8Array): TrackSegment[] {
  const segments: SegmentColumns[] = JSON.parse(
    inflateSync(encodedTrack).toString()
  );
  return segments.map(decodeSegment);
}
