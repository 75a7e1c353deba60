// What the finished ride achieved: new tiles, and the square.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSquare } from '../../helpers/numberFormats';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNextSquareText } from '../../hooks/useNextSquareText';
import {
  selectGrownSquare,
  selectHasLoadedTiles,
  selectNextSquare,
  selectRideNewTileIds,
} from '../../store/selectors/tiles';
import AppText from '../common/AppText';
import Callout from '../common/Callout';
import HeadlineCard from '../common/HeadlineCard';
import BlockDrawing from '../drawings/BlockDrawing';

export default function RideResultCard(): ReactNode {
  const { t } = useTranslation();
  const hasLoadedTiles = useAppSelector(selectHasLoadedTiles);
  const count = useAppSelector(selectRideNewTileIds).length;
  const grownSquare = useAppSelector(selectGrownSquare);
  const nextSquare = useAppSelector(selectNextSquare);
  const nextSquareText = useNextSquareText();
  if (!hasLoadedTiles) {
    return <Callout text={t('summary.tilesUnknown')} />;
  }
  const block = grownSquare
    ? { ...grownSquare, missingTileIds: [] }
    : nextSquare;
  return (
    <HeadlineCard drawing={block && <BlockDrawing block={block} size={64} />}>
      <AppText
        variant="figure"
        color={count > 0 ? 'highlightText' : 'textPrimary'}
      >
        {count > 0 ? t('tiles.newCount', { count }) : t('tiles.noNew')}
      </AppText>
      {grownSquare ? (
        <AppText variant="bodyStrong">
          {t('alerts.squareGrown', { square: formatSquare(grownSquare.size) })}
        </AppText>
      ) : (
        <AppText variant="secondary">{nextSquareText}</AppText>
      )}
    </HeadlineCard>
  );
}
