// Answers the Apple Watch's WCSession messages through their reply handler.

import { watchEvents } from 'react-native-watch-connectivity';
import type { WatchConnection } from '../device';

export const watchConnection: WatchConnection = {
  onRequest: handler =>
    watchEvents.addListener('message', async ({ payload }, sendReply) => {
      if (typeof payload === 'string' && sendReply !== null) {
        sendReply({ payload: await handler(payload) });
      }
    }),
};
