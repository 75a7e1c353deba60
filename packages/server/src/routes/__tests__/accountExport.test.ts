// Tests GET /account/export and its download tickets.

import { promisify } from 'node:util';
import { beforeEach, describe, expect, it } from 'vitest';
import yauzl from 'yauzl';
import { runDueJobs } from '../../__tests__/support/jobs';
import { setUpTestServer } from '../../__tests__/support/testServer';
import { createTestUser } from '../../__tests__/support/testUser';
import {
  buildTileRow,
  buildTrack,
  getStartOnDay,
  HOME_X,
  HOME_Y,
  listUserRides,
  listUserTiles,
  uploadRide,
} from '../../__tests__/support/tracks';
import { MS_PER_MINUTE } from '../../services/durations';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await createTestUser(server, { hrUploadAllowed: true });
});

async function downloadArchive(request = user.api.get('/account/export')) {
  const response = await request.responseType('blob').expect(200);
  return response.body;
}

async function countEntries(archive) {
  const zipFile = await promisify(yauzl.fromBuffer)(archive, {
    lazyEntries: true,
  });
  return zipFile.entryCount;
}

async function importIntoNewAccount(archive) {
  const newUser = await createTestUser(server, { hrUploadAllowed: true });
  await newUser.api
    .post('/imports/archive')
    .attach('file', archive, 'rides.zip')
    .expect(202);
  await runDueJobs(server.context);
  return newUser;
}

async function createTicketPath() {
  const { body } = await user.api.post('/account/export-tickets').expect(201);
  return `/account/export?ticket=${body.ticket}`;
}

describe('the archive', () => {
  it('is empty when only other users have rides', async () => {
    await uploadRide(await createTestUser(server));

    expect(await countEntries(await downloadArchive())).toBe(0);
  });

  it('has one file for each recording of a merged ride', async () => {
    await uploadRide(user);
    await uploadRide(user, { source: 'watch' });

    expect(await countEntries(await downloadArchive())).toBe(2);
  });

  it('gives a new account the same tiles', async () => {
    await uploadRide(user);
    await uploadRide(user, {
      source: 'watch',
      tiles: buildTileRow(HOME_X + 1, HOME_Y, 3),
    });
    const pausedTrack = [0, 1].flatMap(index =>
      buildTrack({
        tiles: buildTileRow(HOME_X + 3 * index, HOME_Y + 2, 2),
        startedAt: getStartOnDay(1 + index / 24),
      })
    );
    await uploadRide(user, { segments: pausedTrack });

    const newUser = await importIntoNewAccount(await downloadArchive());

    expect(await listUserTiles(newUser)).toEqual(await listUserTiles(user));
  });

  it('gives a new account the same titles', async () => {
    const titles = [
      '',
      'Café & <b>"cake"</b> 🚴',
      '../..',
      'Indoor pool, then Zwift HQ',
    ];
    for (const [index, title] of titles.entries()) {
      const { ride } = await uploadRide(user, {
        startedAt: getStartOnDay(-index),
      });
      await user.api.patch(`/rides/${ride.id}`).send({ title });
    }

    const newUser = await importIntoNewAccount(await downloadArchive());

    const rides = await listUserRides(newUser);
    expect(rides.map(ride => ride.title)).toEqual(titles);
  });

  it('gives a new account the same heart rate', async () => {
    await uploadRide(user, { hr: 133 });

    const newUser = await importIntoNewAccount(await downloadArchive());

    const [ride] = await listUserRides(newUser);
    const detail = await newUser.api.get(`/rides/${ride.id}`);
    expect(detail.body.segments[0][0].hr).toBe(133);
  });
});

describe('authorization', () => {
  it('returns 401 without a session or a ticket', async () => {
    await server.api.get('/account/export').expect(401);
  });

  it('accepts a ticket in place of a session', async () => {
    await uploadRide(user);

    const archive = await downloadArchive(
      server.api.get(await createTicketPath())
    );

    expect(await countEntries(archive)).toBe(1);
  });

  it('returns 401 for a used ticket', async () => {
    const ticketPath = await createTicketPath();
    await downloadArchive(server.api.get(ticketPath));

    await server.api.get(ticketPath).expect(401);
  });

  it('returns 401 for a ticket that is a minute old', async () => {
    const ticketPath = await createTicketPath();
    server.clock.advance(MS_PER_MINUTE);

    await server.api.get(ticketPath).expect(401);
  });
});
