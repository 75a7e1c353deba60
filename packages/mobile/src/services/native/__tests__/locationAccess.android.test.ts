// Tests of the Android location permission adapter.

import { NativeModules } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import {
  getLocationAccess,
  requestLocationAccess,
} from '../locationAccess.android';

jest.mock('react-native', () => ({
  NativeModules: {
    LocationSettingsModule: { isLocationEnabled: jest.fn(async () => true) },
  },
}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    ANDROID: { ACCESS_FINE_LOCATION: 'fine', ACCESS_COARSE_LOCATION: 'coarse' },
  },
  checkMultiple: jest.fn(),
  requestMultiple: jest.fn(),
}));

beforeEach(() => {
  checkMultiple.mockResolvedValue({ fine: 'granted', coarse: 'granted' });
});

it.each([
  ['granted', { fine: 'granted', coarse: 'granted' }],
  ['approximate', { fine: 'denied', coarse: 'granted' }],
  ['requestable', { fine: 'denied', coarse: 'denied' }],
])('resolves to %s for the statuses %j', async (expectedAccess, statuses) => {
  checkMultiple.mockResolvedValue(statuses);

  expect(await getLocationAccess()).toBe(expectedAccess);
});

it('resolves to servicesOff when the location switch is off', async () => {
  NativeModules.LocationSettingsModule.isLocationEnabled.mockResolvedValueOnce(
    false
  );

  expect(await getLocationAccess()).toBe('servicesOff');
});

it('requests the fine and the coarse permission together', async () => {
  await requestLocationAccess();

  expect(requestMultiple).toHaveBeenCalledWith(['fine', 'coarse']);
});

it('resolves to denied when the user declines the request', async () => {
  checkMultiple.mockResolvedValue({ fine: 'denied', coarse: 'denied' });

  expect(await requestLocationAccess()).toBe('denied');
});
