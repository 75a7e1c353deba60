// Converts the values found in activity files to the fields of a TrackPoint.

import { MAX_HEART_RATE_BPM } from '@quadrello/shared';

// Devices without a clock write placeholders such as the years 1 and 1970.
const MIN_TIME_MS = Date.UTC(1980, 0);
const MAX_TIME_MS = Date.UTC(2100, 0);

const TIME_WITHOUT_OFFSET_PATTERN = /^[\d-]+[T ][\d:.]+$/;

/** Returns NaN for missing or blank text, which Number reads as 0. */
export function parseDecimal(text: string | undefined): number {
  return text?.trim() ? Number(text) : NaN;
}

export function normalizeTimeMs(timeMs: number): number {
  return timeMs >= MIN_TIME_MS && timeMs < MAX_TIME_MS ? timeMs : NaN;
}

/** Reads a time without an offset as UTC, as GPX and TCX specify. */
export function parseTimeMs(text: string): number {
  return normalizeTimeMs(
    Date.parse(TIME_WITHOUT_OFFSET_PATTERN.test(text) ? `${text}Z` : text)
  );
}

/** Devices write 0 while the sensor is disconnected. */
export function normalizeHeartRate(bpm: number): number | undefined {
  return bpm >= 1 && bpm <= MAX_HEART_RATE_BPM ? Math.round(bpm) : undefined;
}

/** Apple devices write a negative value when the accuracy is unknown. */
export function normalizeAccuracyM(accuracyM: number): number | undefined {
  return accuracyM >= 0 ? accuracyM : undefined;
}
