// Tests of the Wear OS link.

import { sendMessage, watchEvents } from 'react-native-wear-connectivity';
import { watchConnection } from '../watchConnection.android';

jest.mock('react-native-wear-connectivity', () => ({
  sendMessage: jest.fn(),
  watchEvents: { addListener: jest.fn() },
}));

async function receiveMessage(message) {
  const [, emitMessage] = watchEvents.addListener.mock.lastCall;
  await emitMessage(message);
}

beforeEach(() => {
  jest.clearAllMocks();
  watchConnection.onRequest(async request => `reply to ${request}`);
});

it('sends nothing before a request', () => {
  expect(sendMessage).not.toHaveBeenCalled();
});

it('answers a request with a message', async () => {
  await receiveMessage({ event: 'message', payload: 'request' });

  expect(sendMessage).toHaveBeenCalledWith(
    { payload: 'reply to request' },
    expect.any(Function),
    expect.any(Function)
  );
});

it('ignores a message without a payload', async () => {
  await receiveMessage({ event: 'message' });

  expect(sendMessage).not.toHaveBeenCalled();
});
