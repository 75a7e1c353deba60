// The text of the ongoing notification: distance, and the next turn or square.

import type { TFunction } from 'i18next';
import { describeNextSquare, describeTurn } from '../helpers/rideTexts';
import type { NotificationContent } from '../services/device';
import { selectNextTurn, selectRide } from './selectors/recording';
import { selectFormats } from './selectors/settings';
import {
  selectHasLoadedTiles,
  selectNextSquare,
  selectRideNewTileIds,
} from './selectors/tiles';
import type { RootState } from './types';

function describeGuidance(state: RootState, t: TFunction): string {
  const { status, progressM } = state.guidance.progress;
  const turn = selectNextTurn(state);
  if (!turn) {
    return t(`guidance.status.${status}`);
  }
  const distance = selectFormats(state).formatGuidanceDistance(
    turn.distanceM - progressM
  );
  return `${distance.text} · ${describeTurn(t, turn)}`;
}

function describeTiles(state: RootState, t: TFunction): string {
  const nextSquare = selectNextSquare(state);
  if (!selectHasLoadedTiles(state) || !nextSquare) {
    return t('notifications.tapToOpen');
  }
  return [
    t('tiles.newCount', { count: selectRideNewTileIds(state).length }),
    describeNextSquare(t, nextSquare),
  ].join(' · ');
}

export function buildRideNotification(
  state: RootState,
  t: TFunction
): NotificationContent {
  const ride = selectRide(state);
  const status = t(
    ride?.state === 'paused'
      ? 'record.status.paused'
      : 'record.status.recording'
  );
  const distance = selectFormats(state).formatDistance(
    ride?.totals.distanceM ?? 0
  );
  return {
    title: `${status} · ${distance.text}`,
    body: state.guidance.route
      ? describeGuidance(state, t)
      : describeTiles(state, t),
    channelName: t('notifications.rideChannel'),
  };
}
