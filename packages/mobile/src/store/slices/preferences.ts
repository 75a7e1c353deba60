// Persisted settings of this device, which outlast a sign-out.

import type { DistanceUnit, Locale } from '@quadrello/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

interface PreferencesState {
  /** Null follows the device. */
  locale: Locale | null;
  /** Null follows the device. */
  distanceUnit: DistanceUnit | null;
  appearance: Appearance;
  /** A random id of this installation, sent with its rides. */
  deviceId: string;
}

const initialState: PreferencesState = {
  locale: null,
  distanceUnit: null,
  appearance: 'system',
  deviceId: '',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(
      state,
      action: PayloadAction<Partial<PreferencesState>>
    ) {
      Object.assign(state, action.payload);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
