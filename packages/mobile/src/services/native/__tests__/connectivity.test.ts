// Tests of the network state adapter.

import NetInfo from '@react-native-community/netinfo';
import { connectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

function getReportedStates(connectionStates) {
  const reportedStates = [];
  connectivity.onChange(isOnline => reportedStates.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  connectionStates.forEach(isConnected => emitState({ isConnected }));
  return reportedStates;
}

it('turns off the reachability requests to Google', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it('reports the first state and then only changes', () => {
  expect(getReportedStates([true, true, false, true])).toEqual([
    true,
    false,
    true,
  ]);
});

it('reports an unknown state as online', () => {
  expect(getReportedStates([null])).toEqual([true]);
});
