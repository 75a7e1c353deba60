// The rows of the History screen: sent and unsent rides under month headings.

import type { MonthlyTotal, Ride } from '@quadrello/shared';
import type { RideListState } from '../slices/history';
import type { RootState } from '../types';
import { createAppSelector } from './createAppSelector';
import { selectFormats } from './settings';
import { selectMappedUnsentRides } from './uploads';

interface MonthItem extends Omit<MonthlyTotal, 'rideCount'> {
  type: 'month';
}

interface RideItem {
  type: 'ride';
  ride: Ride;
  isFirstInMonth: boolean;
  isLastInMonth: boolean;
}

export type HistoryItem = MonthItem | RideItem;

export function selectVisibleRideList(state: RootState): RideListState {
  return state.filteredHistory.source ? state.filteredHistory : state.history;
}

/** Until a filter's own list arrives, as offline, it filters the loaded rides. */
const selectVisibleRides = createAppSelector(
  [selectVisibleRideList, state => state.history.data, selectMappedUnsentRides],
  ({ data, source }, allRides, mappedUnsentRides) => {
    const unsentRides = mappedUnsentRides.map(({ ride }) => ride);
    const unsentIds = new Set(unsentRides.map(ride => ride.id));
    const sentRides =
      (data ?? allRides)?.rides.filter(ride => !unsentIds.has(ride.id)) ?? [];
    return [...unsentRides, ...sentRides]
      .filter(ride => source === null || ride.source === source)
      .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
  }
);

/** The server's total also covers the month's rides on pages not yet loaded. */
function createMonthItem(
  month: string,
  rides: Ride[],
  serverTotal?: MonthlyTotal
): MonthItem {
  const summands = serverTotal
    ? [serverTotal, ...rides.filter(ride => ride.state !== 'synced')]
    : rides;
  return {
    type: 'month',
    month,
    distanceM: summands.reduce((sum, { distanceM }) => sum + distanceM, 0),
    newTileCount: summands.reduce(
      (sum, { newTileCount }) => sum + newTileCount,
      0
    ),
  };
}

export const selectHistoryItems = createAppSelector(
  [
    selectVisibleRides,
    state => selectVisibleRideList(state).data?.monthlyTotals,
    selectFormats,
  ],
  (visibleRides, monthlyTotals, { getLocalDate }): HistoryItem[] => {
    const ridesByMonth = new Map<string, Ride[]>();
    for (const ride of visibleRides) {
      const month = getLocalDate(ride.startedAt).slice(0, 'YYYY-MM'.length);
      ridesByMonth.set(month, [...(ridesByMonth.get(month) ?? []), ride]);
    }
    return [...ridesByMonth].flatMap(([month, rides]) => [
      createMonthItem(
        month,
        rides,
        monthlyTotals?.find(total => total.month === month)
      ),
      ...rides.map((ride, index): RideItem => ({
        type: 'ride',
        ride,
        isFirstInMonth: index === 0,
        isLastInMonth: index === rides.length - 1,
      })),
    ]);
  }
);
