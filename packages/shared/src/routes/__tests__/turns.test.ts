// Tests of the turns that are derived from a route's geometry.

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { offsetPosition } from '../../geo/localPlane';
import { RADIANS_PER_DEGREE } from '../../geo/position';
import { buildRouteLine } from '../routeLine';
import { deriveTurns } from '../turns';

const ORIGIN = { lat: 48, lon: 9 };

/** `offsets` are pairs of metres east and north of ORIGIN. */
function getTurns(offsets) {
  const positions = offsets.map(([eastM, northM]) =>
    offsetPosition(ORIGIN, eastM, northM)
  );
  return deriveTurns(buildRouteLine(positions));
}

function getDirections(offsets) {
  return getTurns(offsets).map(turn => turn.direction);
}

/** Starts northward. Each leg first turns right by `angleDeg`. */
function buildPath(legs) {
  const offsets = [[0, 0]];
  let bearingRad = 0;
  for (const { angleDeg = 0, lengthM } of legs) {
    const [eastM, northM] = offsets.at(-1);
    bearingRad += angleDeg * RADIANS_PER_DEGREE;
    offsets.push([
      eastM + Math.sin(bearingRad) * lengthM,
      northM + Math.cos(bearingRad) * lengthM,
    ]);
  }
  return offsets;
}

/** Returns 300 m of straight road, an arc and 300 m more, with a point every 5 m. */
function buildCurve(angleDeg, radiusM) {
  const arcLengthM = Math.abs(angleDeg) * RADIANS_PER_DEGREE * radiusM;
  const legCount = Math.ceil(arcLengthM / 5);
  const straightLegs = Array(60).fill({ lengthM: 5 });
  const arcLegs = Array(legCount).fill({
    angleDeg: angleDeg / legCount,
    lengthM: arcLengthM / legCount,
  });
  return buildPath([...straightLegs, ...arcLegs, ...straightLegs]);
}

/** Moves every point of `offsets` by up to `maxErrorM` on each axis. */
function createNoisyPathArbitrary(offsets, maxErrorM) {
  const errorM = fc.noBias(fc.integer({ min: -maxErrorM, max: maxErrorM }));
  const addError = valueM => errorM.map(error => valueM + error);
  return fc.tuple(...offsets.map(offset => fc.tuple(...offset.map(addError))));
}

describe('corners', () => {
  it.each([
    [45, 'slightRight'],
    [90, 'right'],
    [135, 'sharpRight'],
    [-45, 'slightLeft'],
    [-90, 'left'],
    [-135, 'sharpLeft'],
    [180, 'uTurn'],
  ])('calls a corner of %d degrees %s', (angleDeg, direction) => {
    const path = buildPath([{ lengthM: 300 }, { angleDeg, lengthM: 200 }]);
    expect(getDirections(path)).toEqual([direction]);
  });

  it('puts the turn at the corner when another point is just before it', () => {
    const path = buildPath([
      { lengthM: 290 },
      { lengthM: 10 },
      { angleDeg: 90, lengthM: 300 },
    ]);
    expect(getTurns(path)).toMatchObject([
      { distanceM: expect.closeTo(300, 0) },
    ]);
  });

  it('gives one turn for a rounded corner', () => {
    expect(getDirections(buildCurve(-90, 10))).toEqual(['left']);
  });

  it('gives one U-turn across a divided road', () => {
    expect(getDirections(buildCurve(-180, 4))).toEqual(['uTurn']);
  });

  it('finds the U-turn of a route that returns to its start', () => {
    const path = buildPath([{ lengthM: 300 }, { angleDeg: 180, lengthM: 300 }]);
    expect(getDirections(path)).toEqual(['uTurn']);
  });

  it('gives both turns of a staggered junction', () => {
    const path = buildPath([
      { lengthM: 300 },
      { angleDeg: 90, lengthM: 28 },
      { angleDeg: -90, lengthM: 300 },
    ]);
    expect(getDirections(path)).toEqual(['right', 'left']);
  });

  it('finds every corner of a 20,000-point zigzag', () => {
    const path = Array.from({ length: 20_000 }, (_, index) => [
      index * 40,
      (index % 2) * 40,
    ]);
    expect(getTurns(path)).toHaveLength(path.length - 2);
  });
});

describe('lines without turns', () => {
  it('gives none for two points', () => {
    expect(getTurns(buildPath([{ lengthM: 300 }]))).toEqual([]);
  });

  it('gives none for a corner of 25 degrees', () => {
    expect(
      getTurns(buildPath([{ lengthM: 300 }, { angleDeg: 25, lengthM: 300 }]))
    ).toEqual([]);
  });

  it('gives none for a bend with a radius of 40 m or more', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -180, max: 180 }),
        fc.integer({ min: 40, max: 300 }),
        (angleDeg, radiusM) => {
          expect(getTurns(buildCurve(angleDeg, radiusM))).toEqual([]);
        }
      )
    );
  });
});

describe('noisy lines', () => {
  it('gives no turn on a straight road', () => {
    fc.assert(
      fc.property(createNoisyPathArbitrary(buildCurve(0, 0), 5), path => {
        expect(getTurns(path)).toEqual([]);
      })
    );
  });

  it('gives no turn in a gentle bend', () => {
    fc.assert(
      fc.property(createNoisyPathArbitrary(buildCurve(90, 150), 2), path => {
        expect(getTurns(path)).toEqual([]);
      })
    );
  });

  it('still finds a corner', () => {
    fc.assert(
      fc.property(createNoisyPathArbitrary(buildCurve(90, 8), 2), path => {
        expect(getDirections(path)).toEqual(['right']);
      })
    );
  });
});
