// The sentence that says what a route contributes to the next square.

import { isTileInBlock, type TileId } from '@quadrello/shared';
import { useTranslation } from 'react-i18next';
import { formatSquare } from '../helpers/numberFormats';
import { selectNextSquare } from '../store/selectors/tiles';
import { useAppSelector } from './useAppStore';

/** Returns undefined when the route crosses none of the missing tiles. */
export function useRouteGainText(
  unclaimedTileIds: TileId[]
): string | undefined {
  const { t } = useTranslation();
  const nextSquare = useAppSelector(selectNextSquare);
  const covered = unclaimedTileIds.filter(
    tileId => nextSquare && isTileInBlock(tileId, nextSquare)
  ).length;
  if (!nextSquare || covered === 0) {
    return undefined;
  }
  const count = nextSquare.missingTileIds.length;
  const square = formatSquare(nextSquare.size);
  return covered === count
    ? t('routes.completesSquare', { square })
    : t('routes.coversMissing', { covered, count, square });
}
