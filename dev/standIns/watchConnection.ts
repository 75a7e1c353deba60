// A watch link through which the caller sends requests as the watch.

import type {
  Unsubscribe,
  WatchConnection,
  WatchRequestHandler,
} from '@quadrello/mobile/src/services/device';

export class FakeWatchConnection implements WatchConnection {
  private handler: WatchRequestHandler | null = null;

  onRequest(handler: WatchRequestHandler): Unsubscribe {
    this.handler = handler;
    return () => {
      this.handler = null;
    };
  }

  /** Resolves to the JSON of the phone's reply. */
  async sendRequest(requestJson: string): Promise<string> {
    if (!this.handler) {
      throw new Error('The app has registered no watch request handler');
    }
    return this.handler(requestJson);
  }
}
