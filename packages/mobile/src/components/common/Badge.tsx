// A short status or count on a tinted pill.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADII, SPACING } from '../../theme/theme';
import { TONES, type Tone } from '../../theme/tones';
import AppIcon from './AppIcon';
import AppText from './AppText';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export default function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <AppIcon icon={icon} color={content} size="s" />}
      <AppText variant="secondaryStrong" color={content}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.s,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.s,
  },
});
