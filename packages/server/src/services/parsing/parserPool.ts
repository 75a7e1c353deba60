// Runs the parsers on worker threads. Ordinary inputs use every core; large
// ones share a single thread, which bounds the memory of the process.

import { availableParallelism } from 'node:os';
import {
  BYTES_PER_MB,
  MAX_DECOMPRESSED_FIT_BYTES,
  MAX_DECOMPRESSED_XML_BYTES,
} from '@quadrello/shared';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import { Piscina } from 'piscina';
import type * as parserWorker from '../../parserWorker';
import type { SizeLimits } from './fileContent';
import type { ActivityResult, ActivityTask } from './parseActivity';
import {
  parseRideUpload,
  type RideUploadOutcome,
  type RideUploadTask,
} from './parseRideUpload';
import type { RouteResult } from './parseRoute';

export interface ParserPool {
  parseActivity(task: ActivityTask): Promise<ActivityResult>;
  parseRideUpload(task: RideUploadTask): Promise<RideUploadOutcome>;
  parseRoute(bytes: Uint8Array): Promise<RouteResult>;
  close(): Promise<void>;
}

interface ThreadPoolOptions {
  threadCount: number;
  heapLimitMb: number;
  idleTimeoutMs: number;
  limits: SizeLimits;
}

// A decoded FIT file takes about 17 times its size in memory.
const ORDINARY_FILE_OPTIONS: ThreadPoolOptions = {
  threadCount: availableParallelism(),
  heapLimitMb: 128,
  idleTimeoutMs: 60_000,
  limits: { fitBytes: 2 * BYTES_PER_MB, xmlBytes: 12 * BYTES_PER_MB },
};

const LARGE_FILE_OPTIONS: ThreadPoolOptions = {
  threadCount: 1,
  heapLimitMb: 448,
  idleTimeoutMs: 1000,
  limits: {
    fitBytes: MAX_DECOMPRESSED_FIT_BYTES,
    xmlBytes: MAX_DECOMPRESSED_XML_BYTES,
  },
};

// A few milliseconds of work, far less than starting a thread or waiting for one.
const MAX_INLINE_RIDE_BYTES = 2 ** 16;
const MAX_ORDINARY_RIDE_BYTES = 6 * BYTES_PER_MB;

// Node's default would add 48 MB to every thread.
const YOUNG_GENERATION_MB = 24;

function isOutOfMemory(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === 'ERR_WORKER_OUT_OF_MEMORY'
  );
}

/** A file that exhausts the thread's heap is reported as `too_large`. */
function createThreadPool(
  workerUrl: URL,
  logger: Logger,
  { threadCount, heapLimitMb, idleTimeoutMs, limits }: ThreadPoolOptions
): ParserPool {
  const threads = new Piscina({
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: idleTimeoutMs,
    resourceLimits: {
      maxOldGenerationSizeMb: heapLimitMb,
      maxYoungGenerationSizeMb: YOUNG_GENERATION_MB,
    },
  });
  threads.on('error', error =>
    logger.error({ err: error }, 'parser thread failed')
  );
  // Tasks wait here, because with `minThreads: 0` piscina does not replace a
  // dead thread for the tasks in its own queue.
  const limitConcurrency = pLimit(threadCount);

  async function runTask<Result>(
    name: keyof typeof parserWorker,
    task: object,
    outOfMemoryResult: Result
  ): Promise<Result> {
    // With `filename` given per task, a module that fails to load rejects it.
    const options = { filename: workerUrl.href, name };
    try {
      return await limitConcurrency(() =>
        threads.run({ ...task, limits }, options)
      );
    } catch (error) {
      if (isOutOfMemory(error)) {
        return outOfMemoryResult;
      }
      throw error;
    }
  }

  return {
    parseActivity: task =>
      runTask<ActivityResult>('parseActivity', task, {
        reason: 'too_large',
        contentByteCount: limits.xmlBytes,
      }),
    parseRideUpload: task =>
      runTask<RideUploadOutcome>('parseRideUpload', task, {
        error: {
          status: 413,
          code: 'too_large',
          message: `parsing the body needs more than ${heapLimitMb} MB`,
        },
      }),
    parseRoute: bytes =>
      runTask<RouteResult>('parseRoute', { bytes }, { error: 'too_large' }),
    close: () => threads.destroy(),
  };
}

/** `workerUrl` is that of a JavaScript module with the exports of parserWorker.ts. */
export function createParserPool(workerUrl: URL, logger: Logger): ParserPool {
  const ordinaryFilePool = createThreadPool(
    workerUrl,
    logger,
    ORDINARY_FILE_OPTIONS
  );
  const largeFilePool = createThreadPool(workerUrl, logger, LARGE_FILE_OPTIONS);
  return {
    async parseActivity(task) {
      const result = await ordinaryFilePool.parseActivity(task);
      const isLarge = 'reason' in result && result.reason === 'too_large';
      return isLarge ? largeFilePool.parseActivity(task) : result;
    },
    async parseRideUpload(task) {
      if (task.bytes.length <= MAX_INLINE_RIDE_BYTES) {
        return parseRideUpload(task);
      }
      const isLarge = task.bytes.length > MAX_ORDINARY_RIDE_BYTES;
      return (isLarge ? largeFilePool : ordinaryFilePool).parseRideUpload(task);
    },
    async parseRoute(bytes) {
      const result = await ordinaryFilePool.parseRoute(bytes);
      const isLarge = 'error' in result && result.error === 'too_large';
      return isLarge ? largeFilePool.parseRoute(bytes) : result;
    },
    async close() {
      await Promise.all([ordinaryFilePool.close(), largeFilePool.close()]);
    },
  };
}
