// Spreads its children over a row, and wraps them when the text is large.

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../theme/theme';

export default function WrappingRow({
  style,
  ...viewProps
}: ViewProps): ReactNode {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.m,
    rowGap: SPACING.xs,
  },
});
