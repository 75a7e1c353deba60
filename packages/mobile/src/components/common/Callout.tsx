// A tinted note inside a page, a sheet or a dialog.

import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADII, SPACING } from '../../theme/theme';
import { TONES, type Tone } from '../../theme/tones';
import AppIcon from './AppIcon';
import AppText from './AppText';
import IconButton, { type IconButtonProps } from './IconButton';

interface CalloutProps {
  text: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: IconButtonProps;
}

export default function Callout({
  text,
  tone = 'accent',
  icon = Info,
  action,
}: CalloutProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  return (
    <View
      style={[
        styles.callout,
        action && styles.withAction,
        { backgroundColor: colors[background] },
      ]}
    >
      <AppIcon icon={icon} color={content} />
      <AppText variant="secondary" style={styles.text}>
        {text}
      </AppText>
      {action && <IconButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    paddingHorizontal: SPACING.l,
    borderRadius: RADII.l,
  },
  withAction: { paddingRight: SPACING.xs },
  text: { flex: 1, paddingVertical: SPACING.m },
});
