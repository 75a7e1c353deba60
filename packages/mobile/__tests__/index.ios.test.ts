// Starts the real phone entry with the iOS adapters.

import { NativeModules } from 'react-native';
import { watchEvents } from 'react-native-watch-connectivity';
import { defineEntryTests } from './entryTests';

jest.mock('@kingstinct/react-native-healthkit', () => ({}));
jest.mock('react-native-watch-connectivity', () => ({
  watchEvents: { addListener: jest.fn() },
}));

NativeModules.RideActivityModule = { endActivities: jest.fn() };

defineEntryTests();

it('listens for Apple Watch messages', () => {
  expect(watchEvents.addListener).toHaveBeenCalledWith(
    'message',
    expect.any(Function)
  );
});

it('ends a Live Activity that an earlier process left behind', () => {
  expect(NativeModules.RideActivityModule.endActivities).toHaveBeenCalled();
});
