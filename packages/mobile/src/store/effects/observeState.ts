// Runs side effects from store state, as useEffect does from component state.

import type { Unsubscribe } from '../../services/device';
import type { EffectContext, RootState } from '../types';

type ObservableStore = Pick<EffectContext, 'getState' | 'subscribe'>;

/** Calls `listener` with the selected value now and after each change. */
export function observeState<T>(
  store: ObservableStore,
  selectValue: (state: RootState) => T,
  listener: (value: T) => void
): void {
  let value = selectValue(store.getState());
  let isNotifying = false;
  listener(value);
  store.subscribe(() => {
    // A change that the listener itself causes is handled by the loop below.
    if (isNotifying) {
      return;
    }
    isNotifying = true;
    try {
      while (selectValue(store.getState()) !== value) {
        value = selectValue(store.getState());
        listener(value);
      }
    } finally {
      isNotifying = false;
    }
  });
}

/** Keeps `start` running while the value is truthy; a new value restarts it. */
export function runWhile<T>(
  store: ObservableStore,
  selectValue: (state: RootState) => T | false | null | undefined,
  start: (value: T) => Unsubscribe | undefined
): void {
  let stop: Unsubscribe | undefined;
  observeState(store, selectValue, value => {
    stop?.();
    stop = value ? start(value) : undefined;
  });
}

export function waitForStartup(store: ObservableStore): Promise<void> {
  return new Promise(resolve => {
    const checkStartup = (): void => {
      if (store.getState().device.startup === 'complete') {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = store.subscribe(checkStartup);
    checkStartup();
  });
}
