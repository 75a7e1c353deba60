// The rounded surface behind the content of the map sheet.

import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { FLOATING_SHADOW, RADII } from '../../theme/theme';

export default function MapSheetBackground({
  style,
}: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[style, styles.background, { backgroundColor: colors.surface }]}
    />
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
});
