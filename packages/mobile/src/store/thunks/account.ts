// Changes account settings at once on the device, and syncs them when it can.

import type { AccountUpdate, HealthSaveField, Locale } from '@quadrello/shared';
import { fetchAccount, updateAccount } from '../../services/api/account';
import type { HealthAccess } from '../../services/device';
import {
  selectAccountSettings,
  selectIsSessionOpen,
  selectLocale,
  selectUnsentUpdate,
} from '../selectors/settings';
import { accountSynced, settingsChanged } from '../slices/account';
import { preferencesChanged } from '../slices/preferences';
import { accountSyncFailed, accountSyncStarted } from '../slices/session';
import type { AppThunk, AsyncAppThunk } from '../types';

/** Runs one request at a time, so an older value never overtakes a newer one. */
export function syncAccount(): AsyncAppThunk {
  return async (dispatch, getState, { http }) => {
    if (
      !selectIsSessionOpen(getState()) ||
      getState().session.accountSync === 'pending'
    ) {
      return;
    }
    const sentUpdate = selectUnsentUpdate(getState());
    dispatch(accountSyncStarted());
    try {
      const user = await (sentUpdate
        ? updateAccount(http, sentUpdate)
        : fetchAccount(http));
      dispatch(accountSynced({ user, sentUpdate }));
    } catch {
      dispatch(accountSyncFailed());
      return;
    }
    if (selectUnsentUpdate(getState())) {
      await dispatch(syncAccount());
    }
  };
}

export function changeSettings(update: AccountUpdate): AppThunk {
  return dispatch => {
    dispatch(settingsChanged(update));
    void dispatch(syncAccount());
  };
}

/** A null `locale` follows the device. */
export function changeLanguage(locale: Locale | null): AppThunk {
  return (dispatch, getState) => {
    dispatch(preferencesChanged({ locale }));
    dispatch(changeSettings({ locale: selectLocale(getState()) }));
  };
}

/** Turns the field on only when the health store grants write access. */
export function enableHealthField(
  field: HealthSaveField
): AsyncAppThunk<HealthAccess> {
  return async (dispatch, getState, { healthStore }) => {
    const getFields = (): HealthSaveField[] => [
      ...new Set([
        ...selectAccountSettings(getState()).healthSaveFields,
        field,
      ]),
    ];
    const access = await healthStore.requestWriteAccess(getFields());
    if (access === 'granted') {
      dispatch(changeSettings({ healthSaveFields: getFields() }));
    }
    return access;
  };
}

/** Turning `workout` off turns all fields off. */
export function disableHealthField(field: HealthSaveField): AppThunk {
  return (dispatch, getState) => {
    const otherFields = selectAccountSettings(
      getState()
    ).healthSaveFields.filter(other => other !== field);
    dispatch(
      changeSettings({
        healthSaveFields: field === 'workout' ? [] : otherFields,
      })
    );
  };
}
