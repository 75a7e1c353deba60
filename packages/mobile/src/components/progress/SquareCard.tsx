// The headline of Progress: the square, and the claimed share of the goal block.

import type { TargetBlock, TileBlock } from '@quadrello/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSquare } from '../../helpers/numberFormats';
import { useAppSelector, useFormats } from '../../hooks/useAppStore';
import { selectNextSquare } from '../../store/selectors/tiles';
import AppText from '../common/AppText';
import HeadlineCard from '../common/HeadlineCard';
import ProgressBar from '../common/ProgressBar';
import BlockDrawing from '../drawings/BlockDrawing';

// A square of three digits needs the card's whole width.
const MAX_SIZE_WITH_DRAWING = 99;

interface SquareCardProps {
  square: TileBlock;
  goalBlock: TargetBlock;
}

export default function SquareCard({
  square,
  goalBlock,
}: SquareCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormats();
  const nextSquare = useAppSelector(selectNextSquare);
  const goalTileCount = goalBlock.size ** 2;
  const claimedCount = goalTileCount - goalBlock.missingTileIds.length;
  return (
    <HeadlineCard
      drawing={
        nextSquare &&
        square.size <= MAX_SIZE_WITH_DRAWING && (
          <BlockDrawing block={nextSquare} size={60} />
        )
      }
      footer={
        <>
          <ProgressBar
            label={t('settings.goal')}
            fraction={claimedCount / goalTileCount}
          />
          <AppText variant="secondary">
            {t('progress.goalShare', {
              claimed: formatCount(claimedCount),
              count: goalTileCount,
              goal: formatSquare(goalBlock.size),
            })}
          </AppText>
        </>
      }
    >
      <AppText variant="secondary">{t('progress.yourSquare')}</AppText>
      <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
        {formatSquare(square.size)}
      </AppText>
    </HeadlineCard>
  );
}
