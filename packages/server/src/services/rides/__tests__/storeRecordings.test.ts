// Tests duplicates, tombstones and the removal of a platform's recordings.

import { beforeEach, describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../__tests__/support/testServer';
import { createTestUser } from '../../../__tests__/support/testUser';
import {
  buildTileRow,
  buildTrack,
  DEFAULT_STARTED_AT,
  getStartOnDay,
  HOME_X,
  HOME_Y,
  listUserRides,
  listUserTiles,
  uploadRide,
} from '../../../__tests__/support/tracks';
import { runTransaction } from '../../../db/client';
import {
  countRemovableRides,
  findKnownExternalIds,
  removePlatformRecordings,
} from '../platformRecordings';
import { prepareRecording } from '../prepareRecording';
import { storeRecordings } from '../storeRecordings';

const FILE = { source: 'file' };
const STRAVA = { source: 'platform', platform: 'strava', externalId: '1' };
const RIDE_WITH_GPS = { ...STRAVA, platform: 'ridewithgps' };
const STRAVA_ARCHIVE = { ...STRAVA, source: 'file' };
const NEXT_DAY = { startedAt: getStartOnDay(1) };
const SHIFTED_EAST = { tiles: buildTileRow(HOME_X + 1, HOME_Y, 3) };

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

function storeBatch(...inputs) {
  const batch = inputs.map(input =>
    prepareRecording(
      { title: '', segments: buildTrack(input), ...input },
      { hrUploadAllowed: false }
    )
  );
  return runTransaction(server.context.database, transaction =>
    storeRecordings(transaction, user.id, batch)
  );
}

async function getOutcomes(...inputs) {
  const { outcomes } = await storeBatch(...inputs);
  return outcomes;
}

async function storeAndDelete(input) {
  await storeBatch(input);
  const [ride] = await listUserRides(user);
  await user.api.delete(`/rides/${ride.id}`).expect(200);
}

function removeStravaRecordings(externalIds) {
  return runTransaction(server.context.database, transaction =>
    removePlatformRecordings(transaction, user.id, 'strava', externalIds)
  );
}

function findKnownStravaIds(externalIds) {
  const { database } = server.context;
  return findKnownExternalIds(database, user.id, 'strava', externalIds);
}

describe('storeRecordings', () => {
  it('accepts an empty batch', async () => {
    expect(await storeBatch()).toEqual({ outcomes: [], addedTileCount: 0 });
  });

  it('counts each added tile once per batch', async () => {
    expect(
      await storeBatch(FILE, { ...FILE, ...NEXT_DAY, ...SHIFTED_EAST })
    ).toEqual({
      outcomes: ['added', 'added'],
      addedTileCount: 4,
    });
  });

  it('finds a duplicate within the batch', async () => {
    expect(await getOutcomes(FILE, FILE)).toEqual(['added', 'duplicate']);
  });

  it.each([
    [-60, 'duplicate'],
    [60, 'duplicate'],
    [61, 'added'],
  ])('treats a start offset of %i s as %s', async (offsetS, outcome) => {
    await uploadRide(user);
    const startedAt = Date.parse(DEFAULT_STARTED_AT) + offsetS * 1000;

    expect(await getOutcomes({ ...FILE, startedAt })).toEqual([outcome]);
  });

  it('matches an archive file and a synced activity by externalId', async () => {
    await storeBatch(STRAVA_ARCHIVE);

    expect(await getOutcomes({ ...STRAVA, ...NEXT_DAY })).toEqual([
      'duplicate',
    ]);
  });

  it('does not match the same externalId of another platform', async () => {
    await storeBatch(STRAVA);

    expect(await getOutcomes({ ...RIDE_WITH_GPS, ...NEXT_DAY })).toEqual([
      'added',
    ]);
  });

  it('stores no duplicate that brings neither a source nor a tile', async () => {
    await storeBatch(STRAVA, { ...STRAVA, externalId: '2' });

    expect(await findKnownStravaIds(['1', '2'])).toEqual(new Set(['1']));
  });

  it('adds the new tiles of a duplicate to the existing ride', async () => {
    await storeBatch(FILE);

    await storeBatch({ ...FILE, ...SHIFTED_EAST });

    expect(await listUserRides(user)).toMatchObject([{ newTileCount: 4 }]);
  });

  it('prefers a later phone upload to an imported recording', async () => {
    await storeBatch({ ...STRAVA, title: 'Morning Ride' });

    await uploadRide(user, { title: 'To work' });

    expect(await listUserRides(user)).toMatchObject([
      { source: 'phone', platform: null, title: 'To work' },
    ]);
  });

  it.each([
    ['externalId', { ...STRAVA, ...NEXT_DAY }],
    ['start and distance', RIDE_WITH_GPS],
  ])(
    'restores no deleted ride from an activity with its %s',
    async (_description, input) => {
      await storeAndDelete(STRAVA);

      expect(await getOutcomes(input)).toEqual(['deleted']);
    }
  );

  it('restores a deleted ride from its file', async () => {
    await storeAndDelete(FILE);

    expect(await getOutcomes(FILE)).toEqual(['added']);
  });
});

describe('platform recordings', () => {
  it('removes only the given activities', async () => {
    await storeBatch(STRAVA, { ...STRAVA, ...NEXT_DAY, externalId: '2' });

    await removeStravaRecordings(['1']);

    expect(await listUserRides(user)).toMatchObject([
      { externalId: '2', newTileCount: 3 },
    ]);
  });

  it('rebuilds a ride from its remaining recording, under the same id', async () => {
    await storeBatch({ ...STRAVA, ...SHIFTED_EAST, title: 'From Strava' });
    const { ride } = await uploadRide(user, { title: '' });

    await removeStravaRecordings();

    const detail = await user.api.get(`/rides/${ride.id}`);
    expect(detail.body.ride).toMatchObject({
      id: ride.id,
      title: '',
      externalId: null,
    });
    expect(await listUserTiles(user)).toEqual(buildTileRow(HOME_X, HOME_Y, 3));
  });

  it('resets newTileCount when the removed recording brought all new tiles', async () => {
    await uploadRide(user, { startedAt: getStartOnDay(-1) });
    await storeBatch(FILE, { ...STRAVA, ...SHIFTED_EAST });

    await removeStravaRecordings();

    const rides = await listUserRides(user);
    expect(rides.map(ride => ride.newTileCount)).toEqual([0, 3]);
  });

  it.each([
    ['the export archive', STRAVA_ARCHIVE],
    ['another platform', RIDE_WITH_GPS],
  ])('keeps a ride that also came from %s', async (_description, input) => {
    await storeBatch(STRAVA, input);

    await removeStravaRecordings();

    expect(await listUserRides(user)).toHaveLength(1);
  });

  it('predicts the number of deleted rides', async () => {
    await storeBatch(FILE, STRAVA, { ...STRAVA, ...NEXT_DAY, externalId: '2' });

    expect(
      await countRemovableRides(server.context.database, user.id, 'strava')
    ).toBe(1);
    expect(await removeStravaRecordings()).toBe(1);
  });

  it('imports a removed activity again', async () => {
    await storeBatch(STRAVA);
    await removeStravaRecordings();

    expect(await getOutcomes(STRAVA)).toEqual(['added']);
  });

  it('knows the ids of deleted and of archived activities', async () => {
    await storeAndDelete(STRAVA);
    await storeBatch(
      { ...STRAVA_ARCHIVE, ...NEXT_DAY, externalId: '2' },
      { ...RIDE_WITH_GPS, ...NEXT_DAY, externalId: '3' }
    );

    expect(await findKnownStravaIds(['1', '2', '3'])).toEqual(
      new Set(['1', '2'])
    );
  });
});
