// Distance and direction to the edge of the nearest unclaimed tile.

import Navigation2 from 'lucide-react-native/icons/navigation-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getCompassPoint } from '../../helpers/compass';
import { useAppSelector, useFormats } from '../../hooks/useAppStore';
import { selectNearestTile } from '../../store/selectors/recording';
import { CONTROL_SIZES, SPACING } from '../../theme/theme';
import AppIcon from '../common/AppIcon';
import Card from '../common/Card';
import ListRow from '../common/ListRow';

export default function NearestTileHint(): ReactNode {
  const { t } = useTranslation();
  const { formatGuidanceDistance } = useFormats();
  const tile = useAppSelector(selectNearestTile);
  // The rider is inside an unclaimed tile only until the second fix.
  if (!tile || tile.distanceM === 0) {
    return null;
  }
  return (
    <Card color="highlightSurface">
      <ListRow
        leading={
          <AppIcon
            icon={Navigation2}
            color="highlightText"
            rotationDeg={tile.bearingDeg}
          />
        }
        title={t('record.nearestTile', {
          distance: formatGuidanceDistance(tile.distanceM).text,
        })}
        titleColor="highlightText"
        value={t(`compass.${getCompassPoint(tile.bearingDeg)}`)}
        style={styles.row}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: CONTROL_SIZES.regular, paddingVertical: SPACING.s },
});
