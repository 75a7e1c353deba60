// The production PushChannel. It needs no push vendor: it polls GET /imports
// while the app is in the foreground and catches up on return.

import { isImportActive, type ImportJob } from '@quadrello/shared';
import type { DeviceServices, Unsubscribe } from './device';
import type { PushChannel, PushMessage } from './pushChannel';

const ACTIVE_POLL_INTERVAL_MS = 3000;
const IDLE_POLL_INTERVAL_MS = 30_000;

export class PollingPushChannel implements PushChannel {
  private readonly listeners = new Set<(message: PushMessage) => void>();
  private activeJobIds = new Set<string>();
  /** Null until the first poll, whose finished jobs are not announced. */
  private finishedJobIds: Set<string> | null = null;
  private isRegistered = false;
  private cancelTimer?: Unsubscribe;

  constructor(
    private readonly device: Pick<DeviceServices, 'appLifecycle' | 'clock'>,
    private readonly fetchJobs: () => Promise<ImportJob[]>
  ) {}

  register(): Unsubscribe {
    this.isRegistered = true;
    this.activeJobIds = new Set();
    this.finishedJobIds = null;
    const unsubscribe = this.device.appLifecycle.onChange(() =>
      this.pollJobs()
    );
    void this.pollJobs();
    return () => {
      this.isRegistered = false;
      this.cancelTimer?.();
      unsubscribe();
    };
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  trackJob(job: ImportJob): void {
    this.activeJobIds.add(job.id);
    this.scheduleNextPoll();
  }

  private async pollJobs(): Promise<void> {
    this.cancelTimer?.();
    if (!this.device.appLifecycle.isForeground()) {
      return;
    }
    // The next poll is the retry of a failed one.
    const jobs = await this.fetchJobs().catch(() => null);
    if (jobs && this.isRegistered) {
      this.publishJobs(jobs);
    }
    this.scheduleNextPoll();
  }

  private scheduleNextPoll(): void {
    this.cancelTimer?.();
    if (this.isRegistered) {
      this.cancelTimer = this.device.clock.startTimer(
        () => this.pollJobs(),
        this.activeJobIds.size > 0
          ? ACTIVE_POLL_INTERVAL_MS
          : IDLE_POLL_INTERVAL_MS
      );
    }
  }

  private publishJobs(jobs: ImportJob[]): void {
    const finishedJobs = jobs.filter(job => !isImportActive(job));
    const newlyFinishedJobs = finishedJobs.filter(({ id }) =>
      this.finishedJobIds
        ? !this.finishedJobIds.has(id)
        : this.activeJobIds.has(id)
    );
    this.activeJobIds = new Set(jobs.filter(isImportActive).map(job => job.id));
    this.finishedJobIds = new Set([
      ...(this.finishedJobIds ?? []),
      ...finishedJobs.map(job => job.id),
    ]);

    this.emitMessage({ type: 'importJobs', jobs });
    for (const job of newlyFinishedJobs.reverse()) {
      this.emitMessage({ type: 'importFinished', job });
    }
  }

  private emitMessage(message: PushMessage): void {
    this.listeners.forEach(listener => listener(message));
  }
}
