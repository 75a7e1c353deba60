// Formats figures and dates for display.

import { BYTES_PER_GB, BYTES_PER_MB } from '@quadrello/shared';

const KILOBYTE = { unit: 'kilobyte', byteCount: 2 ** 10 };
const LARGER_UNITS = [
  { unit: 'gigabyte', byteCount: BYTES_PER_GB },
  { unit: 'megabyte', byteCount: BYTES_PER_MB },
];

export function formatFileSize(sizeBytes: number, locale: string): string {
  const { unit, byteCount } =
    LARGER_UNITS.find(candidate => sizeBytes >= candidate.byteCount) ??
    KILOBYTE;
  return (sizeBytes / byteCount).toLocaleString(locale, {
    style: 'unit',
    unit,
    maximumFractionDigits: 1,
  });
}

export function formatPercent(fraction: number, locale: string): string {
  return fraction.toLocaleString(locale, {
    style: 'percent',
    roundingMode: 'floor',
  });
}

/** Prefers the browser's regional variant of `locale`, such as en-GB for en. */
export function formatDate(dateTime: string, locale: string): string {
  const regionalLocale = navigator.languages.find(tag =>
    tag.startsWith(`${locale}-`)
  );
  return new Date(dateTime).toLocaleDateString(regionalLocale ?? locale, {
    dateStyle: 'medium',
  });
}

export function formatSquareSize(size: number): string {
  return `${size}×${size}`;
}
