// Tests of the FIT reader.

import { filterTrack } from '@quadrello/shared';
import { expect, it } from 'vitest';
import {
  buildFit,
  buildRideSegments,
} from '../../../__tests__/support/activityFiles';
import { readFitFile } from '../fitReader';

const [RIDE] = buildRideSegments();
const HEADER_SIZE = 14;
const DATA_SIZE_OFFSET = 4;
const CRC_SIZE = 2;

async function readSegments(content) {
  const { tracks } = await readFitFile(content);
  return filterTrack(tracks.flatMap(track => track.segments));
}

function buildUnfinalizedFit() {
  const content = buildFit().subarray(0, -CRC_SIZE);
  content.writeUInt32LE(0, DATA_SIZE_OFFSET);
  return content;
}

it('reads time, position and heart rate', async () => {
  const segments = [RIDE.map(point => ({ ...point, hr: 141 }))];
  expect(await readSegments(buildFit({ segments }))).toEqual(segments);
});

it('ends a segment at a timer stop', async () => {
  const segments = [RIDE.slice(0, 10), RIDE.slice(20)];
  expect(await readSegments(buildFit({ segments }))).toEqual(segments);
});

it('reads all chained files', async () => {
  const segments = [RIDE.slice(0, 10), RIDE.slice(10)];
  const files = segments.map(segment => buildFit({ segments: [segment] }));
  expect(await readSegments(Buffer.concat(files))).toEqual(segments);
});

it('reads a file whose header still declares no data', async () => {
  expect(await readSegments(buildUnfinalizedFit())).toEqual([RIDE]);
});

it('ignores unwritten storage after an unfinalized file', async () => {
  const content = Buffer.concat([
    buildUnfinalizedFit(),
    Buffer.alloc(512, 0xff),
  ]);
  expect(await readSegments(content)).toEqual([RIDE]);
});

it('reads only complete positions wherever a file is cut', async () => {
  const content = buildFit();
  for (let byteCount = 100; byteCount < content.length; byteCount++) {
    const [points] = await readSegments(content.subarray(0, byteCount));
    expect(points).toEqual(RIDE.slice(0, points.length));
  }
});

it('rejects a header without messages as corrupt', async () => {
  await expect(
    readFitFile(buildFit().subarray(0, HEADER_SIZE))
  ).rejects.toMatchObject({ code: 'corrupt' });
});

it('rejects a finalized file with undecodable records as corrupt', async () => {
  await expect(
    readFitFile(buildFit().fill(0xff, 200, 300))
  ).rejects.toMatchObject({ code: 'corrupt' });
});
