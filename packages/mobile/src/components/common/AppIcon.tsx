// A decorative Lucide icon in one of the theme's sizes and colours.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { ICON_SIZES, type ColorName } from '../../theme/theme';

interface AppIconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: keyof typeof ICON_SIZES;
  /** Turns the icon into a filled pointer in this direction. */
  rotationDeg?: number;
}

export default function AppIcon({
  icon: Icon,
  color = 'textPrimary',
  size = 'm',
  rotationDeg,
}: AppIconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={{ transform: [{ rotate: `${rotationDeg ?? 0}deg` }] }}
    >
      <Icon
        color={colors[color]}
        fill={rotationDeg === undefined ? 'none' : colors[color]}
        size={ICON_SIZES[size]}
      />
    </View>
  );
}
