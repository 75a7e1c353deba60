// Tests of the GPX and TCX readers.

import { MAX_RIDE_POINT_COUNT } from '@quadrello/shared';
import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  buildGpx,
  buildGpxDocument,
  buildGpxTrack,
  buildRideSegments,
  buildTcx,
} from '../../../__tests__/support/activityFiles';
import { buildZip } from '../../../__tests__/support/archives';
import { readActivityFile } from '../readActivityFile';

const [RIDE] = buildRideSegments();
const TWO_SEGMENTS = [RIDE.slice(0, 10), RIDE.slice(20)];

async function readSegments(content) {
  const { tracks } = await readActivityFile(Buffer.from(content));
  return tracks
    .flatMap(track => track.segments)
    .filter(segment => segment.length > 0);
}

async function readGpxPoint(children, attributes = 'lat="48" lon="9"') {
  const point = `<trkpt ${attributes}>${children}</trkpt>`;
  const segments = await readSegments(
    buildGpxDocument(`<trk><trkseg>${point}</trkseg></trk>`)
  );
  return segments[0][0];
}

async function readTitle(content) {
  return (await readActivityFile(content)).title;
}

afterEach(() => vi.unstubAllEnvs());

describe.each([
  ['GPX', buildGpx],
  ['TCX', buildTcx],
])('%s', (_format, buildFile) => {
  it('keeps segments apart', async () => {
    expect(await readSegments(buildFile({ segments: TWO_SEGMENTS }))).toEqual(
      TWO_SEGMENTS
    );
  });

  it('reads the heart rate', async () => {
    const segments = [RIDE.map(point => ({ ...point, hr: 141 }))];
    expect(await readSegments(buildFile({ segments }))).toEqual(segments);
  });

  it.each([
    ['leading spaces', text => `          ${text}`],
    ['a byte order mark', text => `\uFEFF${text}`],
    ['CRLF line ends', text => text.replaceAll('\n', '\r\n')],
    ['UTF-16 encoding', text => Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['namespace prefixes', text => text.replace(/<(\/?)(?=\w)/g, '<$1ns:')],
    ['trailing NUL bytes', text => `${text}\0\0\0`],
  ])('reads a file with %s', async (_variant, convertText) => {
    expect(await readSegments(convertText(buildFile().toString()))).toEqual([
      RIDE,
    ]);
  });

  it('rejects a file that ends early as corrupt', async () => {
    await expect(
      readActivityFile(buildFile().subarray(0, -100))
    ).rejects.toMatchObject({ code: 'corrupt' });
  });
});

describe('GPX points', () => {
  it('reads a time without an offset as UTC', async () => {
    vi.stubEnv('TZ', 'Asia/Tokyo');
    const point = await readGpxPoint('<time>2024-05-01T08:00:00</time>');
    expect(point.timeMs).toBe(Date.UTC(2024, 4, 1, 8));
  });

  it('treats a placeholder time as missing', async () => {
    const point = await readGpxPoint('<time>0001-01-01T00:00:00Z</time>');
    expect(point.timeMs).toBeNaN();
  });

  it('ignores a time inside extensions', async () => {
    const point = await readGpxPoint(
      '<extensions><time>2024-05-01T08:00:00Z</time></extensions>'
    );
    expect(point.timeMs).toBeNaN();
  });

  it('does not read an empty latitude as the equator', async () => {
    const point = await readGpxPoint('', 'lat="" lon="9"');
    expect(point.lat).toBeNaN();
  });

  it('reads the accuracy of Apple Health', async () => {
    const point = await readGpxPoint(
      '<extensions><hAcc>65.5</hAcc></extensions>'
    );
    expect(point.accuracyM).toBe(65.5);
  });

  it('rejects more points than a ride may have as too_large', async () => {
    const content = buildGpxDocument(
      '<trkpt/>'.repeat(MAX_RIDE_POINT_COUNT + 1)
    );
    await expect(readActivityFile(content)).rejects.toMatchObject({
      code: 'too_large',
    });
  });
});

describe('GPX titles', () => {
  const METADATA =
    '<metadata><name>Export</name><author><name>Ada</name></author></metadata>';

  it('prefers the name of the track', async () => {
    expect(
      await readTitle(
        buildGpxDocument(METADATA + buildGpxTrack({ name: 'Lake' }))
      )
    ).toBe('Lake');
  });

  it('falls back to the name of the document', async () => {
    expect(await readTitle(buildGpxDocument(METADATA + buildGpxTrack()))).toBe(
      'Export'
    );
  });

  it.each(['Tea &amp; cake', 'Tea & cake', '<![CDATA[Tea & cake]]>'])(
    'reads the ampersand in %s',
    async name => {
      expect(
        await readTitle(buildGpxDocument(`<trk><name>${name}</name></trk>`))
      ).toBe('Tea & cake');
    }
  );

  it('uses the declared encoding', async () => {
    const text = buildGpx({ name: 'Zürich' })
      .toString()
      .replace('UTF-8', 'ISO-8859-1');
    expect(await readTitle(Buffer.from(text, 'latin1'))).toBe('Zürich');
  });
});

describe('other content', () => {
  it.each([
    ['an empty file', 'corrupt', ''],
    ['plain text', 'corrupt', 'not a ride'],
    ['unbounded nesting', 'corrupt', `<gpx>${'<a>'.repeat(100)}</gpx>`],
    ['KML', 'unsupported', '<kml></kml>'],
    ['a saved web page', 'unsupported', '<!DOCTYPE html><html></html>'],
  ])('rejects %s as %s', async (_description, code, text) => {
    await expect(readActivityFile(Buffer.from(text))).rejects.toMatchObject({
      code,
    });
  });

  it('rejects a ZIP as unsupported', async () => {
    const content = await buildZip(
      { 'ride.gpx': buildGpx() },
      { compress: false }
    );
    await expect(readActivityFile(content)).rejects.toMatchObject({
      code: 'unsupported',
    });
  });
});
