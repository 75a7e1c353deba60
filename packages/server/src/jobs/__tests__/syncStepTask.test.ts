// A sync step whose preconditions change between its download and its commit.

import { expect, it, vi } from 'vitest';
import { createRiderWithHistory } from '../../__tests__/support/platformRider';
import { setUpPlatformServer } from '../../__tests__/support/platforms';
import { runTransaction } from '../../db/client';
import { lockUser, updateUser } from '../../services/account/users';
import { BATCH_SIZE } from '../../services/sync/itemBatch';
import { createSyncStepTask } from '../syncStepTask';

const server = setUpPlatformServer();

const ACTIVITY_COUNT = BATCH_SIZE + 1;

/** Returns a sync that waits before the first of its two batches. */
async function createDelayedSync() {
  const rider = await createRiderWithHistory(server, 'strava', ACTIVITY_COUNT);
  const [activityId] = rider.account.activities.keys();
  rider.account.fixedResponses.set(activityId, { status: 429 });
  const { id: importJobId } = await rider.connect();
  rider.account.fixedResponses.clear();
  const waitForDownloads = (downloadCount: number) =>
    vi.waitUntil(() => rider.countDownloads(activityId) === downloadCount, {
      timeout: 30_000,
    });
  return { rider, importJobId, waitForDownloads };
}

function runStep(importJobId: string) {
  const helpers = { abortSignal: new AbortController().signal };
  return createSyncStepTask(server.context)({ importJobId }, helpers);
}

it('commits only one of two concurrent runs of a step', async () => {
  const { rider, importJobId, waitForDownloads } = await createDelayedSync();
  const steps = [];

  await runTransaction(server.context.database, async transaction => {
    await lockUser(transaction, rider.id);
    steps.push(runStep(importJobId), runStep(importJobId));
    await waitForDownloads(2);
  });
  await Promise.all(steps);

  expect(await rider.waitForJob(importJobId)).toMatchObject({
    state: 'done',
    processedCount: ACTIVITY_COUNT,
  });
});

it('stores no heart rate when the rider turns it off during the download', async () => {
  const { rider, importJobId, waitForDownloads } = await createDelayedSync();
  await rider.api.patch('/account').send({ hrUploadAllowed: true }).expect(200);
  let step;

  await runTransaction(server.context.database, async transaction => {
    const user = await lockUser(transaction, rider.id);
    step = runStep(importJobId);
    await waitForDownloads(1);
    await updateUser(transaction, user, { hrUploadAllowed: false });
  });
  await step;
  await rider.waitForJob(importJobId);

  const { segments } = await rider.getLatestRideDetail();
  expect(segments[0][0]).not.toHaveProperty('hr');
});
