// Runs the test server against both platform stand-ins, on one test clock.

import { afterAll, assert, beforeEach } from 'vitest';
import type { StoredActivity } from '../../../../../dev/platforms/account';
import type {
  StandInActivity,
  StandInRoute,
} from '../../../../../dev/platforms/content';
import {
  startPlatformStandIns,
  type PlatformStandIns,
} from '../../../../../dev/platforms/standIns';
import type { Environment } from '../../config/config';
import { runTransaction } from '../../db/client';
import { MS_PER_DAY } from '../../services/durations';
import { prepareRecording } from '../../services/rides/prepareRecording';
import { storeRecordings } from '../../services/rides/storeRecordings';
import { setUpTestServer, type TestServer } from './testServer';
import {
  buildTileRow,
  buildTrack,
  DEFAULT_STARTED_AT,
  HOME_X,
  HOME_Y,
} from './tracks';

export interface PlatformTestServer extends TestServer {
  standIns: PlatformStandIns;
}

/**
 * Early in a rate-limit window, and in the future, so that only the test clock
 * makes a delayed job due.
 */
export const TEST_START_TIME = '2080-01-01T08:01:00.000Z';

export function setUpPlatformServer(environment: Environment = {}) {
  const server = setUpTestServer({
    async getEnvironment() {
      const getNowMs = () => server.clock.now().getTime();
      const options = { activities: [], routes: [], getNowMs };
      server.standIns = await startPlatformStandIns({
        strava: options,
        ridewithgps: options,
      });
      return { ...server.standIns.environment, ...environment };
    },
  }) as PlatformTestServer;
  beforeEach(() => server.clock.set(TEST_START_TIME));
  afterAll(() => server.standIns.close());
  return server;
}

/** Each `ageDays` gives another start time and two other tiles. */
export function buildActivity(
  ageDays: number,
  overrides: Partial<StandInActivity> = {}
): StandInActivity {
  const [points] = buildTrack({
    tiles: buildTileRow(HOME_X, HOME_Y + ageDays, 2),
    startedAt: Date.parse(DEFAULT_STARTED_AT) - ageDays * MS_PER_DAY,
    hr: 140,
  });
  return { name: `Ride ${ageDays}`, points, ...overrides };
}

/** Leads 1,112 m north, then turns right. */
export function buildRoute(
  overrides: Partial<StandInRoute> = {}
): StandInRoute {
  const positions = [
    { lat: 48.1, lon: 11.5 },
    { lat: 48.11, lon: 11.5 },
    { lat: 48.11, lon: 11.52 },
  ];
  return { name: 'River loop', positions, ...overrides };
}

/** Stores `activity` as the import of a Strava export archive does. */
export async function storeArchivedActivity(
  server: TestServer,
  userId: string,
  { id, name, points }: StoredActivity
) {
  const recording = prepareRecording(
    {
      source: 'file',
      platform: 'strava',
      externalId: id,
      title: name,
      segments: [points],
    },
    { hrUploadAllowed: false }
  );
  assert(recording);
  await runTransaction(server.context.database, transaction =>
    storeRecordings(transaction, userId, [recording])
  );
}
