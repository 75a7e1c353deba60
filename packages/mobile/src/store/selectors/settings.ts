// The user, the effective settings, and the formats that follow from them.

import {
  DEFAULT_GOAL_SQUARE,
  resolveLocale,
  type AccountSettings,
  type AccountUpdate,
  type DistanceUnit,
  type Locale,
} from '@quadrello/shared';
import { createDateFormats, type DateFormats } from '../../helpers/dateFormats';
import {
  createNumberFormats,
  type NumberFormats,
} from '../../helpers/numberFormats';
import type { RootState } from '../types';
import { createAppSelector } from './createAppSelector';

export type Formats = NumberFormats & DateFormats;

export function selectUserId(state: RootState): string | null {
  return state.account.user?.id ?? null;
}

export function selectIsSessionOpen(state: RootState): boolean {
  return state.session.status === 'open';
}

export function selectUnsentUpdate({
  account,
}: RootState): AccountUpdate | undefined {
  return account.user ? account.unsentUpdates[account.user.id] : undefined;
}

/** Includes changes that the server has not yet confirmed. */
export const selectAccountSettings = createAppSelector(
  [state => state.account.user, selectUnsentUpdate],
  (user, unsentUpdate): Omit<AccountSettings, 'locale'> => ({
    goalSquare: user?.goalSquare ?? DEFAULT_GOAL_SQUARE,
    hrUploadAllowed: user?.hrUploadAllowed ?? false,
    healthSaveFields: user?.healthSaveFields ?? [],
    ...unsentUpdate,
  })
);

export const selectLocale = createAppSelector(
  [state => state.preferences, state => state.device.localeSettings],
  ({ locale }, { languageTags }): Locale =>
    locale ?? resolveLocale(languageTags)
);

/** The locale with the device's region, as in en-GB or de-CH. */
export const selectLanguageTag = createAppSelector(
  [selectLocale, state => state.device.localeSettings],
  (locale, { languageTags }): string =>
    languageTags.find(tag => tag.startsWith(`${locale}-`)) ??
    // The catalogue is European Portuguese, and Intl reads `pt` as Brazilian.
    (locale === 'pt' ? 'pt-PT' : locale)
);

export function selectDistanceUnit({
  preferences,
  device,
}: RootState): DistanceUnit {
  const deviceUnit = device.localeSettings.usesMetricSystem
    ? 'kilometers'
    : 'miles';
  return preferences.distanceUnit ?? deviceUnit;
}

export function selectTimeZone(state: RootState): string {
  return state.device.localeSettings.timeZone;
}

export const selectFormats = createAppSelector(
  [selectLanguageTag, selectDistanceUnit, state => state.device.localeSettings],
  (languageTag, distanceUnit, { timeZone, uses24HourClock }): Formats => ({
    ...createNumberFormats(languageTag, distanceUnit),
    ...createDateFormats(languageTag, timeZone, uses24HourClock),
  })
);
