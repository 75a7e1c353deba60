// Starts the real phone entry with the Android adapters.

import { watchEvents } from 'react-native-wear-connectivity';
import { defineEntryTests } from './entryTests';

jest.mock('react-native-wear-connectivity', () => ({
  watchEvents: { addListener: jest.fn() },
}));

// Jest resolves platform files for iOS.
jest.mock('../src/services/native/healthStore', () =>
  jest.requireActual('../src/services/native/healthStore.android')
);
jest.mock('../src/services/native/locationAccess', () =>
  jest.requireActual('../src/services/native/locationAccess.android')
);
jest.mock('../src/services/native/ongoingNotification', () =>
  jest.requireActual('../src/services/native/ongoingNotification.android')
);
jest.mock('../src/services/native/watchConnection', () =>
  jest.requireActual('../src/services/native/watchConnection.android')
);

defineEntryTests();

it('listens for Wear OS messages', () => {
  expect(watchEvents.addListener).toHaveBeenCalledWith(
    'message',
    expect.any(Function)
  );
});
