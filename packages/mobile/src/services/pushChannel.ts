// Interface for messages from the server to the app.

import type { ImportJob } from '@quadrello/shared';
import type { Unsubscribe } from './device';

export type PushMessage =
  | { type: 'importJobs'; jobs: ImportJob[] }
  | { type: 'importFinished'; job: ImportJob };

export interface PushChannel {
  /** Delivers the signed-in user's messages until unsubscribed. */
  register(): Unsubscribe;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Tells the channel that this device has just started `job`. */
  trackJob(job: ImportJob): void;
}
