// Reads activities.csv of a Strava export, whose headers and activity types are
// in the account's language, and matches its rows to archive entries.

import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { MAX_ARCHIVE_ENTRY_COUNT } from '@quadrello/shared';
import { parse, type Options } from 'csv-parse';
import { classifyActivityType } from '../activityFiles/activityTypes';
import { sanitizeTitle } from '../titles';
import type { ArchiveMetadata } from '../parsing/parseActivity';

export const ACTIVITIES_CSV_NAME = 'activities.csv';

export interface StravaExport {
  /** The entry name of activities.csv without its last component. */
  rootPrefix: string;
  metadataByFileKey: Map<string, ArchiveMetadata>;
}

// Strava writes commas. A spreadsheet in many locales saves semicolons.
const CSV_DELIMITERS = [',', ';'];
const CSV_OPTIONS: Options = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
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

async function collectMetadata(
  rows: AsyncIterable<string[]>
): Promise<Map<string, ArchiveMetadata>> {
  const metadataByFileKey = new Map<string, ArchiveMetadata>();
  // Only the first four columns have had the same indices in all years.
  for await (const [stravaActivityId, , title, type, ...cells] of rows) {
    const fileName = cells.find(cell => ACTIVITY_FILE_PATTERN.test(cell));
    if (fileName && metadataByFileKey.size < MAX_ARCHIVE_ENTRY_COUNT) {
      // A spreadsheet can round a long id to a form such as 1.23457E+10.
      const hasId = ACTIVITY_ID_PATTERN.test(stravaActivityId);
      metadataByFileKey.set(getFileKey(fileName), {
        stravaActivityId: hasId ? stravaActivityId : undefined,
        title: sanitizeTitle(title),
        exclusion: classifyActivityType(type),
      });
    }
  }
  return metadataByFileKey;
}

/** Returns null for another service's file of the same name. */
export async function readStravaExport(
  csvEntryName: string,
  openCsv: () => Promise<Readable>
): Promise<StravaExport | null> {
  const rootPrefix = csvEntryName.slice(0, -ACTIVITIES_CSV_NAME.length);
  for (const delimiter of CSV_DELIMITERS) {
    const metadataByFileKey = await pipeline(
      await openCsv(),
      parse({ ...CSV_OPTIONS, delimiter }),
      collectMetadata
    );
    if (metadataByFileKey.size > 0) {
      return { rootPrefix, metadataByFileKey };
    }
  }
  return null;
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
