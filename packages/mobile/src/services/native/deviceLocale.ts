// Language and region settings from react-native-localize.

import {
  getCountry,
  getLocales,
  getTimeZone,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type { DeviceLocale } from '../device';

export const deviceLocale: DeviceLocale = {
  getSettings: () => ({
    languageTags: getLocales().map(locale => locale.languageTag),
    countryCode: getCountry(),
    timeZone: getTimeZone(),
    usesMetricSystem: usesMetricSystem(),
    uses24HourClock: uses24HourClock(),
  }),
};
