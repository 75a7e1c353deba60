// The title of a ride, with a default by time of day.

import type { TFunction } from 'i18next';
import type { DateFormats } from './dateFormats';

const DAY_PERIODS = [
  { name: 'morning', startHour: 5, endHour: 12 },
  { name: 'afternoon', startHour: 12, endHour: 17 },
  { name: 'evening', startHour: 17, endHour: 22 },
] as const;

export function getRideTitle(
  t: TFunction,
  formats: DateFormats,
  ride: { title: string; startedAt: string | number }
): string {
  if (ride.title) {
    return ride.title;
  }
  const hour = formats.getLocalHour(ride.startedAt);
  const period = DAY_PERIODS.find(
    ({ startHour, endHour }) => hour >= startHour && hour < endHour
  );
  return t(`ride.defaultTitle.${period?.name ?? 'night'}`);
}
