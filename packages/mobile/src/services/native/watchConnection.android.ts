// Answers the Wear OS watch's messages. It sends nothing before a request:
// `sendMessage` aborts the process on a phone without the Wearable API.

import { sendMessage, watchEvents } from 'react-native-wear-connectivity';
import type { WatchConnection } from '../device';

function ignoreDeliveryResult(): void {
  // The watch repeats a request that gets no reply.
}

export const watchConnection: WatchConnection = {
  onRequest(handler) {
    const unsubscribe = watchEvents.addListener(
      'message',
      async ({ payload }: { payload?: unknown }) => {
        if (typeof payload === 'string') {
          const reply = { payload: await handler(payload) };
          sendMessage(reply, ignoreDeliveryResult, ignoreDeliveryResult);
        }
      }
    );
    return () => unsubscribe();
  },
};
