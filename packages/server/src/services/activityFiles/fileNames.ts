// Recognizes activity files by name. Their content decides how they are read.

const ACTIVITY_FORMATS = ['gpx', 'fit', 'tcx'] as const;
export type ActivityFormat = (typeof ACTIVITY_FORMATS)[number];

// Browsers and file managers add suffixes: `ride.gpx.xml`, `ride.fit (1).gz`.
const EXTENSION_PATTERN = /\.(gpx|fit|tcx)[ (\d)]*(?:\.(?:gz|xml|txt|bin))?$/i;

export function getActivityFormat(fileName: string): ActivityFormat | null {
  const extension = EXTENSION_PATTERN.exec(fileName)?.[1].toLowerCase();
  return ACTIVITY_FORMATS.find(format => format === extension) ?? null;
}

export function removeActivityExtension(fileName: string): string {
  return fileName.replace(EXTENSION_PATTERN, '');
}
