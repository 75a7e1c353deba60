// A round button with an icon and a spoken label.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { CONTROL_SIZES, FLOATING_SHADOW, RADII } from '../../theme/theme';
import type { ColorPair } from '../../theme/tones';
import AppIcon from './AppIcon';
import Touchable from './Touchable';

const VARIANTS = {
  plain: { background: 'transparent', content: 'accent' },
  tinted: { background: 'accentSurface', content: 'accent' },
  floating: { background: 'surface', content: 'textPrimary' },
} satisfies Record<string, ColorPair>;

export interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        variant === 'floating' && styles.floating,
      ]}
    >
      <AppIcon icon={icon} color={content} size="l" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: CONTROL_SIZES.regular,
    height: CONTROL_SIZES.regular,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  floating: { boxShadow: FLOATING_SHADOW },
});
