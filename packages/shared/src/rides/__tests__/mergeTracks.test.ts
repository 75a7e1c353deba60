import { expect, it } from 'vitest';
import { buildPoint } from '../../__tests__/builders';
import { mergeTracks } from '../mergeTracks';

const buildSegment = timesS =>
  timesS.map(timeS => buildPoint(timeS, timeS * 5));
const listTimesS = segments =>
  segments.map(segment => segment.map(point => point.timeMs / 1000));

it('takes the heart rate of the nearest watch point within 5 s', () => {
  const watchSegment = [
    { ...buildPoint(1, 0), hr: 120 },
    { ...buildPoint(15, 0), hr: 150 },
  ];
  const [merged] = mergeTracks([buildSegment([0, 10, 21])], [watchSegment]);
  expect(merged.map(point => point.hr)).toEqual([120, 150, undefined]);
});

it('keeps watch points more than 30 s from any phone point as a segment', () => {
  const merged = mergeTracks(
    [buildSegment([0, 10])],
    [buildSegment([0, 40, 41, 90])]
  );
  expect(listTimesS(merged)).toEqual([
    [0, 10],
    [41, 90],
  ]);
});

it('splits the phone segment at a gap that the watch fills', () => {
  const merged = mergeTracks(
    [buildSegment([0, 10, 200, 210])],
    [buildSegment([80, 120])]
  );
  expect(listTimesS(merged)).toEqual([
    [0, 10],
    [80, 120],
    [200, 210],
  ]);
});
