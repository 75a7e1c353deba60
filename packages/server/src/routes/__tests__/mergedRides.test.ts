// Tests how the phone's and the watch's uploads of one ride are merged.

import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { setUpTestServer } from '../../__tests__/support/testServer';
import { createTestUser } from '../../__tests__/support/testUser';
import {
  buildRideUpload,
  buildTileRow,
  buildTrack,
  HOME_X,
  HOME_Y,
  listUserRides,
  uploadRide,
} from '../../__tests__/support/tracks';

const server = setUpTestServer();
const [longTrackPoints] = buildTrack({
  tiles: buildTileRow(HOME_X, HOME_Y, 11),
});
let user;
let recordings;

beforeEach(async () => {
  user = await createTestUser(server, { hrUploadAllowed: true });
  recordings = {
    phone: { id: randomUUID(), source: 'phone', title: 'Phone title' },
    watch: { id: randomUUID(), source: 'watch', title: 'Watch title', hr: 150 },
  };
});

function uploadLongTrackPart(source, startIndex, endIndex) {
  const segments = [longTrackPoints.slice(startIndex, endIndex + 1)];
  return uploadRide(user, { source, segments });
}

it.each([
  ['phone', 'watch'],
  ['watch', 'phone'],
])(
  'lists one merged ride after %s, then %s (acceptance check 10)',
  async (first, second) => {
    await uploadRide(user, recordings[first]);
    await uploadRide(user, recordings[second]);

    expect(await listUserRides(user)).toMatchObject([
      {
        id: recordings[first].id,
        source: 'merged',
        title: 'Phone title',
        deviceIds: ['test-phone', 'test-watch'],
        durationS: 400,
        newTileCount: 3,
      },
    ]);
  }
);

it('merges concurrent uploads', async () => {
  await Promise.all([
    uploadRide(user, recordings.phone),
    uploadRide(user, recordings.watch),
  ]);

  expect(await listUserRides(user)).toMatchObject([{ source: 'merged' }]);
});

it('shows the track of the phone with the heart rate of the watch', async () => {
  await uploadRide(user, recordings.phone);
  const phoneDetail = await user.api.get(`/rides/${recordings.phone.id}`);
  await uploadRide(user, {
    ...recordings.watch,
    tiles: buildTileRow(HOME_X, HOME_Y + 1, 3),
  });

  const mergedDetail = await user.api.get(`/rides/${recordings.phone.id}`);

  expect(mergedDetail.body.segments).toEqual([
    phoneDetail.body.segments[0].map(point => ({ ...point, hr: 150 })),
  ]);
});

it('claims the tiles of both recordings', async () => {
  await uploadRide(user, {
    ...recordings.watch,
    tiles: buildTileRow(HOME_X + 1, HOME_Y, 3),
  });

  const { ride } = await uploadRide(user, recordings.phone);

  expect(ride).toMatchObject({ source: 'merged', newTileCount: 4 });
});

it('keeps the part that only the watch recorded', async () => {
  await uploadLongTrackPart('phone', 0, 20);

  const { ride } = await uploadLongTrackPart('watch', 0, 100);

  expect(Date.parse(ride.endedAt)).toBe(longTrackPoints[100].timeMs);
});

it.each([
  [80, ['merged']],
  [78, ['watch', 'phone']],
])('lists an overlap of %i percent as %j', async (percent, expectedSources) => {
  const watchStartIndex = 50 - percent / 2;
  await uploadLongTrackPart('phone', 0, 50);
  await uploadLongTrackPart('watch', watchStartIndex, watchStartIndex + 50);

  const rides = await listUserRides(user);

  expect(rides.map(ride => ride.source)).toEqual(expectedSources);
});

it('unites two phone rides that one watch ride covers', async () => {
  const firstUpload = await uploadLongTrackPart('phone', 60, 100);
  await uploadLongTrackPart('phone', 0, 40);

  await uploadLongTrackPart('watch', 0, 100);

  expect(await listUserRides(user)).toMatchObject([
    { id: firstUpload.ride.id, source: 'merged', newTileCount: 11 },
  ]);
});

it('keeps a title that the rider set before the merge', async () => {
  await uploadRide(user, recordings.watch);
  await user.api
    .patch(`/rides/${recordings.watch.id}`)
    .send({ title: 'Renamed' });

  const { ride } = await uploadRide(user, recordings.phone);

  expect(ride.title).toBe('Renamed');
});

it('answers a retry of the second id with the merged ride', async () => {
  await uploadRide(user, recordings.phone);
  const { ride } = await uploadRide(user, recordings.watch);

  const response = await user.api
    .post('/rides')
    .send(buildRideUpload(recordings.watch));

  expect(response).toMatchObject({ status: 200, body: { ride } });
});

it('deletes the whole ride by the second id', async () => {
  await uploadRide(user, recordings.phone);
  await uploadRide(user, recordings.watch);

  await user.api.delete(`/rides/${recordings.watch.id}`).expect(200);

  expect(await listUserRides(user)).toEqual([]);
});
