// Tests of the path from a file on disk to a recording or a reason code.

import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { SKIP_REASONS } from '@quadrello/shared';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import {
  buildFit,
  buildGpx,
  buildGpxDocument,
  buildGpxTrack,
  buildRideSegments,
  buildRouteGpx,
  buildTcx,
} from '../../../__tests__/support/activityFiles';
import { parseActivity } from '../parseActivity';

const [RIDE] = buildRideSegments();
const LIMITS = { fitBytes: 10_000, xmlBytes: 20_000 };
const MUTATION_COUNT = 1000;
const directory = mkdtempSync(path.join(tmpdir(), 'quadrello-'));

afterAll(() => rmSync(directory, { recursive: true }));

function parseContent(content, limits = LIMITS) {
  const filePath = path.join(directory, 'upload');
  writeFileSync(filePath, content);
  const source = { path: filePath, offset: 0, byteCount: content.length };
  return parseActivity({ source, limits, hrUploadAllowed: true });
}

function buildGpxWithTimes(timeCount) {
  let pointIndex = 0;
  const text = buildGpx({ segments: [RIDE.slice(0, 30)] })
    .toString()
    .replace(/<time>.*?<\/time>/g, element =>
      pointIndex++ < timeCount ? element : ''
    );
  return Buffer.from(text);
}

describe('reason codes', () => {
  it.each([
    ['corrupt', 'cut gzip data', gzipSync(buildGpx()).subarray(0, 100)],
    [
      'no_position',
      'only waypoints',
      buildGpxDocument('<wpt lat="1" lon="2"/>'),
    ],
    [
      'no_position',
      'a FIT monitoring file',
      buildFit({ fileType: 'monitoring' }),
    ],
    ['planned_route', 'a trk without times', buildRouteGpx()],
    ['planned_route', 'an rte', buildRouteGpx({ element: 'rte' })],
    ['planned_route', 'times on half the points', buildGpxWithTimes(15)],
    [
      'planned_route',
      'equal times',
      buildGpx({
        segments: [RIDE.map(point => ({ ...point, timeMs: RIDE[0].timeMs }))],
      }),
    ],
    ['planned_route', 'a FIT course', buildFit({ fileType: 'course' })],
    ['planned_route', 'a TCX course', buildTcx({ isCourse: true })],
    ['virtual', 'a GPX type', buildGpx({ type: 'VirtualRide' })],
    [
      'virtual',
      'Strava type 17',
      buildGpx({ type: '17', creator: 'StravaGPX' }),
    ],
    ['virtual', 'a FIT sub-sport', buildFit({ subSport: 'indoor_cycling' })],
    ['virtual', 'a FIT manufacturer', buildFit({ manufacturer: 'zwift' })],
    ['virtual', 'a TCX creator', buildTcx({ creator: 'Rouvy' })],
    [
      'virtual',
      'a short virtual ride',
      buildGpx({ segments: [RIDE.slice(0, 2)], type: 'VirtualRide' }),
    ],
    ['motorized', 'a FIT sport', buildFit({ sport: 'driving' })],
    ['too_short', '40 seconds', buildGpx({ segments: [RIDE.slice(0, 3)] })],
  ])('reports %s for %s', async (reason, _description, content) => {
    expect(await parseContent(content)).toMatchObject({ reason });
  });
});

describe('partly eligible files', () => {
  it('keeps the timed points when they are more than half', async () => {
    const { recording } = await parseContent(buildGpxWithTimes(16));
    expect(recording.endedAtMs).toBe(RIDE[15].timeMs);
  });

  it('leaves out the drive to the start of a ride', async () => {
    const drive = buildGpxTrack({
      segments: [RIDE.slice(0, 15)],
      type: 'driving',
    });
    const ride = buildGpxTrack({ segments: [RIDE.slice(15)] });
    const { recording } = await parseContent(buildGpxDocument(drive + ride));
    expect(recording.startedAtMs).toBe(RIDE[15].timeMs);
  });

  it('accepts a multisport activity with one indoor session', async () => {
    const content = buildFit({ subSport: ['treadmill', 'road'] });
    expect(await parseContent(content)).toHaveProperty('recording');
  });
});

describe.each([
  ['xmlBytes', buildGpx()],
  ['fitBytes', buildFit()],
])('the limit %s', (limitName, content) => {
  it('accepts gzip content of exactly that size', async () => {
    const limits = { ...LIMITS, [limitName]: content.length };
    expect(await parseContent(gzipSync(content), limits)).toHaveProperty(
      'recording'
    );
  });

  it('reports too_large for one byte more', async () => {
    const limits = { ...LIMITS, [limitName]: content.length - 1 };
    expect(await parseContent(gzipSync(content), limits)).toMatchObject({
      reason: 'too_large',
    });
  });
});

describe('mutated files', () => {
  const mutationArbitrary = fc.record({
    position: fc.noBias(fc.nat()),
    removedCount: fc.nat(4),
    insertedBytes: fc.oneof(
      fc.uint8Array({ maxLength: 4 }),
      fc
        .constantFrom('<', '>', '"', '&', '-', '9', 'e99')
        .map(text => Buffer.from(text))
    ),
  });

  function applyMutation(content, { position, removedCount, insertedBytes }) {
    const offset = position % content.length;
    return Buffer.concat([
      content.subarray(0, offset),
      insertedBytes,
      content.subarray(offset + removedCount),
    ]);
  }

  function isStorable({ startedAtMs, endedAtMs, durationS, distanceM }) {
    return (
      [startedAtMs, endedAtMs, durationS].every(Number.isSafeInteger) &&
      Number.isFinite(distanceM)
    );
  }

  it('gives a reason code or a storable recording', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(
          buildGpx(),
          buildTcx(),
          buildFit(),
          gzipSync(buildFit())
        ),
        fc.array(mutationArbitrary, { minLength: 1, maxLength: 4 }),
        async (content, mutations) => {
          const { recording, reason } = await parseContent(
            mutations.reduce(applyMutation, content)
          );
          expect(
            recording ? isStorable(recording) : SKIP_REASONS.includes(reason)
          ).toBe(true);
        }
      ),
      { numRuns: MUTATION_COUNT }
    );
  });
});
