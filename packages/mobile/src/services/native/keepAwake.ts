// Keeps the screen on while at least one subscriber needs it.

import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { KeepAwake } from '../device';

let subscriberCount = 0;

export const keepAwake: KeepAwake = {
  keepScreenOn() {
    subscriberCount += 1;
    activateKeepAwake();
    return () => {
      subscriberCount -= 1;
      if (subscriberCount === 0) {
        deactivateKeepAwake();
      }
    };
  },
};
