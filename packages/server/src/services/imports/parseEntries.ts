// Parses the entries of an import on all worker threads and groups the results,
// in entry order, into batches of one transaction each.

import { availableParallelism } from 'node:os';
import { pMapIterable } from 'p-map';
import type { ActivityResult } from '../parsing/parseActivity';
import type { ParserPool } from '../parsing/parserPool';
import type { ImportEntry } from './importEntry';
import { checkDecompressedBytes } from './listArchive';

export type ParsedEntry = ActivityResult & { name: string };

// The pool's queue stays short, so another user's file waits for few entries.
const PARSE_CONCURRENCY = availableParallelism() + 1;
// Parsing runs this far ahead while a batch is stored.
const MAX_PENDING_RESULT_COUNT = PARSE_CONCURRENCY * 16;

const MAX_BATCH_ENTRY_COUNT = 100;
// Bounds the delay of progress and the work that a crash loses.
const MAX_BATCH_AGE_MS = 2000;

export async function* parseEntries(
  parserPool: ParserPool,
  entries: ImportEntry[],
  hrUploadAllowed: boolean
): AsyncGenerator<ParsedEntry[]> {
  const parseEntry = async (entry: ImportEntry): Promise<ParsedEntry> => {
    if ('reason' in entry) {
      return { ...entry, contentByteCount: 0 };
    }
    const { name, source, metadata } = entry;
    const result = await parserPool.parseActivity({
      source,
      metadata,
      hrUploadAllowed,
    });
    return { ...result, name };
  };
  const results = pMapIterable(entries, parseEntry, {
    concurrency: PARSE_CONCURRENCY,
    backpressure: MAX_PENDING_RESULT_COUNT,
  });

  let batch: ParsedEntry[] = [];
  let batchStartMs = performance.now();
  let contentByteCount = 0;
  for await (const result of results) {
    // The ZIP directory does not declare the size of the content of a gzip file.
    contentByteCount += result.contentByteCount;
    checkDecompressedBytes(contentByteCount);
    batch.push(result);
    if (
      batch.length === MAX_BATCH_ENTRY_COUNT ||
      performance.now() - batchStartMs > MAX_BATCH_AGE_MS
    ) {
      yield batch;
      batch = [];
      batchStartMs = performance.now();
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}
