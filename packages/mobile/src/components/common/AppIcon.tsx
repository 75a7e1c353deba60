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
  rotationDeg?: number;
}

export default function AppIcon({
  icon: Icon,
  color = 'textPrimary',
  size = 'm',
  rotationDeg = 0,
}: AppIconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ transform: [{ rotate: `${rotationDeg}deg` }] }}>
      <Icon color={colors[color]} size={ICON_SIZES[size]} />
    </View>
  );
}
