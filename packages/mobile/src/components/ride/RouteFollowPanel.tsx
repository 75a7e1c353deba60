// The figures of a ride along a route.

import { getRouteLengthM } from '@quadrello/shared';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FollowedRoute } from '../../helpers/followedRoute';
import { useAppSelector, useFormats } from '../../hooks/useAppStore';
import {
  selectRide,
  selectUnclaimedCountAhead,
} from '../../store/selectors/recording';
import { selectHasLoadedTiles } from '../../store/selectors/tiles';
import { SPACING } from '../../theme/theme';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import ProgressBar from '../common/ProgressBar';
import WrappingRow from '../common/WrappingRow';
import LiveFigures from './LiveFigures';
import RideStatusBadge from './RideStatusBadge';

interface RouteFollowPanelProps {
  route: FollowedRoute;
}

export default function RouteFollowPanel({
  route,
}: RouteFollowPanelProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormats();
  const hasSignal = useAppSelector(
    state => selectRide(state)?.signal === 'good'
  );
  const progressM = useAppSelector(state => state.guidance.progress.progressM);
  const hasLoadedTiles = useAppSelector(selectHasLoadedTiles);
  const unclaimedCount = useAppSelector(selectUnclaimedCountAhead);
  const lengthM = getRouteLengthM(route.line);
  return (
    <>
      <View style={styles.progress}>
        <WrappingRow>
          <AppText variant="bodyStrong" isTabular>
            {t('guidance.remaining', {
              distance: formatDistance(lengthM - progressM).text,
            })}
          </AppText>
          {hasSignal && hasLoadedTiles ? (
            <Badge
              tone={unclaimedCount > 0 ? 'highlight' : 'neutral'}
              icon={SquareDashed}
              label={t('guidance.unclaimedAhead', { count: unclaimedCount })}
            />
          ) : (
            <RideStatusBadge />
          )}
        </WrappingRow>
        <ProgressBar label={route.name} fraction={progressM / lengthM} />
      </View>
      <LiveFigures isCompact />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.xs },
});
