// An invisible element over the map that tells a screen reader what it shows.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNextSquareText } from '../../hooks/useNextSquareText';
import {
  selectClaimedTiles,
  selectHasLoadedTiles,
  selectSquare,
} from '../../store/selectors/tiles';

export default function MapSummary(): ReactNode {
  const { t } = useTranslation();
  const hasLoadedTiles = useAppSelector(selectHasLoadedTiles);
  const count = useAppSelector(selectClaimedTiles).size;
  const size = useAppSelector(selectSquare)?.size ?? 0;
  const label = [t('map.summary', { count, size }), useNextSquareText()]
    .filter(Boolean)
    .join(' ');
  return (
    <View
      accessible
      role="img"
      aria-label={hasLoadedTiles ? label : t('common.loading')}
      style={styles.summary}
    />
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, pointerEvents: 'none' },
});
