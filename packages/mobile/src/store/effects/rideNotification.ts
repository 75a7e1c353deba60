// Keeps the ongoing notification current, and removes it when the ride ends.

import { isRideUnderway } from '@quadrello/shared';
import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { buildRideNotification } from '../rideNotification';
import { selectRide } from '../selectors/recording';
import type { EffectContext, RootState } from '../types';
import { observeState } from './observeState';

function selectHasNotification(state: RootState): boolean {
  const ride = selectRide(state);
  return ride !== null && isRideUnderway(ride.state) && !ride.isRecovered;
}

export function startRideNotificationEffect(context: EffectContext): void {
  const { diagnosticLog, i18n, notifications } = context.services;
  const selectContent = lruMemoize(
    (state: RootState) =>
      selectHasNotification(state)
        ? buildRideNotification(state, i18n.t)
        : null,
    { resultEqualityCheck: shallowEqual }
  );
  // The first call removes a notification that a killed process left behind.
  observeState(context, selectContent, content => {
    const change = content
      ? notifications.updateRideNotification(content)
      : notifications.stopRideNotification();
    change.catch(() =>
      diagnosticLog.addEntry('ride notification update failed')
    );
  });
}
