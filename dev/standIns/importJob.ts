// Builds the import jobs of test messages and of the in-memory backend.

import type { ImportJob } from '@quadrello/shared';

/** Returns a queued GPX job with `overrides` applied. */
export function buildImportJob(overrides: Partial<ImportJob> = {}): ImportJob {
  return {
    id: crypto.randomUUID(),
    userId: crypto.randomUUID(),
    kind: 'gpx',
    state: 'queued',
    fileName: 'ride.gpx',
    platform: null,
    ridesAdded: 0,
    routesAdded: 0,
    tilesAdded: 0,
    processedCount: 0,
    totalCount: null,
    skippedCounts: {},
    error: null,
    resumesAt: null,
    createdAt: new Date().toISOString(),
    finishedAt: null,
    ...overrides,
  };
}
