// GPS fixes from react-native-geolocation-service.

import { Platform } from 'react-native';
import Geolocation, {
  PositionError,
  type GeoError,
  type GeoPosition,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';
import type { LocationFailure, LocationFix, LocationService } from '../device';

const FIX_INTERVAL_MS = 1000;
const IOS_SERVICES_OFF_MESSAGE = 'Location service is turned off';

const WATCH_OPTIONS: GeoWatchOptions = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: FIX_INTERVAL_MS,
  fastestInterval: FIX_INTERVAL_MS,
  // The fused provider starts after an asynchronous settings check, which can
  // reject the start or complete after clearWatch and leave location on.
  forceLocationManager: true,
  showsBackgroundLocationIndicator: true,
};

function convertPosition({ coords, timestamp }: GeoPosition): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timeMs: Math.round(timestamp),
    accuracyM: coords.accuracy,
    // iOS reports an unknown speed as -1.
    speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
  };
}

/** Returns null for a temporary loss of signal, after which fixes resume. */
function getFailure({ code, message }: GeoError): LocationFailure | null {
  if (code === PositionError.PERMISSION_DENIED) {
    return 'permissionDenied';
  }
  if (code !== PositionError.POSITION_UNAVAILABLE) {
    return 'unavailable';
  }
  const isTemporary =
    Platform.OS === 'ios' && message !== IOS_SERVICES_OFF_MESSAGE;
  return isTemporary ? null : 'servicesOff';
}

export const location: LocationService = {
  watchPosition(onFix, onFailure) {
    const watchId = Geolocation.watchPosition(
      position => {
        // iOS marks invalid coordinates with a negative accuracy.
        if (position.coords.accuracy >= 0) {
          onFix(convertPosition(position));
        }
      },
      error => {
        const failure = getFailure(error);
        if (failure !== null) {
          onFailure(failure);
        }
      },
      WATCH_OPTIONS
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
