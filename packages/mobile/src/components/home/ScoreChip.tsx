// The floating figures on the home map: square, tiles and today's tiles.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { formatSquare, UNKNOWN_VALUE } from '../../helpers/numberFormats';
import { useAppSelector, useFormats } from '../../hooks/useAppStore';
import {
  selectClaimedTiles,
  selectHasLoadedTiles,
  selectSquare,
  selectTodayTileIds,
} from '../../store/selectors/tiles';
import { FLOATING_SHADOW, RADII, SPACING } from '../../theme/theme';
import Figure from '../common/Figure';
import WrappingRow from '../common/WrappingRow';

export default function ScoreChip(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatCount, formatIncrease } = useFormats();
  const hasLoadedTiles = useAppSelector(selectHasLoadedTiles);
  const squareSize = useAppSelector(selectSquare)?.size ?? 0;
  const tileCount = useAppSelector(selectClaimedTiles).size;
  const todayCount = useAppSelector(selectTodayTileIds).length;
  const showIfLoaded = (value: string): string =>
    hasLoadedTiles ? value : UNKNOWN_VALUE;
  return (
    <WrappingRow style={[styles.chip, { backgroundColor: colors.surface }]}>
      <Figure
        variant="overlayTitle"
        color="accent"
        label={t('figures.square')}
        value={showIfLoaded(formatSquare(squareSize))}
      />
      <Figure
        variant="overlayTitle"
        label={t('figures.tiles')}
        value={showIfLoaded(formatCount(tileCount))}
      />
      <Figure
        variant="overlayTitle"
        color={todayCount > 0 ? 'highlightText' : 'textPrimary'}
        label={t('common.today')}
        value={showIfLoaded(formatIncrease(todayCount))}
      />
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    columnGap: SPACING.l,
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.s,
    borderRadius: RADII.l,
    boxShadow: FLOATING_SHADOW,
  },
});
