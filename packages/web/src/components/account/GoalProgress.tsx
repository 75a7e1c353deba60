// The claimed share of the rider's goal block.

import type { TargetBlock } from '@quadrello/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSquareSize } from '../../helpers/format';
import ProgressBar from '../common/ProgressBar';

interface GoalProgressProps {
  goalBlock: TargetBlock;
}

export default function GoalProgress({
  goalBlock,
}: GoalProgressProps): ReactNode {
  const { t } = useTranslation();
  const totalCount = goalBlock.size ** 2;
  const claimedCount = totalCount - goalBlock.missingTileIds.length;
  const square = formatSquareSize(goalBlock.size);
  const description =
    claimedCount === totalCount
      ? t('score.goalReached', { square })
      : t('score.goal', { square, claimedCount, totalCount });
  return (
    <>
      <ProgressBar label={description} fraction={claimedCount / totalCount} />
      <p>{description}</p>
    </>
  );
}
