// Tests of the Apple Watch link.

import { watchEvents } from 'react-native-watch-connectivity';
import { watchConnection } from '../watchConnection.ios';

jest.mock('react-native-watch-connectivity', () => ({
  watchEvents: { addListener: jest.fn() },
}));

async function receiveMessage(message) {
  const sendReply = jest.fn();
  watchConnection.onRequest(async request => `reply to ${request}`);
  const [, emitMessage] = watchEvents.addListener.mock.lastCall;
  await emitMessage(message, sendReply);
  return sendReply;
}

it('answers a request through the reply handler', async () => {
  const sendReply = await receiveMessage({ id: '1', payload: 'request' });

  expect(sendReply).toHaveBeenCalledWith({ payload: 'reply to request' });
});

it('ignores a message without a payload', async () => {
  const sendReply = await receiveMessage({ id: '1' });

  expect(sendReply).not.toHaveBeenCalled();
});
