// A route before Start: its length, its unclaimed tiles and the square it gives.

import { getRouteLengthM } from '@quadrello/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FollowedRoute } from '../../helpers/followedRoute';
import { formatSquare, UNKNOWN_VALUE } from '../../helpers/numberFormats';
import { useAppSelector, useFormats } from '../../hooks/useAppStore';
import { useRouteGainText } from '../../hooks/useRouteGainText';
import {
  selectSquareAfterRoute,
  selectUnclaimedRouteTileIds,
} from '../../store/selectors/recording';
import { selectHasLoadedTiles } from '../../store/selectors/tiles';
import AppText from '../common/AppText';
import Figure from '../common/Figure';
import WrappingRow from '../common/WrappingRow';
import SheetTitle from './SheetTitle';

interface RouteOverviewPanelProps {
  route: FollowedRoute;
}

export default function RouteOverviewPanel({
  route,
}: RouteOverviewPanelProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatIncrease } = useFormats();
  const hasLoadedTiles = useAppSelector(selectHasLoadedTiles);
  const unclaimedTileIds = useAppSelector(selectUnclaimedRouteTileIds);
  const squareSize = useAppSelector(selectSquareAfterRoute)?.size ?? 0;
  const gainText = useRouteGainText(unclaimedTileIds);
  return (
    <>
      <View>
        <SheetTitle title={route.name} />
        {gainText !== undefined && (
          <AppText variant="secondaryStrong" color="accent">
            {gainText}
          </AppText>
        )}
      </View>
      <WrappingRow>
        <Figure
          label={t('figures.distance')}
          {...formatDistance(getRouteLengthM(route.line))}
        />
        <Figure
          label={t('figures.newTiles')}
          value={
            hasLoadedTiles
              ? formatIncrease(unclaimedTileIds.length)
              : UNKNOWN_VALUE
          }
          color="highlightText"
        />
        <Figure
          label={t('figures.squareAfter')}
          value={hasLoadedTiles ? formatSquare(squareSize) : UNKNOWN_VALUE}
          color="accent"
        />
      </WrappingRow>
    </>
  );
}
