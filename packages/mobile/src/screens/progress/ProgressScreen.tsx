// The square, the goal, the counts, what to ride next, and the growth over time.

import ChartLine from 'lucide-react-native/icons/chart-line';
import Share from 'lucide-react-native/icons/share';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import ErrorCallout from '../../components/common/ErrorCallout';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import Page from '../../components/common/Page';
import Skeleton from '../../components/common/Skeleton';
import GoalReachedCard from '../../components/progress/GoalReachedCard';
import ProgressFigures from '../../components/progress/ProgressFigures';
import SquareCard from '../../components/progress/SquareCard';
import StepChart from '../../components/progress/StepChart';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNextSquareText } from '../../hooks/useNextSquareText';
import type { ScreenProps } from '../../navigation/types';
import { selectTimeZone } from '../../store/selectors/settings';
import { selectGoalBlock, selectSquare } from '../../store/selectors/tiles';
import {
  getQueryErrorCode,
  useGetProgressQuery,
} from '../../store/serverQueries';

const CHARTED_FIELDS = ['totalTiles', 'squareSize'] as const;

export default function ProgressScreen({
  navigation,
}: ScreenProps<'Progress'>): ReactNode {
  const { t } = useTranslation();
  const square = useAppSelector(selectSquare);
  const goalBlock = useAppSelector(selectGoalBlock);
  const nextSquareText = useNextSquareText();
  const {
    data: progress,
    error,
    isLoading,
    refetch,
  } = useGetProgressQuery(useAppSelector(selectTimeZone));
  const scoreHistory = progress?.scoreHistory ?? [];
  const openExport = (): void => navigation.navigate('TileExport');

  if (!square || !goalBlock || !nextSquareText) {
    return (
      <Page title={t('progress.title')}>
        <EmptyState
          icon={ChartLine}
          title={t('progress.emptyTitle')}
          body={t('progress.emptyBody')}
          action={{
            label: t('home.record'),
            onPress: () => navigation.navigate('Ride'),
          }}
        />
      </Page>
    );
  }
  return (
    <Page
      title={t('progress.title')}
      action={{ icon: Share, label: t('export.title'), onPress: openExport }}
    >
      <SquareCard square={square} goalBlock={goalBlock} />
      {square.size >= goalBlock.size && (
        <GoalReachedCard goalSquare={goalBlock.size} squareSize={square.size} />
      )}
      <ProgressFigures sentRideCount={progress?.rideCount} />
      <Card>
        <ListRow
          leading={<IconTile icon={SquareDashed} tone="highlight" />}
          title={nextSquareText}
          subtitle={t('progress.showOnMap')}
          onPress={() => navigation.popTo('Map', { focus: 'nextSquare' })}
        />
        <ListRow
          leading={<IconTile icon={Share} />}
          title={t('progress.exportTitle')}
          subtitle={t('progress.exportBody')}
          onPress={openExport}
        />
      </Card>
      {isLoading && <Skeleton rowCount={2} />}
      <ErrorCallout errorCode={getQueryErrorCode(error)} onRetry={refetch} />
      {scoreHistory.length > 0 &&
        CHARTED_FIELDS.map(field => (
          <StepChart
            key={field}
            title={t(`progress.charts.${field}`)}
            points={scoreHistory.map(day => ({
              date: day.date,
              value: day[field],
            }))}
          />
        ))}
      <AppText variant="secondary" color="textSecondary">
        {t('progress.clusterExplanation')}
      </AppText>
    </Page>
  );
}
