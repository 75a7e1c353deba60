// One route: its drawing, length and current unclaimed tiles.

import {
  getTileId,
  PLATFORM_NAMES,
  type RouteSummary,
} from '@quadrello/shared';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector, useFormats } from '../../hooks/useAppStore';
import { useRouteGainText } from '../../hooks/useRouteGainText';
import {
  selectClaimedTiles,
  selectHasLoadedTiles,
} from '../../store/selectors/tiles';
import { SPACING } from '../../theme/theme';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import Touchable from '../common/Touchable';
import WrappingRow from '../common/WrappingRow';
import RouteDrawing from '../drawings/RouteDrawing';

interface RouteCardProps {
  route: RouteSummary;
  isOpening: boolean;
  onOpen(): void;
  onDelete(): void;
}

export default function RouteCard({
  route,
  isOpening,
  onOpen,
  onDelete,
}: RouteCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormats();
  const hasLoadedTiles = useAppSelector(selectHasLoadedTiles);
  const claimedTiles = useAppSelector(selectClaimedTiles);
  const unclaimedTileIds = route.tiles
    .map(([x, y]) => getTileId(x, y))
    .filter(tileId => hasLoadedTiles && !claimedTiles.has(tileId));
  const gainText = useRouteGainText(unclaimedTileIds);
  const sourceName =
    route.source === 'gpx' ? t('routes.gpxFile') : PLATFORM_NAMES[route.source];
  return (
    <View style={styles.item}>
      <Card>
        <Touchable disabled={isOpening} aria-busy={isOpening} onPress={onOpen}>
          <RouteDrawing
            polyline={route.polyline}
            claimedTiles={claimedTiles}
            unclaimedTileIds={unclaimedTileIds}
          />
          <WrappingRow style={styles.caption}>
            <View style={styles.texts}>
              <AppText variant="bodyStrong" numberOfLines={2}>
                {route.name}
              </AppText>
              <AppText variant="secondary" color="textSecondary">
                {`${formatDistance(route.lengthM).text} · ${sourceName}`}
              </AppText>
              {gainText !== undefined && (
                <AppText variant="secondaryStrong" color="accent">
                  {gainText}
                </AppText>
              )}
            </View>
            {hasLoadedTiles && (
              <Badge
                tone={unclaimedTileIds.length > 0 ? 'highlight' : 'neutral'}
                icon={SquareDashed}
                label={t('routes.unclaimed', {
                  count: unclaimedTileIds.length,
                })}
              />
            )}
          </WrappingRow>
        </Touchable>
      </Card>
      <View style={styles.deleteButton}>
        <IconButton
          variant="floating"
          icon={Trash2}
          label={t('routes.deleteNamed', { name: route.name })}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { marginTop: SPACING.m },
  caption: { paddingHorizontal: SPACING.l, paddingVertical: SPACING.m },
  texts: { flexShrink: 1 },
  deleteButton: { position: 'absolute', top: SPACING.s, right: SPACING.s },
});
