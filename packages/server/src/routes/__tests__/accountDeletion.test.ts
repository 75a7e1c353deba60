// Tests the deletion of an account.

import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildGpx } from '../../__tests__/support/activityFiles';
import { runDueJobs } from '../../__tests__/support/jobs';
import { openRequest } from '../../__tests__/support/openRequest';
import { expectError } from '../../__tests__/support/responses';
import { requestLinkToken, signInByLink } from '../../__tests__/support/signIn';
import { findTablesContaining } from '../../__tests__/support/tables';
import { setUpTestServer } from '../../__tests__/support/testServer';
import { createTestUser } from '../../__tests__/support/testUser';
import {
  buildRideUpload,
  buildTrack,
  getStartOnDay,
  listUserRides,
  listUserTiles,
  uploadRide,
} from '../../__tests__/support/tracks';
import { hashText } from '../../services/auth/tokens';
import { getUserUploadDirectory } from '../../services/imports/uploads';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

async function createRecordsOfEveryKind() {
  const gpxFile = buildGpx({ segments: buildTrack() });
  await uploadRide(user);
  const { ride } = await uploadRide(user, { startedAt: getStartOnDay(1) });
  await user.api.delete(`/rides/${ride.id}`).expect(200);
  await user.api.post('/routes').attach('file', gpxFile, 'a.gpx').expect(201);
  await user.api.post('/imports').attach('file', gpxFile, 'a.gpx').expect(202);
  await user.api
    .post('/feedback')
    .send({ kind: 'idea', text: 'More' })
    .expect(201);
  await user.api.post('/account/export-tickets').expect(201);
  await requestLinkToken(server, { email: user.email });
  await runDueJobs(server.context);
}

describe('DELETE /account', () => {
  it('signs out every device (acceptance check 11)', async () => {
    const otherDevice = await signInByLink(server, { email: user.email });

    await user.api.delete('/account').expect(204);

    await user.api.get('/score').expect(401);
    await otherDevice.api.get('/score').expect(401);
  });

  it('lets the same address start empty (acceptance check 11)', async () => {
    await uploadRide(user);
    await user.api.delete('/account');

    const newUser = await signInByLink(server, { email: user.email });

    expect(await listUserRides(newUser)).toEqual([]);
    expect(await listUserTiles(newUser)).toEqual([]);
  });

  it('leaves neither id nor address in any table, not even hashed', async () => {
    await createRecordsOfEveryKind();
    const identifiers = [user.id, user.email].flatMap(text => [
      text,
      hashText(text),
    ]);
    const findTables = () =>
      Promise.all(identifiers.map(text => findTablesContaining(server, text)));
    expect(await findTables()).not.toContainEqual([]);

    await user.api.delete('/account');

    expect(await findTables()).toEqual([[], [], [], []]);
  });

  it('cascades to every table except those that no user owns', async () => {
    const { rows } = await server.context.database.$client.query(`
      select relname from pg_stat_user_tables
      where schemaname = 'public' and relid not in (
        select conrelid from pg_constraint
        where confrelid = 'users'::regclass and confdeltype = 'c'
      )
      order by relname
    `);

    expect(rows.map(row => row.relname)).toEqual([
      'rate_limits',
      'sign_in_links',
      'users',
      'worker_pools',
    ]);
  });

  it('removes uploaded files', async () => {
    const { config } = server.context;
    const userDirectory = getUserUploadDirectory(config, user.id);
    await mkdir(userDirectory, { recursive: true });
    await writeFile(path.join(userDirectory, 'upload'), 'content');

    await user.api.delete('/account');

    expect(await readdir(config.uploadDirectory)).not.toContain(user.id);
  });

  it('leaves nothing of uploads that run at the same time', async () => {
    const postRide = day =>
      user.api
        .post('/rides')
        .send(buildRideUpload({ startedAt: getStartOnDay(day) }));

    const responses = await Promise.all([
      postRide(0),
      postRide(1),
      user.api.delete('/account').expect(204),
      postRide(2),
    ]);

    expect(responses.filter(response => response.serverError)).toEqual([]);
    expect(await findTablesContaining(server, user.id)).toEqual([]);
  });

  it('returns 401 for a request that passed its session check earlier', async () => {
    const request = await openRequest(server, user, 'POST', '/feedback');
    await user.api.delete('/account').expect(204);

    const response = await request.sendBody({ kind: 'idea', text: 'More' });

    expectError(response, 401, 'unauthorized');
  });

  it('keeps the data of other users', async () => {
    const otherUser = await createTestUser(server);
    const { ride } = await uploadRide(otherUser);

    await user.api.delete('/account');

    expect(await listUserRides(otherUser)).toEqual([ride]);
  });
});
