// The dark gradient card for a screen's main figure. Its children always use the
// dark theme.

import { HEADLINE_GRADIENT } from '@quadrello/shared';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { ThemeContext } from '../../context/ThemeContext';
import { DARK_THEME, RADII, SPACING } from '../../theme/theme';

interface HeadlineCardProps {
  children: ReactNode;
  drawing?: ReactNode;
  footer?: ReactNode;
}

export default function HeadlineCard({
  children,
  drawing,
  footer,
}: HeadlineCardProps): ReactNode {
  const gradientId = useId();
  return (
    <ThemeContext value={DARK_THEME}>
      <View style={styles.card}>
        <Svg
          aria-hidden
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
              <Stop offset={0} stopColor={HEADLINE_GRADIENT[0]} />
              <Stop offset={1} stopColor={HEADLINE_GRADIENT[1]} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
        <View style={styles.content}>
          <View style={styles.row}>
            <View style={styles.texts}>{children}</View>
            {drawing}
          </View>
          {footer}
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.xl,
    overflow: 'hidden',
    backgroundColor: HEADLINE_GRADIENT[0],
  },
  content: { gap: SPACING.s, padding: SPACING.l + SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.m },
  texts: { flex: 1 },
});
