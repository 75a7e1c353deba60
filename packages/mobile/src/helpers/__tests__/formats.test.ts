import { createDateFormats } from '../dateFormats';
import {
  createNumberFormats,
  formatDuration,
  formatStopwatch,
} from '../numberFormats';

it("formats a distance with the locale's decimal separator", () => {
  expect(
    createNumberFormats('de', 'kilometers').formatDistance(24_080, 2).value
  ).toBe('24,08');
});

it('converts a distance to miles', () => {
  expect(
    createNumberFormats('en', 'miles').formatDistance(16_093)
  ).toMatchObject({ value: '10.0', unit: 'mi' });
});

it.each([
  [3, '10', 'm'],
  [84, '80', 'm'],
  [338, '350', 'm'],
  [990, '1.0', 'km'],
])('rounds a guidance distance of %d m to %s %s', (distanceM, value, unit) => {
  expect(
    createNumberFormats('en', 'kilometers').formatGuidanceDistance(distanceM)
  ).toMatchObject({ value, unit });
});

it('carries rounded minutes into the hour', () => {
  expect(formatDuration(7190)).toMatchObject({ value: '2:00', unit: 'h' });
});

it('pads minutes and seconds of the stopwatch', () => {
  expect(formatStopwatch(3_725_000)).toBe('1:02:05');
});

it("takes the date in the device's time zone", () => {
  expect(
    createDateFormats('en', 'America/Chicago', true).getLocalDate(
      '2026-07-01T03:00:00Z'
    )
  ).toBe('2026-06-30');
});

it('does not shift a calendar month by the time zone', () => {
  expect(
    createDateFormats('en', 'America/Chicago', true).formatMonth('2026-07')
  ).toBe('July 2026');
});
