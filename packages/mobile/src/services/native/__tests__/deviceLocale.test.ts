// Tests of the locale adapter.

import { deviceLocale } from '../deviceLocale';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'CH',
  getLocales: () => [{ languageTag: 'de-CH' }, { languageTag: 'fr-CH' }],
  getTimeZone: () => 'Europe/Zurich',
  uses24HourClock: () => false,
  usesMetricSystem: () => true,
}));

it('returns the language and region settings of the device', () => {
  expect(deviceLocale.getSettings()).toEqual({
    languageTags: ['de-CH', 'fr-CH'],
    countryCode: 'CH',
    timeZone: 'Europe/Zurich',
    usesMetricSystem: true,
    uses24HourClock: false,
  });
});
