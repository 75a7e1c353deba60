// Gets the rider's attention: for a new tile or a warning during a ride.

import type { TileId } from '@quadrello/shared';
import { formatSquare } from '../../helpers/numberFormats';
import {
  findMemoizedSquare,
  getGrownSquare,
  selectClaimedTiles,
  selectRideNewTileIds,
  selectSquare,
} from '../selectors/tiles';
import { tileAlertRaised } from '../slices/recording';
import type { AppThunk, RootState } from '../types';

type Warning =
  'offRoute' | 'signalLost' | 'locationOff' | 'writeFailed' | 'signedOut';

export function postNotification(title: string, body: string): AppThunk {
  return (_dispatch, _getState, { notifications, haptics, i18n }) => {
    notifications
      .showAlert({
        title,
        body,
        channelName: i18n.t('notifications.alertChannel'),
      })
      .catch(() => haptics.vibrate('warning'));
  };
}

function getGrownSquareSize(
  state: RootState,
  newTileIds: TileId[]
): number | null {
  const square = findMemoizedSquare(
    selectClaimedTiles(state).union(newTileIds)
  );
  return getGrownSquare(selectSquare(state), square)?.size ?? null;
}

/**
 * Raises one alert per tile. Dispatch it before the tiles enter the state, so
 * that it does not wait for the next square to be computed.
 */
export function alertNewTiles(newTileIds: TileId[]): AppThunk {
  return (dispatch, getState, { haptics, i18n: { t } }) => {
    const state = getState();
    const earlierTileCount = selectRideNewTileIds(state).length;
    newTileIds.forEach((tileId, index) => {
      const isLast = index === newTileIds.length - 1;
      const grownSquareSize = isLast
        ? getGrownSquareSize(state, newTileIds)
        : null;
      if (state.device.canNotify) {
        const title = grownSquareSize
          ? t('alerts.squareGrown', { square: formatSquare(grownSquareSize) })
          : t('alerts.newTile');
        dispatch(
          postNotification(
            title,
            t('alerts.rideTiles', { count: earlierTileCount + index + 1 })
          )
        );
      } else {
        haptics.vibrate(grownSquareSize ? 'squareGrown' : 'newTile');
      }
      dispatch(tileAlertRaised({ tileId, grownSquareSize }));
    });
  };
}

/** In the foreground the screen shows the warning, so a vibration suffices. */
export function warnRider(warning: Warning): AppThunk {
  return (dispatch, getState, { haptics, i18n: { t } }) => {
    const { canNotify, isForeground } = getState().device;
    if (canNotify && !isForeground) {
      dispatch(
        postNotification(
          t(`warnings.${warning}.title`),
          t(`warnings.${warning}.body`)
        )
      );
    } else {
      haptics.vibrate('warning');
    }
  };
}
