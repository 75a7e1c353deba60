// A labelled button. It grows in height when large text wraps.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { CONTROL_SIZES, RADII, SPACING } from '../../theme/theme';
import type { ColorPair } from '../../theme/tones';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', content: 'onAccent' },
  neutral: { background: 'surfaceVariant', content: 'textPrimary' },
  surface: { background: 'surface', content: 'textPrimary' },
  text: { background: 'transparent', content: 'accent' },
  danger: { background: 'danger', content: 'onAccent' },
  dangerNeutral: { background: 'surfaceVariant', content: 'danger' },
  dangerText: { background: 'transparent', content: 'danger' },
} satisfies Record<string, ColorPair>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof CONTROL_SIZES;
  icon?: LucideIcon;
  isPending?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'main',
  icon,
  isPending = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = VARIANTS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isPending}
      aria-busy={isPending}
      style={[
        styles.button,
        { minHeight: CONTROL_SIZES[size], backgroundColor: colors[background] },
        style,
      ]}
    >
      {isPending && <ActivityIndicator color={colors[content]} aria-hidden />}
      {icon && !isPending && <AppIcon icon={icon} color={content} />}
      <AppText variant="bodyStrong" color={content} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
    maxWidth: '100%',
    padding: SPACING.s,
    borderRadius: RADII.l,
  },
});
