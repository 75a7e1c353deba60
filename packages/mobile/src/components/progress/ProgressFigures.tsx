// The boxes with the counts of tiles, cluster and rides.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UNKNOWN_VALUE } from '../../helpers/numberFormats';
import { useAppSelector, useFormats } from '../../hooks/useAppStore';
import {
  selectClaimedTiles,
  selectClusterSize,
} from '../../store/selectors/tiles';
import { SPACING } from '../../theme/theme';
import Card from '../common/Card';
import Figure from '../common/Figure';

interface ProgressFiguresProps {
  /** Undefined until the server has answered. */
  sentRideCount: number | undefined;
}

export default function ProgressFigures({
  sentRideCount,
}: ProgressFiguresProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormats();
  const tileCount = useAppSelector(selectClaimedTiles).size;
  const clusterSize = useAppSelector(selectClusterSize);
  const unsentRideCount = useAppSelector(state => state.uploads.rides.length);
  return (
    <View style={styles.row}>
      <Card style={styles.box}>
        <Figure label={t('figures.tiles')} value={formatCount(tileCount)} />
      </Card>
      <Card style={styles.box}>
        <Figure label={t('figures.cluster')} value={formatCount(clusterSize)} />
      </Card>
      <Card style={styles.box}>
        <Figure
          label={t('figures.rides')}
          value={
            sentRideCount === undefined
              ? UNKNOWN_VALUE
              : formatCount(sentRideCount + unsentRideCount)
          }
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.m },
  box: {
    flexGrow: 1,
    minWidth: '30%',
    paddingVertical: SPACING.l,
    paddingHorizontal: SPACING.m,
  },
});
