// A push channel that emits the test messages it is given.

import type { Unsubscribe } from '@quadrello/mobile/src/services/device';
import type {
  PushChannel,
  PushMessage,
} from '@quadrello/mobile/src/services/pushChannel';
import type { ImportJob } from '@quadrello/shared';
import { Emitter } from './emitter';

export class FakePushChannel implements PushChannel {
  isRegistered = false;
  readonly trackedJobs: ImportJob[] = [];
  private readonly messages = new Emitter<PushMessage>();

  register(): Unsubscribe {
    this.isRegistered = true;
    return () => {
      this.isRegistered = false;
    };
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    return this.messages.subscribe(listener);
  }

  trackJob(job: ImportJob): void {
    this.trackedJobs.push(job);
  }

  /** Drops `message` while the app is not registered. */
  emitMessage(message: PushMessage): void {
    if (this.isRegistered) {
      this.messages.emit(message);
    }
  }
}
