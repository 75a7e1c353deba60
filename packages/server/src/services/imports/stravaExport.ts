// Reads activities.csv of a Strava export, whose headers and activity types are
// in the account's language, and matches its rows to archive entries.

import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { MAX_ARCHIVE_ENTRY_COUNT } from '@quadrello/shared';
import { parse, type Options } from 'csv-parse';
import { classifyActivityType } from '../activityFiles/activityTypes';
import { cleanTitle } from '../activityFiles/titles';
import type { ArchiveMetadata } from '../parsing/parseActivity';

export const ACTIVITIES_CSV_NAME = 'activities.csv';

export interface StravaExport {
  /** The entry name of activities.csv without its last component. */
  rootPrefix: string;
  metadataByFileKey: Map<string, ArchiveMetadata>;
}

const CSV_OPTIONS: Options = {
  bom: true,
  relax_quotes: true,
  relax_column_count: true,
  skip_empty_lines: true,
  max_record_size: 2 ** 20,
};

const ACTIVITY_ID_PATTERN = /^\d{1,20}$/;
const ACTIVITY_FILE_PATTERN = /^activities\/[\w.-]{1,100}$/;

/** Ignores `.gz`, which is gone when a user has unpacked the files. */
function getFileKey(relativeName: string): string {
  return relativeName.toLowerCase().replace(/\.gz$/, '');
}

function addRow({ metadataByFileKey }: StravaExport, cells: string[]): void {
  // Only the first four columns have had the same indices in all years.
  const [stravaActivityId, , title, type, ...otherCells] = cells;
  const fileName = otherCells.find(cell => ACTIVITY_FILE_PATTERN.test(cell));
  if (
    fileName &&
    ACTIVITY_ID_PATTERN.test(stravaActivityId) &&
    metadataByFileKey.size < MAX_ARCHIVE_ENTRY_COUNT
  ) {
    metadataByFileKey.set(getFileKey(fileName), {
      stravaActivityId,
      title: cleanTitle(title),
      exclusion: classifyActivityType(type),
    });
  }
}

/** Returns null for another service's file of the same name. */
export async function readStravaExport(
  csvEntryName: string,
  csvStream: Readable
): Promise<StravaExport | null> {
  const stravaExport: StravaExport = {
    rootPrefix: csvEntryName.slice(0, -ACTIVITIES_CSV_NAME.length),
    metadataByFileKey: new Map(),
  };
  await pipeline(
    csvStream,
    parse(CSV_OPTIONS),
    async (rows: AsyncIterable<string[]>) => {
      for await (const cells of rows) {
        addRow(stravaExport, cells);
      }
    }
  );
  return stravaExport.metadataByFileKey.size > 0 ? stravaExport : null;
}

export function findStravaMetadata(
  { rootPrefix, metadataByFileKey }: StravaExport,
  entryName: string
): ArchiveMetadata | undefined {
  if (!entryName.startsWith(rootPrefix)) {
    return undefined;
  }
  const fileKey = getFileKey(entryName.slice(rootPrefix.length));
  return fileKey.startsWith('routes/')
    ? { exclusion: 'planned_route' }
    : metadataByFileKey.get(fileKey);
}
