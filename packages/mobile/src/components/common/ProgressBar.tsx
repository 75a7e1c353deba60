// A horizontal bar that is filled to a fraction.

import { clampNumber } from '@quadrello/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADII, SPACING } from '../../theme/theme';

interface ProgressBarProps {
  label: string;
  fraction: number;
}

export default function ProgressBar({
  label,
  fraction,
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(clampNumber(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.progressTrack }]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors.accent },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginVertical: SPACING.xs, borderRadius: RADII.round },
  fill: { height: 6, borderRadius: RADII.round },
});
