// Tests of the iOS location permission adapter.

import Geolocation from 'react-native-geolocation-service';
import {
  check,
  checkLocationAccuracy,
  request,
  requestLocationAccuracy,
} from 'react-native-permissions';
import {
  getLocationAccess,
  requestLocationAccess,
} from '../locationAccess.ios';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(async () => 'denied'),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
);

beforeEach(() => {
  jest.clearAllMocks();
});

it.each([
  ['granted', 'granted'],
  ['requestable', 'denied'],
  ['denied', 'blocked'],
])('resolves to %s for the status %s', async (expectedAccess, status) => {
  check.mockResolvedValueOnce(status);

  expect(await getLocationAccess()).toBe(expectedAccess);
});

it('shows no prompt when it only reads the status', async () => {
  check.mockResolvedValueOnce('denied');

  await getLocationAccess();

  expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
});

it('resolves to approximate when precise location is off', async () => {
  checkLocationAccuracy.mockResolvedValueOnce('reduced');

  expect(await getLocationAccess()).toBe('approximate');
});

it('resolves to servicesOff when location services are off', async () => {
  check.mockResolvedValueOnce('blocked');
  Geolocation.requestAuthorization.mockResolvedValueOnce('disabled');

  expect(await getLocationAccess()).toBe('servicesOff');
});

it('requests only the when-in-use permission', async () => {
  await requestLocationAccess();

  expect(request.mock.calls).toEqual([['ios.permission.LOCATION_WHEN_IN_USE']]);
});

it('requests temporary precision when precise location is off', async () => {
  checkLocationAccuracy.mockResolvedValueOnce('reduced');

  await requestLocationAccess();

  expect(requestLocationAccuracy).toHaveBeenCalledWith({
    purposeKey: 'RideRecording',
  });
});
