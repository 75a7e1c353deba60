// Runs the background jobs of one server process, and keeps its heartbeat.

import { setTimeout } from 'node:timers/promises';
import type pg from 'pg';
import type { AppContext } from '../context';
import { createConnectionPool } from '../db/client';
import { recordHeartbeat, unlockAbandonedJobs } from './crashRecovery';
import { createRunnerOptions, QueueRunner } from './queueRunner';
import { createArchiveTaskList, createTaskList, CRONTAB } from './taskLists';

export interface JobRunner {
  /** Waits for running jobs. An import stops after its current batch. */
  stop(): Promise<void>;
}

const HEARTBEAT_INTERVAL_MS = 4000;
const HEARTBEAT_TIMEOUT_S = 20;

const TASK_CONCURRENCY = 4;
export const ARCHIVE_CONCURRENCY = 2;
// Each runner listens for new jobs on one. Tasks use AppContext.database.
const QUEUE_CONNECTION_COUNT = 4;

function createQueueRunners(
  context: AppContext,
  pgPool: pg.Pool
): QueueRunner[] {
  const options = { ...createRunnerOptions(context), pgPool };
  return [
    new QueueRunner({
      ...options,
      taskList: createTaskList(context),
      concurrency: TASK_CONCURRENCY,
      crontab: CRONTAB,
    }),
    new QueueRunner({
      ...options,
      taskList: createArchiveTaskList(context),
      concurrency: ARCHIVE_CONCURRENCY,
      parsedCronItems: [],
    }),
  ];
}

export async function startJobRunner(context: AppContext): Promise<JobRunner> {
  const { config, database, logger } = context;
  // A runner removes the error listeners of its own pool before that has closed,
  // so a connection lost at that time would end the process.
  const pgPool = createConnectionPool(
    config.databaseUrl,
    logger,
    QUEUE_CONNECTION_COUNT
  );
  const runners = createQueueRunners(context, pgPool);
  const stopController = new AbortController();
  const { signal } = stopController;

  async function maintainRunners(): Promise<void> {
    for (const runner of runners) {
      await recordHeartbeat(database, await runner.ensureRunning());
    }
    await unlockAbandonedJobs(database, HEARTBEAT_TIMEOUT_S);
  }

  async function maintainRunnersUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      try {
        await setTimeout(HEARTBEAT_INTERVAL_MS, undefined, { signal });
        await maintainRunners();
      } catch (error) {
        if (!signal.aborted) {
          logger.error({ err: error }, 'job runner heartbeat failed');
        }
      }
    }
  }

  await maintainRunners();
  const maintenance = maintainRunnersUntilStopped();

  return {
    async stop() {
      stopController.abort();
      await maintenance;
      await Promise.all(runners.map(runner => runner.stop()));
      await pgPool.end();
    },
  };
}
