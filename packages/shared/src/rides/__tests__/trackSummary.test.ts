import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getCrossedTiles, getDistanceM } from '../..';
import { buildPoint, unprojectPoint } from '../../__tests__/builders';
import { accumulateTrack, summarizeTrack } from '../trackSummary';

const sumValues = values => values.reduce((sum, value) => sum + value, 0);

/** Applies the rules to the whole track at once. */
function computeWholeTrack(segments) {
  const pairs = segments
    .flatMap(segment =>
      segment.slice(1).map((point, index) => [segment[index], point])
    )
    .filter(pair => getDistanceM(...pair) <= 2000);
  return {
    distanceM: sumValues(pairs.map(pair => getDistanceM(...pair))),
    durationMs: sumValues(
      segments.map(segment => segment.at(-1).timeMs - segment[0].timeMs)
    ),
    tileIds: [...new Set(pairs.flatMap(pair => getCrossedTiles(...pair)))],
  };
}

it('accumulates point by point to the whole-track result', () => {
  const point = fc
    .tuple(fc.nat(9000), fc.nat(4000), fc.nat(4000))
    .map(values => buildPoint(...values));
  fc.assert(
    fc.property(fc.array(fc.array(point, { minLength: 1 })), segments => {
      const { totals, tileVisits } = accumulateTrack(segments);
      expect({
        ...totals,
        tileIds: tileVisits.map(visit => visit.tileId),
      }).toMatchObject(computeWholeTrack(segments));
    })
  );
});

it('claims nothing for a point more than 2 km from both neighbours', () => {
  const { tileVisits } = accumulateTrack([
    [buildPoint(0, 0), buildPoint(1, 2100), buildPoint(2, 4200)],
  ]);
  expect(tileVisits).toEqual([]);
});

it('dates a tile by the first point in or past it', () => {
  const segment = [100.9, 102.1].map((x, index) => ({
    ...unprojectPoint(x, 3000.5),
    timeMs: index,
  }));
  expect(
    accumulateTrack([segment]).tileVisits.map(visit => visit.timeMs)
  ).toEqual([0, 1, 1]);
});

it('includes the gap of a pause only in the bridged distance', () => {
  const summary = summarizeTrack([
    [buildPoint(0, 0), buildPoint(60, 200)],
    [buildPoint(600, 700), buildPoint(660, 900)],
  ]);
  expect(summary).toMatchObject({
    distanceM: expect.closeTo(400),
    bridgedDistanceM: expect.closeTo(900),
  });
});

it.each([
  { distanceM: 99, durationS: 600, isRide: false },
  { distanceM: 900, durationS: 59, isRide: false },
  { distanceM: 101, durationS: 60, isRide: true },
])(
  'counts $distanceM m in $durationS s as a ride: $isRide',
  ({ distanceM, durationS, isRide }) => {
    expect(
      summarizeTrack([[buildPoint(0, 0), buildPoint(durationS, distanceM)]]) !==
        null
    ).toBe(isRide);
  }
);
