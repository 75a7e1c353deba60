// What the app knows about the device: start-up, network, lifecycle and locale.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocaleSettings } from '../../services/device';

interface DeviceState {
  startup: 'pending' | 'complete' | 'failed';
  isOnline: boolean;
  isForeground: boolean;
  canNotify: boolean;
  localeSettings: LocaleSettings;
  /** YYYY-MM-DD in the device's time zone. */
  localDate: string;
}

const initialState: DeviceState = {
  startup: 'pending',
  isOnline: true,
  isForeground: true,
  canNotify: false,
  localeSettings: {
    languageTags: [],
    countryCode: '',
    timeZone: 'UTC',
    usesMetricSystem: true,
    uses24HourClock: true,
  },
  localDate: '',
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged(state, action: PayloadAction<Partial<DeviceState>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { deviceChanged } = deviceSlice.actions;
