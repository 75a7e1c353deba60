// Tests of single-file uploads and of the job list.

import { once } from 'node:events';
import http from 'node:http';
import { gzipSync } from 'node:zlib';
import {
  importJobListSchema,
  MAX_ARCHIVE_BYTES,
  MAX_DECOMPRESSED_XML_BYTES,
  MAX_UPLOAD_FILE_BYTES,
} from '@quadrello/shared';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  buildFit,
  buildGpx,
  buildRideSegments,
  buildRouteGpx,
  buildTcx,
} from '../../__tests__/support/activityFiles';
import {
  importFile,
  listUploads,
  uploadFile,
} from '../../__tests__/support/imports';
import { POLL_OPTIONS } from '../../__tests__/support/jobs';
import { setUpTestServer } from '../../__tests__/support/testServer';
import { createTestUser } from '../../__tests__/support/testUser';
import { buildTrackWithTileCount } from '../../__tests__/support/tracks';

const server = setUpTestServer();

function buildPaddedGpx(byteCount) {
  const content = Buffer.alloc(byteCount, ' ');
  buildGpx().copy(content);
  return content;
}

/** Sends the start of an archive upload and leaves the request open. */
function startUpload(user, contentLength) {
  const request = http.request(`${server.url}/api/imports/archive`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${user.sessionToken}`,
      'Content-Type': 'multipart/form-data; boundary=part',
      'Content-Length': contentLength,
    },
  });
  request.write(
    '--part\r\nContent-Disposition: form-data; name="file"; filename="a.zip"\r\n\r\nPK'
  );
  onTestFinished(() => request.destroy());
  return request;
}

describe('POST /imports', () => {
  it.each([
    ['Zürich.gpx', 'gpx', buildGpx()],
    ['RIDE.FIT', 'fit', buildFit()],
    ['ride.tcx.gz', 'tcx', gzipSync(buildTcx())],
    ['really-fit.gpx', 'gpx', buildFit()],
  ])('adds the ride in %s', async (fileName, kind, content) => {
    const job = await importFile(
      await createTestUser(server),
      fileName,
      content
    );
    expect(job).toMatchObject({
      state: 'done',
      fileName,
      kind,
      ridesAdded: 1,
      error: null,
    });
  });

  it('lists the ride with the title from the file', async () => {
    const user = await createTestUser(server);
    await importFile(user, 'ride.gpx', buildGpx({ name: 'Lake loop' }));
    const { body } = await user.api.get('/rides');
    expect(body.rides).toMatchObject([{ title: 'Lake loop', source: 'file' }]);
  });

  it('is done with no ride added for the same file again', async () => {
    const user = await createTestUser(server);
    await importFile(user, 'ride.gpx', buildGpx());
    const job = await importFile(user, 'ride.gpx', buildGpx());
    expect(job).toMatchObject({
      state: 'done',
      ridesAdded: 0,
      error: null,
      skippedCounts: { duplicate: 1 },
    });
  });

  it.each([
    ['corrupt', Buffer.alloc(0)],
    ['no_position', buildFit({ fileType: 'monitoring' })],
    ['planned_route', buildRouteGpx()],
  ])('fails with %s', async (error, content) => {
    const job = await importFile(
      await createTestUser(server),
      'ride.gpx',
      content
    );
    expect(job).toMatchObject({ state: 'failed', error, ridesAdded: 0 });
  });

  it.each([
    [true, 141],
    [false, undefined],
  ])(
    'with hrUploadAllowed %s stores the heart rate %s',
    async (hrUploadAllowed, expectedHr) => {
      const user = await createTestUser(server, { hrUploadAllowed });
      const segments = [
        buildRideSegments()[0].map(point => ({ ...point, hr: 141 })),
      ];
      await importFile(user, 'ride.fit', buildFit({ segments }));
      const [ride] = (await user.api.get('/rides')).body.rides;
      const { body } = await user.api.get(`/rides/${ride.id}`);
      expect(body.segments[0][0].hr).toBe(expectedHr);
    }
  );

  it('returns 422 unsupported for another extension', async () => {
    const user = await createTestUser(server);
    const { body } = await uploadFile(user, 'ride.kml', buildGpx()).expect(422);
    expect(body.error.code).toBe('unsupported');
  });

  it('returns 422 without a file', async () => {
    const user = await createTestUser(server);
    const { body } = await user.api.post('/imports').send({}).expect(422);
    expect(body.error.code).toBe('invalid_request');
  });
});

describe('size limits', () => {
  it('imports a file of exactly the upload limit', async () => {
    const job = await importFile(
      await createTestUser(server),
      'ride.gpx',
      buildPaddedGpx(MAX_UPLOAD_FILE_BYTES)
    );
    expect(job.ridesAdded).toBe(1);
  });

  it('returns 413 for one byte more', async () => {
    const user = await createTestUser(server);
    const { body } = await uploadFile(
      user,
      'ride.gpx',
      buildPaddedGpx(MAX_UPLOAD_FILE_BYTES + 1)
    ).expect(413);
    expect(body.error.code).toBe('too_large');
  });

  it('fails with too_large when gzip data exceeds the limit', async () => {
    const content = gzipSync(buildPaddedGpx(MAX_DECOMPRESSED_XML_BYTES + 1), {
      level: 1,
    });
    const job = await importFile(
      await createTestUser(server),
      'ride.gpx.gz',
      content
    );
    expect(job.error).toBe('too_large');
  });

  it('fails with too_large for a track of more than 50,000 tiles', async () => {
    const content = buildGpx({ segments: buildTrackWithTileCount(50_001) });
    const job = await importFile(
      await createTestUser(server),
      'ride.gpx',
      content
    );
    expect(job.error).toBe('too_large');
  });

  it('returns 413 before an oversized archive has been sent', async () => {
    const request = startUpload(
      await createTestUser(server),
      2 * MAX_ARCHIVE_BYTES
    );
    const [response] = await once(request, 'response');
    expect(response.statusCode).toBe(413);
  });
});

describe('uploaded files', () => {
  it.each([
    ['is done', buildGpx()],
    ['has failed', buildRouteGpx()],
  ])('are deleted when the job %s', async (_state, content) => {
    const user = await createTestUser(server);
    await importFile(user, 'ride.gpx', content);
    expect(await listUploads(server.context.config, user.id)).toEqual([]);
  });

  it('are deleted when the upload is aborted', async () => {
    const user = await createTestUser(server);
    const getUploads = () => listUploads(server.context.config, user.id);
    const request = startUpload(user, 1000);
    await expect.poll(getUploads, POLL_OPTIONS).toHaveLength(1);
    await once(request.destroy(), 'error');
    await expect.poll(getUploads, POLL_OPTIONS).toEqual([]);
  });
});

describe('GET /imports', () => {
  it("lists the user's own jobs, newest first", async () => {
    const user = await createTestUser(server);
    await importFile(user, 'first.gpx', buildGpx());
    await importFile(await createTestUser(server), 'other.gpx', buildGpx());
    await importFile(user, 'second.gpx', buildGpx());
    const { jobs } = importJobListSchema.parse(
      (await user.api.get('/imports')).body
    );
    expect(jobs.map(job => job.fileName)).toEqual(['second.gpx', 'first.gpx']);
  });

  it("returns 404 for another user's job", async () => {
    const job = await importFile(
      await createTestUser(server),
      'ride.gpx',
      buildGpx()
    );
    const otherUser = await createTestUser(server);
    expect((await otherUser.api.get(`/imports/${job.id}`)).status).toBe(404);
  });
});
