// The score and the exports of a rider who has claimed tiles.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountScore } from '../../hooks/useAccountOverview';
import ScoreOverview from '../tiles/ScoreOverview';
import GoalProgress from './GoalProgress';
import RideExportCard from './RideExportCard';
import TileExportCard from './TileExportCard';

interface AccountScoreViewProps {
  score: AccountScore;
}

export default function AccountScoreView({
  score,
}: AccountScoreViewProps): ReactNode {
  const { t } = useTranslation();
  const figures = [
    { label: t('score.tiles'), value: score.claimedTiles.size },
    { label: t('score.cluster'), value: score.progress.clusterSize },
    { label: t('score.rides'), value: score.progress.rideCount },
  ];
  return (
    <>
      <ScoreOverview summary={score} figures={figures}>
        <GoalProgress goalBlock={score.goalBlock} />
      </ScoreOverview>
      <TileExportCard
        tileCounts={{
          claimed: score.claimedTiles.size,
          nextSquare: score.nextSquare.missingTileIds.length,
          goal: score.goalBlock.missingTileIds.length,
        }}
      />
      <RideExportCard />
    </>
  );
}
