// Mirrors network, lifecycle, locale and date into the store.

import { selectFormats, selectLanguageTag } from '../selectors/settings';
import { deviceChanged } from '../slices/device';
import { retryAndSync } from '../thunks/sync';
import type { EffectContext } from '../types';
import { observeState } from './observeState';

const DATE_CHECK_INTERVAL_MS = 60_000;

function updateLocalDate({
  dispatch,
  getState,
  services,
}: EffectContext): void {
  const localDate = selectFormats(getState()).getLocalDate(
    services.clock.getTimeMs()
  );
  if (localDate !== getState().device.localDate) {
    dispatch(deviceChanged({ localDate }));
  }
}

function scheduleDateCheck(context: EffectContext): void {
  context.services.clock.startTimer(() => {
    updateLocalDate(context);
    scheduleDateCheck(context);
  }, DATE_CHECK_INTERVAL_MS);
}

/** Reads what the user can change in the system settings. */
function readSystemSettings(context: EffectContext): void {
  const { dispatch, services } = context;
  dispatch(
    deviceChanged({ localeSettings: services.deviceLocale.getSettings() })
  );
  updateLocalDate(context);
  void services.permissions
    .hasNotificationPermission()
    .then(canNotify => dispatch(deviceChanged({ canNotify })));
}

export function startDeviceEffects(context: EffectContext): void {
  const { dispatch, getState, services } = context;
  dispatch(
    deviceChanged({ isForeground: services.appLifecycle.isForeground() })
  );
  readSystemSettings(context);
  scheduleDateCheck(context);
  observeState(
    context,
    selectLanguageTag,
    languageTag => void services.i18n.changeLanguage(languageTag)
  );

  services.connectivity.onChange(isOnline => {
    const wasOnline = getState().device.isOnline;
    dispatch(deviceChanged({ isOnline }));
    if (isOnline && !wasOnline) {
      void dispatch(retryAndSync());
    }
  });
  services.appLifecycle.onChange(isForeground => {
    dispatch(deviceChanged({ isForeground }));
    if (isForeground) {
      readSystemSettings(context);
      void dispatch(retryAndSync());
    }
  });
}
