// The settings of the preview phone, which the panel and the tests change.

import type {
  HealthAccess,
  LocationAccess,
} from '@quadrello/mobile/src/services/device';
import { DEMO_EMAIL } from '../../stack/devApi';
import type { StandIns } from '../../standIns';
import { DEFAULT_MAP_OPTIONS, type MapOptions } from '../map/mapOptions';

export interface PhoneSettings extends MapOptions {
  locationAccess: LocationAccess;
  locationPromptAnswer: Exclude<LocationAccess, 'requestable'>;
  areNotificationsAllowed: boolean;
  healthAccess: HealthAccess;
  isOnline: boolean;
  /** Seconds of the track that play in one real second. */
  playbackSpeed: number;
  /** The account that "Continue with Google" chooses; empty cancels. */
  googleEmail: string;
  /** A BCP 47 tag with a region. It takes effect at the next start. */
  languageTag: string;
  /** It takes effect at the next start. */
  textScale: number;
}

export const DEFAULT_SETTINGS: PhoneSettings = {
  ...DEFAULT_MAP_OPTIONS,
  locationAccess: 'requestable',
  locationPromptAnswer: 'granted',
  areNotificationsAllowed: true,
  healthAccess: 'granted',
  isOnline: true,
  playbackSpeed: 30,
  googleEmail: DEMO_EMAIL,
  languageTag: 'en-GB',
  textScale: 1,
};

function applyLocationAccess(
  { permissions, location }: StandIns,
  access: LocationAccess
): void {
  permissions.locationAccess = access;
  if (access !== 'granted') {
    location.emitFailure(
      access === 'servicesOff' ? 'servicesOff' : 'permissionDenied'
    );
  }
}

export function applySettings(device: StandIns, settings: PhoneSettings): void {
  const { region = 'GB' } = new Intl.Locale(settings.languageTag);
  device.deviceLocale.settings = {
    languageTags: [settings.languageTag],
    countryCode: region,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    usesMetricSystem: region !== 'US',
    uses24HourClock: region !== 'US',
  };
  applyLocationAccess(device, settings.locationAccess);
  device.permissions.locationPromptAnswer = settings.locationPromptAnswer;
  device.permissions.areNotificationsAllowed = settings.areNotificationsAllowed;
  device.healthStore.access = settings.healthAccess;
  device.connectivity.setOnline(settings.isOnline);
}
