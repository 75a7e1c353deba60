// One graphile-worker runner that can be started again. A runner stops itself,
// without an error, when a database outage outlasts its retries.

import { EventEmitter } from 'node:events';
import {
  Logger,
  run,
  type Runner,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker';
import type { AppContext } from '../context';

/** Omits graphile-worker's messages, which can quote a query's parameters. */
function createQueueLogger({ logger }: AppContext): Logger {
  return new Logger(({ taskIdentifier }) => (level, _message, details) => {
    if (level === 'error') {
      logger.error(
        { err: details?.error ?? details?.fatalError, taskIdentifier },
        'job queue error'
      );
    }
  });
}

export function createRunnerOptions(context: AppContext): RunnerOptions {
  return {
    logger: createQueueLogger(context),
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    // Only batched results are written again after a lost database connection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

export class QueueRunner {
  private runner: Runner | null = null;
  private poolId = '';

  constructor(private readonly options: RunnerOptions) {}

  /** Returns the id under which the runner locks its jobs. */
  async ensureRunning(): Promise<string> {
    if (!this.runner) {
      const events: WorkerEvents = new EventEmitter();
      events.on('pool:create', ({ workerPool }) => {
        this.poolId = workerPool.id;
      });
      events.on('stop', () => {
        this.runner = null;
      });
      this.runner = await run({ ...this.options, events });
    }
    return this.poolId;
  }

  async stop(): Promise<void> {
    await this.runner?.stop();
  }
}
