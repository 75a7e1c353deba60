// A large number with its unit and label, spoken as one element.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName } from '../../theme/theme';
import AppText from './AppText';

interface FigureProps {
  label: string;
  value: string;
  unit?: string;
  variant?: 'display' | 'figure' | 'overlayTitle';
  color?: ColorName;
}

export default function Figure({
  label,
  value,
  unit,
  variant = 'figure',
  color,
}: FigureProps): ReactNode {
  return (
    <View
      accessible
      aria-label={[`${label}:`, value, unit].filter(Boolean).join(' ')}
      style={styles.figure}
    >
      <View style={styles.valueRow}>
        <AppText variant={variant} color={color} isTabular>
          {value}
        </AppText>
        {unit !== undefined && (
          <AppText
            variant={variant === 'display' ? 'heading' : 'secondaryStrong'}
            color="textSecondary"
          >
            {unit}
          </AppText>
        )}
      </View>
      <AppText
        variant={variant === 'overlayTitle' ? 'overlayBody' : 'secondary'}
        color="textSecondary"
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: '100%' },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
