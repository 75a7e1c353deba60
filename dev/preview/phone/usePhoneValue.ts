// Re-renders a component when a primitive value of the phone changes.

import { useCallback, useSyncExternalStore } from 'react';
import type { Phone } from './phone';

export function usePhoneValue<T>(phone: Phone, getValue: () => T): T {
  const subscribe = useCallback(
    (onChange: () => void) => phone.changes.subscribe(onChange),
    [phone]
  );
  return useSyncExternalStore(subscribe, getValue);
}
