// The sentence that counts the tiles to the next square.

import { useTranslation } from 'react-i18next';
import { describeNextSquare } from '../helpers/rideTexts';
import {
  selectHasLoadedTiles,
  selectNextSquare,
} from '../store/selectors/tiles';
import { useAppSelector } from './useAppStore';

/** Returns undefined without tiles, and before the account's tiles have loaded. */
export function useNextSquareText(): string | undefined {
  const { t } = useTranslation();
  const hasLoadedTiles = useAppSelector(selectHasLoadedTiles);
  const nextSquare = useAppSelector(selectNextSquare);
  return hasLoadedTiles && nextSquare
    ? describeNextSquare(t, nextSquare)
    : undefined;
}
