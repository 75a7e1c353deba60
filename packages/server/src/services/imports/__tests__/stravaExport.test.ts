// Tests of the reader of Strava's activities.csv.

import { Readable } from 'node:stream';
import { expect, it } from 'vitest';
import { buildActivitiesCsv } from '../../../__tests__/support/archives';
import { findStravaMetadata, readStravaExport } from '../stravaExport';

const FILE_NAME = 'activities/7.fit.gz';
const CSV = buildActivitiesCsv([
  { id: 42, name: 'Café, then home', fileName: FILE_NAME },
]);
const METADATA = {
  stravaActivityId: '42',
  title: 'Café, then home',
  exclusion: null,
};

function readCsv(content) {
  return readStravaExport('activities.csv', async () =>
    Readable.from(Buffer.from(content))
  );
}

async function readMetadata(content, entryName = FILE_NAME) {
  return findStravaMetadata(await readCsv(content), entryName);
}

it.each([
  ['as exported', CSV],
  ['with a byte order mark', `\uFEFF${CSV}`],
  ['with CRLF line ends', CSV.replaceAll('\n', '\r\n')],
  ['with semicolons, as a spreadsheet saves it', CSV.replace(/,(?! )/g, ';')],
  ['with a multi-line description', CSV.replace('Ride,,', 'Ride,"one\ntwo",')],
  [
    'with the ten columns of 2018',
    `id,date,name,type,description,elapsed_time,distance,commute,gear,filename\n42,2018-05-01,"Café, then home",Ride,,600,3000,false,,${FILE_NAME}`,
  ],
])('reads the file %s', async (_variant, content) => {
  expect(await readMetadata(content)).toEqual(METADATA);
});

it('recognizes a virtual ride in a German export', async () => {
  const content = CSV.replace('Filename', 'Dateiname').replace(
    'Ride',
    'Virtuelle Radfahrt'
  );
  expect(await readMetadata(content)).toMatchObject({ exclusion: 'virtual' });
});

it('matches a file that was decompressed after the export', async () => {
  expect(await readMetadata(CSV, 'activities/7.fit')).toEqual(METADATA);
});

it("returns null for another service's activities.csv", async () => {
  expect(await readCsv('Activity Type,Date\nCycling,2024-05-01\n')).toBeNull();
});
