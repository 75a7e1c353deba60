// The rounded surface of the map sheet, with its drag handle.

import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { FLOATING_SHADOW, RADII, SPACING } from '../../theme/theme';

export default function MapSheetBackground({
  style,
}: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[style, styles.background, { backgroundColor: colors.surface }]}
    >
      <View
        style={[styles.handle, { backgroundColor: colors.progressTrack }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACING.s,
    borderRadius: RADII.round,
  },
});
