// Network state from NetInfo.

import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../device';

// By default NetInfo polls a Google server. `configure` removes all listeners,
// so it runs before the first subscription.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  onChange(listener) {
    let wasOnline: boolean | null = null;
    return NetInfo.addEventListener(state => {
      // An unknown state counts as online, so that requests are attempted.
      const isOnline = state.isConnected !== false;
      if (isOnline !== wasOnline) {
        wasOnline = isOnline;
        listener(isOnline);
      }
    });
  },
};
