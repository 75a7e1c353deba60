// An icon on a tinted, rounded square.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADII } from '../../theme/theme';
import { TONES, type Tone } from '../../theme/tones';
import AppIcon from './AppIcon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  isLarge?: boolean;
}

export default function IconTile({
  icon,
  tone = 'accent',
  isLarge,
}: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        isLarge && styles.large,
        { backgroundColor: colors[background] },
      ]}
    >
      <AppIcon icon={icon} color={content} size={isLarge ? 'xl' : 'm'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.m,
  },
  large: { width: 68, height: 68, borderRadius: RADII.xl },
});
