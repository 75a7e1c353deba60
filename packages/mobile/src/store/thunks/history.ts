// Loads, filters and pages the ride list.

import {
  clampNumber,
  MAX_RIDE_PAGE_SIZE,
  type RidePage,
  type RideSource,
} from '@quadrello/shared';
import { fetchRidePage } from '../../services/api/rides';
import { selectVisibleRideList } from '../selectors/history';
import { selectTimeZone } from '../selectors/settings';
import {
  filteredHistorySlice,
  historySlice,
  type RideListState,
} from '../slices/history';
import type { AsyncAppThunk } from '../types';
import { loadRemoteData, type RequestActions } from './remoteData';

const HISTORY_PAGE_SIZE = 50;

function getListActions(source: RideSource | null): RequestActions<RidePage> {
  return (source ? filteredHistorySlice : historySlice).actions;
}

/** Reloads as many rides as are loaded, so the scroll position stays valid. */
function reloadRideList({ data, source }: RideListState): AsyncAppThunk {
  return loadRemoteData(getListActions(source), (http, state) =>
    fetchRidePage(http, {
      source: source ?? undefined,
      limit: clampNumber(
        data?.rides.length ?? 0,
        HISTORY_PAGE_SIZE,
        MAX_RIDE_PAGE_SIZE
      ),
      timeZone: selectTimeZone(state),
    })
  );
}

export function refreshHistory(): AsyncAppThunk {
  return async (dispatch, getState) => {
    const { history, filteredHistory } = getState();
    const lists = filteredHistory.source
      ? [history, filteredHistory]
      : [history];
    await Promise.all(lists.map(list => dispatch(reloadRideList(list))));
  };
}

export function filterHistory(source: RideSource | null): AsyncAppThunk {
  return async (dispatch, getState) => {
    dispatch(filteredHistorySlice.actions.sourceChanged(source));
    await dispatch(reloadRideList(selectVisibleRideList(getState())));
  };
}

export function loadNextHistoryPage(): AsyncAppThunk {
  return async (dispatch, getState) => {
    const { data, source, requestId } = selectVisibleRideList(getState());
    const cursor = data?.nextCursor;
    if (!cursor || requestId) {
      return;
    }
    await dispatch(
      loadRemoteData(getListActions(source), async (http, state) => {
        const page = await fetchRidePage(http, {
          source: source ?? undefined,
          cursor,
          limit: HISTORY_PAGE_SIZE,
          timeZone: selectTimeZone(state),
        });
        const pageIds = new Set(page.rides.map(ride => ride.id));
        return {
          rides: [
            ...data.rides.filter(ride => !pageIds.has(ride.id)),
            ...page.rides,
          ],
          monthlyTotals: [...page.monthlyTotals, ...data.monthlyTotals],
          nextCursor: page.nextCursor,
        };
      })
    );
  };
}
