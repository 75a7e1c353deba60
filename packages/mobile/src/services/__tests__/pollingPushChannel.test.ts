import { setImmediate } from 'node:timers/promises';
import { ManualClock } from '@quadrello/dev/standIns/clock';
import { buildImportJob } from '@quadrello/dev/standIns/importJob';
import { FakeAppLifecycle } from '@quadrello/dev/standIns/system';
import { PollingPushChannel } from '../pollingPushChannel';

const RUNNING_JOB = buildImportJob({ state: 'processing' });
const FINISHED_JOB = { ...RUNNING_JOB, state: 'done' };

async function registerChannel(jobs) {
  const device = {
    clock: new ManualClock(),
    appLifecycle: new FakeAppLifecycle(),
  };
  const fetchJobs = jest.fn().mockResolvedValue(jobs);
  const channel = new PollingPushChannel(device, fetchJobs);
  const finishedJobs = [];
  channel.onMessage(
    message =>
      message.type === 'importFinished' && finishedJobs.push(message.job)
  );
  const unregister = channel.register();
  await setImmediate();
  fetchJobs.mockClear();

  async function advanceSeconds(count) {
    for (let second = 0; second < count; second++) {
      device.clock.advanceTime(1000);
      await setImmediate();
    }
  }
  return { ...device, fetchJobs, finishedJobs, unregister, advanceSeconds };
}

it.each([
  ['every 3 s while a job runs', RUNNING_JOB, 20],
  ['every 30 s otherwise', FINISHED_JOB, 2],
])('polls %s', async (_description, job, expectedCount) => {
  const { fetchJobs, advanceSeconds } = await registerChannel([job]);
  await advanceSeconds(60);
  expect(fetchJobs).toHaveBeenCalledTimes(expectedCount);
});

it('does not poll in the background', async () => {
  const { appLifecycle, fetchJobs, advanceSeconds } = await registerChannel([
    RUNNING_JOB,
  ]);
  appLifecycle.setForeground(false);
  await advanceSeconds(60);
  expect(fetchJobs).not.toHaveBeenCalled();
});

it('does not poll after it is unregistered', async () => {
  const { unregister, fetchJobs, advanceSeconds } = await registerChannel([
    RUNNING_JOB,
  ]);
  unregister();
  await advanceSeconds(60);
  expect(fetchJobs).not.toHaveBeenCalled();
});

it('announces a finished job once, also after a failed poll', async () => {
  const { fetchJobs, finishedJobs, advanceSeconds } = await registerChannel([
    RUNNING_JOB,
  ]);
  fetchJobs
    .mockRejectedValueOnce(new Error('request failed'))
    .mockResolvedValue([FINISHED_JOB]);
  await advanceSeconds(90);
  expect(finishedJobs).toEqual([FINISHED_JOB]);
});

it('announces on return a job that started and finished in the background', async () => {
  const { appLifecycle, fetchJobs, finishedJobs } = await registerChannel([]);
  appLifecycle.setForeground(false);
  fetchJobs.mockResolvedValue([FINISHED_JOB]);
  appLifecycle.setForeground(true);
  await setImmediate();
  expect(finishedJobs).toEqual([FINISHED_JOB]);
});

it('does not announce a job that had finished before registration', async () => {
  const { finishedJobs, advanceSeconds } = await registerChannel([
    FINISHED_JOB,
  ]);
  await advanceSeconds(60);
  expect(finishedJobs).toEqual([]);
});
