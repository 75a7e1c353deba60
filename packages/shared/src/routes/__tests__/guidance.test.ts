import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildPoint, buildPosition } from '../../__tests__/builders';
import { offsetPosition } from '../../geo/localPlane';
import {
  buildGuidanceLine,
  findNextTurn,
  INITIAL_GUIDANCE_STATE,
  startRejoining,
  updateGuidance,
} from '../guidance';
import {
  buildRouteLine,
  getPositionAlongRoute,
  getRouteLengthM,
} from '../routeLine';

const STEP_M = 8;

// After a turnaround the heading lags by up to 35 m, which counts on both legs.
const MAX_PROGRESS_ERROR_M = 70;

/** `path` lists "east,north" offsets in metres. */
function buildLine(path) {
  const positions = path
    .split(' ')
    .map(pair => buildPosition(...pair.split(',').map(Number)));
  return buildGuidanceLine(buildRouteLine(positions));
}

/** Returns one fix per STEP_M along `line`. */
function buildFixes(line) {
  return Array.from(
    { length: Math.ceil(getRouteLengthM(line) / STEP_M) + 1 },
    (_, index) => ({
      ...getPositionAlongRoute(line, index * STEP_M),
      timeMs: index * 1000,
    })
  );
}

function applyFixes(line, fixes, initialState = INITIAL_GUIDANCE_STATE) {
  return fixes.reduce(
    (state, fix) => updateGuidance(line, state, fix),
    initialState
  );
}

const STRAIGHT = buildLine('0,0 2000,0');
const LOOP = buildLine('0,0 600,0 600,600 0,600 0,0');
const OUT_AND_BACK = buildLine('0,0 2000,0 0,0');
const FIGURE_EIGHT = buildLine('0,0 600,600 600,0 0,600 0,0');
const TWO_LAPS = buildLine('0,0 400,0 400,400 0,0 400,0 400,400 0,0');

describe('progress', () => {
  it.each([
    ['a loop', LOOP],
    ['an out-and-back route', OUT_AND_BACK],
    ['a figure-eight', FIGURE_EIGHT],
    ['two laps', TWO_LAPS],
  ])(
    'follows the ridden distance on %s under GPS noise',
    (_description, line) => {
      fc.assert(
        fc.property(
          fc.infiniteStream(fc.integer({ min: -5, max: 5 })),
          noise => {
            let state = INITIAL_GUIDANCE_STATE;
            const errorsM = buildFixes(line).map((fix, index) => {
              state = updateGuidance(line, state, {
                ...fix,
                ...offsetPosition(fix, noise.next().value, noise.next().value),
              });
              return Math.abs(state.progressM - index * STEP_M);
            });
            expect(Math.max(...errorsM)).toBeLessThan(MAX_PROGRESS_ERROR_M);
          }
        ),
        { numRuns: 20 }
      );
    }
  );

  it('starts where the rider joins midway', () => {
    expect(
      applyFixes(STRAIGHT, buildFixes(buildLine('1200,300 1200,0 1300,0')))
        .progressM
    ).toBeCloseTo(1300, -1);
  });

  it('chooses the return leg for a rider who joins in its direction', () => {
    expect(
      applyFixes(OUT_AND_BACK, buildFixes(buildLine('1200,0 1000,0'))).progressM
    ).toBeCloseTo(3000, -1);
  });

  it('moves to the return leg after an early turnaround', () => {
    expect(
      applyFixes(OUT_AND_BACK, buildFixes(buildLine('0,0 800,0 600,0')))
        .progressM
    ).toBeCloseTo(3400, -1);
  });

  it('starts a loop that the rider approaches along its last leg', () => {
    const state = applyFixes(LOOP, buildFixes(buildLine('0,300 0,0 200,0')));
    expect(state).toMatchObject({
      status: 'onRoute',
      progressM: expect.closeTo(200, -1),
    });
  });
});

describe('arrival', () => {
  it('is not reported at the start of a loop', () => {
    expect(
      applyFixes(LOOP, [buildPoint(0, 0, 15), buildPoint(1, 0, 14)]).status
    ).toBe('onRoute');
  });

  it('is reported at the end of a loop', () => {
    expect(applyFixes(LOOP, buildFixes(LOOP)).status).toBe('arrived');
  });

  it('stays when the rider continues past the end', () => {
    expect(
      applyFixes(STRAIGHT, buildFixes(buildLine('1500,0 2600,0'))).status
    ).toBe('arrived');
  });
});

describe('leaving the route', () => {
  function leaveRoute(offsetM, durationS) {
    const fixes = Array.from({ length: durationS + 1 }, (_, second) =>
      buildPoint(1 + second, 500, offsetM)
    );
    return applyFixes(STRAIGHT, [buildPoint(0, 500), ...fixes]);
  }

  it('is reported after 60 m for 10 s', () => {
    expect(leaveRoute(60, 10).status).toBe('offRoute');
  });

  it('is not reported after 60 m for 9 s', () => {
    expect(leaveRoute(60, 9).status).toBe('onRoute');
  });

  it('is not reported after 45 m for a minute', () => {
    expect(leaveRoute(45, 60).status).toBe('onRoute');
  });

  it('is not reported before the rider first reaches the route', () => {
    const state = applyFixes(STRAIGHT, [
      buildPoint(0, -400),
      buildPoint(60, -300),
    ]);
    expect(state).toMatchObject({
      status: 'approaching',
      rejoinTarget: { distanceM: expect.closeTo(300) },
    });
  });

  it('points to the remaining route, not to the part already ridden', () => {
    const { rejoinTarget } = applyFixes(
      STRAIGHT,
      [buildPoint(60, 100, 300)],
      leaveRoute(60, 10)
    );
    expect(rejoinTarget.distanceM).toBeCloseTo(500, 0);
  });

  it('continues from where the rider rejoins', () => {
    const state = applyFixes(
      STRAIGHT,
      [buildPoint(200, 1500, 10)],
      startRejoining(leaveRoute(60, 10))
    );
    expect(state).toMatchObject({
      status: 'onRoute',
      progressM: expect.closeTo(1500, 0),
      rejoinTarget: null,
    });
  });
});

it('finds the first turn at or after the progress', () => {
  expect(
    findNextTurn(
      [{ distanceM: 100 }, { distanceM: 400 }, { distanceM: 900 }],
      101
    )
  ).toEqual({ distanceM: 400 });
});
