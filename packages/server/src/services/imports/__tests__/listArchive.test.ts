// Tests of which entries of a ZIP are imported, and of the archive limits.

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_DECOMPRESSED_ARCHIVE_BYTES,
} from '@quadrello/shared';
import { expect, it, onTestFinished, vi } from 'vitest';
import { buildZip } from '../../../__tests__/support/archives';
import { listArchive } from '../listArchive';

vi.mock('@quadrello/shared', async importOriginal => ({
  ...(await importOriginal()),
  MAX_ARCHIVE_ENTRY_COUNT: 10,
  MAX_DECOMPRESSED_ARCHIVE_BYTES: 10_000,
}));

const DIRECTORY_RECORD_SIGNATURE = 'PK\x01\x02';
const DIRECTORY_FLAGS_OFFSET = 8;
const ENCRYPTED_FLAG = 1;

async function listEntries(content) {
  const directory = await mkdtemp(path.join(tmpdir(), 'quadrello-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const archivePath = path.join(directory, 'upload');
  await writeFile(archivePath, content);
  return listArchive(archivePath, directory);
}

async function buildZipWithFlags(entryName, flags) {
  const content = await buildZip({ [entryName]: '<gpx/>' });
  content.writeUInt16LE(
    flags,
    content.indexOf(DIRECTORY_RECORD_SIGNATURE) + DIRECTORY_FLAGS_OFFSET
  );
  return content;
}

function buildZipWithEntryCount(entryCount) {
  const entries = Array.from({ length: entryCount }, (_, index) => [
    `${index}.gpx`,
    '',
  ]);
  return buildZip(Object.fromEntries(entries));
}

it('ignores photos, other documents and macOS attribute files', async () => {
  const content = await buildZip({
    'rides/RIDE.GPX': '',
    'rides/photo.jpg': '',
    'rides/contacts.csv': '',
    '__MACOSX/rides/._RIDE.GPX': '',
  });
  expect(await listEntries(content)).toMatchObject([
    { name: 'rides/RIDE.GPX' },
  ]);
});

it('reads a UTF-8 name that lacks its flag', async () => {
  const content = await buildZipWithFlags('Zürich.gpx', 0);
  expect(await listEntries(content)).toMatchObject([{ name: 'Zürich.gpx' }]);
});

it.each([
  ['ab\\ride.gpx', 'ab/ride.gpx'],
  ['../ride.gpx', '../ride.gpx'],
])('lists an entry named %s as %s', async (storedName, name) => {
  const content = await buildZip({ 'xx/ride.gpx': '' });
  content.write(storedName, content.lastIndexOf('xx/ride.gpx'));
  expect(await listEntries(content)).toMatchObject([{ name }]);
});

it('skips an encrypted entry as unsupported', async () => {
  const content = await buildZipWithFlags('ride.gpx', ENCRYPTED_FLAG);
  expect(await listEntries(content)).toEqual([
    { name: 'ride.gpx', reason: 'unsupported' },
  ]);
});

it('continues after an unreadable nested ZIP', async () => {
  const content = await buildZip({ 'part.zip': 'broken', 'ride.gpx': '' });
  expect(await listEntries(content)).toMatchObject([
    { name: 'part.zip', reason: 'corrupt' },
    { name: 'ride.gpx' },
  ]);
});

it('skips a ZIP on the second level of nesting as too_large', async () => {
  const innerZip = await buildZip({
    'inner.zip': await buildZip({ 'ride.gpx': '' }),
  });
  expect(await listEntries(await buildZip({ 'part.zip': innerZip }))).toEqual([
    { name: 'inner.zip', reason: 'too_large' },
  ]);
});

it('accepts the maximum entry count', async () => {
  const content = await buildZipWithEntryCount(MAX_ARCHIVE_ENTRY_COUNT);
  expect(await listEntries(content)).toHaveLength(MAX_ARCHIVE_ENTRY_COUNT);
});

it('counts nested entries toward the entry limit', async () => {
  const content = await buildZip({
    'part.zip': await buildZipWithEntryCount(MAX_ARCHIVE_ENTRY_COUNT),
  });
  await expect(listEntries(content)).rejects.toMatchObject({
    code: 'too_large',
  });
});

it('rejects an archive that decompresses past the limit', async () => {
  const content = await buildZip({
    'ride.gpx': Buffer.alloc(MAX_DECOMPRESSED_ARCHIVE_BYTES + 1),
  });
  await expect(listEntries(content)).rejects.toMatchObject({
    code: 'too_large',
  });
});
