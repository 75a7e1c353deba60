// Interface for the link to the paired watch. The phone only replies.

import type { Unsubscribe } from './subscription';

/** Takes the JSON of a WatchRequest and resolves to that of its WatchReply. */
export type WatchRequestHandler = (requestJson: string) => Promise<string>;

export interface WatchConnection {
  onRequest(handler: WatchRequestHandler): Unsubscribe;
}
