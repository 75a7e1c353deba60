// Tests of the GPS adapter.

import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { location } from '../location';

jest.mock('react-native-geolocation-service', () => ({
  PositionError: { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2 },
  watchPosition: jest.fn(() => 7),
  clearWatch: jest.fn(),
}));

const COORDINATES = { latitude: 41.9, longitude: -87.7, accuracy: 5, speed: 6 };

function startWatching() {
  const onFix = jest.fn();
  const onFailure = jest.fn();
  const unsubscribe = location.watchPosition(onFix, onFailure);
  const [emitPosition, emitError, options] =
    Geolocation.watchPosition.mock.lastCall;
  return { onFix, onFailure, unsubscribe, emitPosition, emitError, options };
}

it('requests a precise fix every second without a distance filter', () => {
  expect(startWatching().options).toMatchObject({
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: 1000,
    fastestInterval: 1000,
  });
});

it('converts a position into a fix', () => {
  const { emitPosition, onFix } = startWatching();

  emitPosition({ coords: COORDINATES, timestamp: 1000.4 });

  expect(onFix).toHaveBeenCalledWith({
    lat: 41.9,
    lon: -87.7,
    timeMs: 1000,
    accuracyM: 5,
    speedMps: 6,
  });
});

it('reports a negative speed as null', () => {
  const { emitPosition, onFix } = startWatching();

  emitPosition({ coords: { ...COORDINATES, speed: -1 }, timestamp: 1000 });

  expect(onFix).toHaveBeenCalledWith(
    expect.objectContaining({ speedMps: null })
  );
});

it('drops a position with a negative accuracy', () => {
  const { emitPosition, onFix } = startWatching();

  emitPosition({ coords: { ...COORDINATES, accuracy: -1 }, timestamp: 1000 });

  expect(onFix).not.toHaveBeenCalled();
});

it.each([
  ['permissionDenied', 'ios', { code: 1 }],
  [
    'servicesOff',
    'ios',
    { code: 2, message: 'Location service is turned off' },
  ],
  ['servicesOff', 'android', { code: 2 }],
  ['unavailable', 'android', { code: -1 }],
])('reports %s on %s', (expectedFailure, platform, error) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const { emitError, onFailure } = startWatching();

  emitError(error);

  expect(onFailure).toHaveBeenCalledWith(expectedFailure);
});

it('reports no failure for a temporary loss of signal on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const { emitError, onFailure } = startWatching();

  emitError({ code: 2, message: 'Unable to retrieve location' });

  expect(onFailure).not.toHaveBeenCalled();
});

it('clears the watch when unsubscribed', () => {
  startWatching().unsubscribe();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
});
