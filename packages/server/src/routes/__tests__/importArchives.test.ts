// Tests of POST /imports/archive with the layouts of real exports.

import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import {
  buildFit,
  buildGpx,
  buildRideSegments,
  buildTcx,
} from '../../__tests__/support/activityFiles';
import { buildActivitiesCsv, buildZip } from '../../__tests__/support/archives';
import { importArchive, importFile } from '../../__tests__/support/imports';
import { setUpTestServer } from '../../__tests__/support/testServer';
import { createTestUser } from '../../__tests__/support/testUser';

const server = setUpTestServer();

describe.each([
  ['as downloaded', ''],
  ['zipped again with its directory', 'export_123/'],
])('a Strava export %s', (_variant, root) => {
  function buildEntries(type = 'Ride') {
    const fileName = 'activities/7.tcx.gz';
    return {
      [`${root}${fileName}`]: gzipSync(buildTcx()),
      [`${root}activities.csv`]: buildActivitiesCsv([
        { id: 42, name: 'Lake loop', type, fileName },
      ]),
    };
  }

  it('takes title and id from activities.csv', async () => {
    const user = await createTestUser(server);
    await importArchive(user, buildEntries());
    const { body } = await user.api.get('/rides');
    expect(body.rides).toMatchObject([
      { title: 'Lake loop', externalId: '42' },
    ]);
  });

  it('skips a ride that only activities.csv marks as virtual', async () => {
    const job = await importArchive(
      await createTestUser(server),
      buildEntries('Virtual Ride')
    );
    expect(job).toMatchObject({ ridesAdded: 0, skippedCounts: { virtual: 1 } });
  });

  it('skips routes/ even when a file there has times', async () => {
    const fileName = `${root}routes/1.gpx`;
    const job = await importArchive(await createTestUser(server), {
      ...buildEntries(),
      [fileName]: buildGpx({ segments: buildRideSegments(1) }),
    });
    expect(job.skippedFiles).toEqual([{ fileName, reason: 'planned_route' }]);
  });
});

it('imports the nested ZIPs of a Garmin export without listing device data', async () => {
  const directory = 'DI_CONNECT/DI-Connect-Uploaded-Files';
  const job = await importArchive(await createTestUser(server), {
    [`${directory}/UploadedFiles_0-_Part1.zip`]: await buildZip({
      '1.fit': buildFit(),
      '2.fit': buildFit({ fileType: 'monitoring' }),
    }),
    [`${directory}/UploadedFiles_0-_Part2.zip`]: await buildZip({
      '3.fit': buildFit({ segments: buildRideSegments(1) }),
    }),
  });
  expect(job).toMatchObject({
    ridesAdded: 2,
    processedCount: 3,
    totalCount: 3,
    skippedFiles: [],
  });
});

it('continues past bad files and lists them', async () => {
  const job = await importArchive(await createTestUser(server), {
    'cut.gpx': buildGpx().subarray(0, 500),
    'ride.gpx': buildGpx(),
    'copy.fit': buildFit(),
  });
  expect(job).toMatchObject({
    state: 'done',
    ridesAdded: 1,
    skippedFiles: [
      { fileName: 'cut.gpx', reason: 'corrupt' },
      { fileName: 'copy.fit', reason: 'duplicate' },
    ],
  });
});

it('reports by how much the tile count rose', async () => {
  const user = await createTestUser(server);
  const firstJob = await importFile(user, 'ride.gpx', buildGpx());
  const job = await importArchive(user, {
    '1.gpx': buildGpx(),
    '2.gpx': buildGpx({ segments: buildRideSegments(1) }),
  });
  const { body: score } = await user.api.get('/score');
  expect(job.tilesAdded).toBe(score.totalTiles - firstJob.tilesAdded);
});

it('skips an entry whose checksum does not match', async () => {
  const content = await buildZip(
    { 'ride.gpx': buildGpx() },
    { compress: false }
  );
  content.write('41.89', content.indexOf('41.88'));
  const job = await importFile(
    await createTestUser(server),
    'export.zip',
    content
  );
  expect(job.skippedCounts).toEqual({ corrupt: 1 });
});

it('is done with a total of 0 for a ZIP without activity files', async () => {
  const job = await importArchive(await createTestUser(server), {
    'photo.jpg': '',
  });
  expect(job).toMatchObject({ state: 'done', totalCount: 0 });
});

it('fails with corrupt for an incomplete download', async () => {
  const content = await buildZip({ 'ride.gpx': buildGpx() });
  const job = await importFile(
    await createTestUser(server),
    'export.zip',
    content.subarray(0, -30)
  );
  expect(job).toMatchObject({ state: 'failed', error: 'corrupt' });
});
