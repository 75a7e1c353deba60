// The figures of a ride without a route.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppSelector, useFormats } from '../../hooks/useAppStore';
import { selectRide } from '../../store/selectors/recording';
import Figure from '../common/Figure';
import WrappingRow from '../common/WrappingRow';
import LiveFigures from './LiveFigures';
import NearestTileHint from './NearestTileHint';
import RideStatusBadge from './RideStatusBadge';

export default function RecordPanel(): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormats();
  const distanceM = useAppSelector(
    state => selectRide(state)?.totals.distanceM ?? 0
  );
  return (
    <>
      <WrappingRow style={styles.distanceRow}>
        <Figure
          variant="display"
          label={t('figures.distance')}
          {...formatDistance(distanceM, 2)}
        />
        <RideStatusBadge />
      </WrappingRow>
      <LiveFigures />
      <NearestTileHint />
    </>
  );
}

const styles = StyleSheet.create({
  distanceRow: { alignItems: 'flex-start' },
});
