// Formats dates and times in the user's locale and time zone.

import { createLocalDateFormatter } from '@quadrello/shared';

/** Milliseconds since the Unix epoch, or an ISO 8601 string. */
type Time = number | string;
type TimeFormatter = (time: Time) => string;

export interface DateFormats {
  /** "08:14" */
  formatTime: TimeFormatter;
  /** "12 June 2026" */
  formatDate: TimeFormatter;
  /** "Sat 11" */
  formatDayOfMonth: TimeFormatter;
  /** Turns YYYY-MM into "June 2026". */
  formatMonth(month: string): string;
  /** Turns YYYY-MM-DD into "12 Jun 2026". */
  formatCalendarDate(date: string): string;
  /** Returns YYYY-MM-DD. */
  getLocalDate: TimeFormatter;
  /** Returns 0 to 23. */
  getLocalHour(time: Time): number;
}

function createFormatter(
  languageTag: string,
  options: Intl.DateTimeFormatOptions
): TimeFormatter {
  const format = new Intl.DateTimeFormat(languageTag, options);
  return time => format.format(new Date(time));
}

export function createDateFormats(
  languageTag: string,
  timeZone: string,
  uses24HourClock: boolean
): DateFormats {
  const formatLocalDate = createLocalDateFormatter(timeZone);
  const formatWeekday = createFormatter(languageTag, {
    timeZone,
    weekday: 'short',
  });
  const formatDay = createFormatter(languageTag, { timeZone, day: 'numeric' });
  const formatHour = createFormatter('en-GB', {
    timeZone,
    hour: 'numeric',
    hour12: false,
  });
  return {
    formatTime: createFormatter(languageTag, {
      timeZone,
      hour: uses24HourClock ? '2-digit' : 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    }),
    formatDate: createFormatter(languageTag, {
      timeZone,
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    }),
    formatDayOfMonth: time => `${formatWeekday(time)} ${formatDay(time)}`,
    formatMonth: createFormatter(languageTag, {
      timeZone: 'UTC',
      month: 'long',
      year: 'numeric',
    }),
    formatCalendarDate: createFormatter(languageTag, {
      timeZone: 'UTC',
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    }),
    getLocalDate: time => formatLocalDate(new Date(time).getTime()),
    getLocalHour: time => Number.parseInt(formatHour(time), 10),
  };
}
