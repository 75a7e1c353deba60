// Checks the JSON vectors against the TypeScript rules. The Kotlin and Swift
// tests read the same files, so a changed rule fails here until they follow.

import { describe, expect, it } from 'vitest';
import {
  accumulateTrack,
  buildRouteLine,
  computeRetryDelayMs,
  encodeApiSegments,
  filterPoint,
  findNextTurn,
  getBearingDeg,
  getCrossedTiles,
  getPositionAlongRoute,
  getRouteLengthM,
  getTileCoordinates,
  getTileId,
  getUploadFailureAction,
  INITIAL_GUIDANCE_STATE,
  isRideTooShort,
  normalizeDegrees,
  resolveJointState,
  rideUploadSchema,
  stripHeartRate,
  updateGuidance,
  watchReplySchema,
  watchRequestSchema,
} from '..';
import crossedTiles from '../../vectors/crossedTiles.json';
import jointRide from '../../vectors/jointRide.json';
import pointFilter from '../../vectors/pointFilter.json';
import recorder from '../../vectors/recorder.json';
import retryDelay from '../../vectors/retryDelay.json';
import routeGuidance from '../../vectors/routeGuidance.json';
import trackTotals from '../../vectors/trackTotals.json';
import uploadFailure from '../../vectors/uploadFailure.json';
import uploadPayload from '../../vectors/uploadPayload.json';
import watchReplies from '../../vectors/watchReplies.json';
import watchRequests from '../../vectors/watchRequests.json';

const ARROW_LOOKAHEAD_M = 40;

/** The arrow page exists only on watches; this defines it in shared terms. */
function getRouteCue(line, turns, state) {
  const { status, progressM, headingDeg, lastPosition } = state;
  const rejoinTarget = status === 'onRoute' ? null : state.rejoinTarget;
  const turn = rejoinTarget ? undefined : findNextTurn(turns, progressM);
  const target =
    rejoinTarget?.position ??
    getPositionAlongRoute(line, progressM + ARROW_LOOKAHEAD_M);
  const hasArrow = headingDeg !== null && status !== 'arrived';
  return {
    status,
    progressM,
    arrowDeg: hasArrow
      ? normalizeDegrees(getBearingDeg(lastPosition, target) - headingDeg)
      : null,
    distanceM:
      rejoinTarget?.distanceM ??
      (turn?.distanceM ?? getRouteLengthM(line)) - progressM,
    turn: turn?.direction ?? null,
  };
}

describe('pointFilter.json', () => {
  it.each(pointFilter)('$name', ({ point, expected }) => {
    expect(filterPoint(point)).toEqual(expected);
  });
});

describe('crossedTiles.json', () => {
  it.each(crossedTiles)('$name', ({ from, to, expected }) => {
    expect(getCrossedTiles(from, to).map(getTileCoordinates)).toEqual(expected);
  });
});

describe('trackTotals.json', () => {
  it.each(trackTotals)('$name', ({ segments, expected }) => {
    const { totals, tileVisits } = accumulateTrack(segments);

    expect({
      distanceM: totals.distanceM,
      durationMs: totals.durationMs,
      isTooShort: isRideTooShort(totals),
      tiles: tileVisits.map(({ tileId }) => getTileCoordinates(tileId)),
    }).toEqual({ ...expected, distanceM: expect.closeTo(expected.distanceM) });
  });
});

describe('routeGuidance.json', () => {
  it.each(routeGuidance)('$name', ({ coordinates, turns, steps }) => {
    const line = buildRouteLine(
      coordinates.map(([lon, lat]) => ({ lat, lon }))
    );
    let state = INITIAL_GUIDANCE_STATE;

    for (const { point, expected } of steps) {
      state = updateGuidance(line, state, point);

      expect(getRouteCue(line, turns, state)).toEqual({
        ...expected,
        progressM: expect.closeTo(expected.progressM),
        distanceM: expect.closeTo(expected.distanceM),
        arrowDeg:
          expected.arrowDeg === null ? null : expect.closeTo(expected.arrowDeg),
      });
    }
  });
});

describe('uploadPayload.json', () => {
  it.each(uploadPayload)('$name', ({ segments, hrUploadAllowed, expected }) => {
    const allowedSegments = hrUploadAllowed
      ? segments
      : stripHeartRate(segments);

    expect(rideUploadSchema.parse(expected).segments).toEqual(
      encodeApiSegments(allowedSegments)
    );
  });
});

describe('retryDelay.json', () => {
  it.each(retryDelay)('$name', ({ failureCount, expected }) => {
    expect(computeRetryDelayMs(failureCount)).toBe(expected);
  });
});

describe('uploadFailure.json', () => {
  it.each(uploadFailure)('$name', ({ httpStatus, expected }) => {
    expect(getUploadFailureAction(httpStatus)).toBe(expected);
  });
});

describe('jointRide.json', () => {
  it.each(jointRide)('$name', ({ local, remote, expected }) => {
    expect(resolveJointState(local, remote)).toBe(expected);
  });
});

// Only the watches replay `steps`; the shared rules have no recorder.
describe('recorder.json: totals and alerts of the expected segments', () => {
  it.each(recorder)('$name', ({ claimedTiles, expected }) => {
    const { totals, tileVisits } = accumulateTrack(expected.segments);
    const claimedIds = claimedTiles?.map(([x, y]) => getTileId(x, y));
    const newTiles = tileVisits
      .filter(({ tileId }) => claimedIds && !claimedIds.includes(tileId))
      .map(({ tileId }) => getTileCoordinates(tileId));

    expect(totals.distanceM).toBeCloseTo(expected.ride.distanceM);
    expect(totals.durationMs / 1000).toBe(expected.ride.durationS);
    expect(newTiles).toEqual(expected.alertedTiles);
  });
});

describe('watchRequests.json', () => {
  it.each(watchRequests)('$name passes the schema', ({ message }) => {
    expect(watchRequestSchema.parse(message)).toEqual(message);
  });
});

describe('watchReplies.json', () => {
  it.each(watchReplies)('$name passes the schema', ({ message }) => {
    expect(watchReplySchema.parse(message)).toEqual(message);
  });
});
