// Tests of the keep-awake adapter.

import { deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { keepAwake } from '../keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('lets the screen turn off only after the last subscriber has left', () => {
  const unsubscribeFirst = keepAwake.keepScreenOn();
  const unsubscribeSecond = keepAwake.keepScreenOn();

  unsubscribeFirst();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  unsubscribeSecond();
  expect(deactivateKeepAwake).toHaveBeenCalled();
});
