// Streams a ZIP with one GPX file per recording. One track at a time is in memory.

import { Readable } from 'node:stream';
import { and, eq, sql } from 'drizzle-orm';
import { ZipFile } from 'yazl';
import type { Queryable } from '../../db/client';
import { recordings, rides } from '../../db/schema/rides';
import type { Recording } from '../rides/prepareRecording';
import { loadRecordingTrack } from '../rides/rideTrack';
import { GPX_FOOTER, GPX_HEADER, renderGpxTrack } from './gpx';

type ArchiveEntry = Pick<Recording, 'id' | 'source' | 'startedAtMs' | 'title'>;

/** Every entry has its ride's title, so that any of them restores it. */
function listEntries(
  queryable: Queryable,
  userId: string
): Promise<ArchiveEntry[]> {
  return queryable
    .select({
      id: recordings.id,
      source: recordings.source,
      startedAtMs: recordings.startedAtMs,
      title: sql<string>`coalesce(${rides.customTitle}, ${rides.title})`,
    })
    .from(recordings)
    .innerJoin(
      rides,
      and(eq(rides.userId, userId), eq(rides.id, recordings.rideId))
    )
    .where(eq(recordings.userId, userId))
    .orderBy(recordings.startedAtMs);
}

function getEntryName({ id, source, startedAtMs }: ArchiveEntry): string {
  const [date] = new Date(startedAtMs).toISOString().split('T');
  return `${date}-${source}-${id}.gpx`;
}

/** The track is loaded only when the archive reaches this entry. */
async function* generateGpxFile(
  queryable: Queryable,
  { id, title }: ArchiveEntry
): AsyncGenerator<Buffer> {
  const segments = await loadRecordingTrack(queryable, id);
  yield Buffer.from(GPX_HEADER + renderGpxTrack(title, segments) + GPX_FOOTER);
}

export async function createRideArchive(
  queryable: Queryable,
  userId: string
): Promise<Readable> {
  const zipFile = new ZipFile();
  const archiveStream = zipFile.outputStream as Readable;
  const abortArchive = (error: Error): void => {
    archiveStream.destroy(error);
  };
  zipFile.on('error', abortArchive);
  for (const entry of await listEntries(queryable, userId)) {
    zipFile.addReadStreamLazy(getEntryName(entry), callback => {
      const gpxStream = Readable.from(generateGpxFile(queryable, entry));
      callback(null, gpxStream.on('error', abortArchive));
    });
  }
  zipFile.end();
  return archiveStream;
}
