// Builds ZIP archives and Strava's activities.csv for server and end-to-end tests.

import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';

/** `entries` maps each entry name to its content. */
export function buildZip(
  entries: Record<string, Buffer | string>,
  { compress = true } = {}
): Promise<Buffer> {
  const zipFile = new ZipFile();
  for (const [name, content] of Object.entries(entries)) {
    zipFile.addBuffer(Buffer.from(content), name, { compress });
  }
  zipFile.end();
  return buffer(zipFile.outputStream);
}

const ENGLISH_HEADER =
  'Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Elapsed Time,Distance,' +
  'Max Heart Rate,Relative Effort,Commute,Activity Private Note,Activity Gear,Filename,Athlete Weight';

interface CsvActivity {
  id: number | string;
  name: string;
  type?: string;
  /** Relative to activities.csv, such as `activities/1.gpx`. */
  fileName: string;
}

function buildCsvRow({
  id,
  name,
  type = 'Ride',
  fileName,
}: CsvActivity): string {
  const quotedName = `"${name.replaceAll('"', '""')}"`;
  return `${id},"May 1, 2024, 8:00:00 AM",${quotedName},${type},,600,3.00,,,false,,,${fileName},`;
}

export function buildActivitiesCsv(activities: CsvActivity[]): string {
  return `${[ENGLISH_HEADER, ...activities.map(buildCsvRow)].join('\n')}\n`;
}
