// Formats distances, speeds and durations in the user's locale and units.

import type { DistanceUnit } from '@quadrello/shared';

const UNIT_SYSTEMS = {
  kilometers: {
    longM: 1000,
    long: 'km',
    shortM: 1,
    short: 'm',
    maxShortM: 975,
    speed: 'km/h',
  },
  miles: {
    longM: 1609.344,
    long: 'mi',
    shortM: 0.3048,
    short: 'ft',
    maxShortM: 295,
    speed: 'mph',
  },
};

/** Shown in place of a figure that is not known yet. */
export const UNKNOWN_VALUE = '–';

interface Quantity {
  value: string;
  unit: string;
  /** Value and unit, joined by a no-break space. */
  text: string;
}

export interface NumberFormats {
  formatCount(count: number): string;
  /** Returns "+2", or "0". */
  formatIncrease(count: number): string;
  formatDistance(distanceM: number, fractionDigits?: 0 | 1 | 2): Quantity;
  /** Rounds coarsely, so that the figure is readable while riding. */
  formatGuidanceDistance(distanceM: number): Quantity;
  formatSpeed(speedMps: number): Quantity;
}

function createQuantity(value: string, unit: string): Quantity {
  return { value, unit, text: `${value}\u00A0${unit}` };
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatSquare(size: number): string {
  return `${size}×${size}`;
}

/** Returns "52 min" or "1:09 h". */
export function formatDuration(durationS: number): Quantity {
  const minutes = Math.round(durationS / 60);
  return minutes < 60
    ? createQuantity(String(minutes), 'min')
    : createQuantity(
        `${Math.floor(minutes / 60)}:${padToTwoDigits(minutes % 60)}`,
        'h'
      );
}

/** Returns "9:40" or "1:09:40". */
export function formatStopwatch(durationMs: number): string {
  const totalS = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalS / 3600);
  const minutes = Math.floor(totalS / 60) % 60;
  const seconds = padToTwoDigits(totalS % 60);
  return hours > 0
    ? `${hours}:${padToTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

export function createNumberFormats(
  languageTag: string,
  distanceUnit: DistanceUnit
): NumberFormats {
  const units = UNIT_SYSTEMS[distanceUnit];
  const formatsByFractionDigits = [0, 1, 2].map(
    digits =>
      new Intl.NumberFormat(languageTag, {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      })
  );
  const formatNumber = (value: number, fractionDigits: number): string =>
    formatsByFractionDigits[fractionDigits].format(value);
  const formatDistance = (distanceM: number, fractionDigits = 1): Quantity =>
    createQuantity(
      formatNumber(distanceM / units.longM, fractionDigits),
      units.long
    );

  return {
    formatCount: count => formatNumber(count, 0),
    formatIncrease: count => `${count > 0 ? '+' : ''}${formatNumber(count, 0)}`,
    formatDistance,
    formatGuidanceDistance(distanceM) {
      if (distanceM >= units.maxShortM) {
        return formatDistance(distanceM);
      }
      const value = distanceM / units.shortM;
      const step = value > 200 ? 50 : 10;
      return createQuantity(
        formatNumber(Math.max(step, Math.round(value / step) * step), 0),
        units.short
      );
    },
    formatSpeed: speedMps =>
      createQuantity(
        formatNumber((speedMps * 3600) / units.longM, 1),
        units.speed
      ),
  };
}
