// Tests of the adapters over React Native's own modules.

import { AppState, Linking, Platform, Vibration } from 'react-native';
import { appLifecycle, clock, deepLinks, haptics } from '../system';

jest.useFakeTimers();

it('stays in the foreground while a system prompt covers the app', () => {
  AppState.currentState = 'inactive';

  expect(appLifecycle.isForeground()).toBe(true);
});

it('reports only the changes between foreground and background', () => {
  const listener = jest.fn();
  appLifecycle.onChange(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('passes the URL of a link event to the listener', () => {
  const listener = jest.fn();
  deepLinks.onUrl(listener);
  const [, emitLink] = Linking.addEventListener.mock.lastCall;

  emitLink({ url: 'quadrello://sign-in#token=abc' });

  expect(listener).toHaveBeenCalledWith('quadrello://sign-in#token=abc');
});

it('does not call a cancelled timer', () => {
  const callback = jest.fn();
  const cancelTimer = clock.startTimer(callback, 1000);

  cancelTimer();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});

it.each([
  ['android', [0, 300]],
  ['ios', [0]],
])('vibrates once for a new tile on %s', (platform, expectedPattern) => {
  jest.replaceProperty(Platform, 'OS', platform);

  haptics.vibrate('newTile');

  expect(Vibration.vibrate).toHaveBeenLastCalledWith(expectedPattern);
});
