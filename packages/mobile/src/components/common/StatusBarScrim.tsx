// Fades what lies behind the status bar, so that the clock stays legible.

import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { SPACING } from '../../theme/theme';

export default function StatusBarScrim(): ReactNode {
  const gradientId = useId();
  const color = useTheme().colors.surface;
  const height = useSafeAreaInsets().top + SPACING.l;
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.55} stopColor={color} stopOpacity={0.88} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
