// A message that slides in from the top, over a map or a page.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { FLOATING_SHADOW, RADII, SPACING } from '../../theme/theme';
import type { ColorPair } from '../../theme/tones';
import type { TextVariant } from '../../theme/typography';
import AppIcon from './AppIcon';
import AppText from './AppText';
import WrappingRow from './WrappingRow';

const VARIANTS = {
  dark: { background: 'banner', content: 'white' },
  accent: { background: 'accent', content: 'onAccent' },
  highlight: { background: 'highlight', content: 'onHighlight' },
  danger: { background: 'danger', content: 'onAccent' },
} satisfies Record<string, ColorPair>;

export interface BannerProps {
  variant: keyof typeof VARIANTS;
  icon: LucideIcon;
  iconRotationDeg?: number;
  title: string;
  titleVariant?: TextVariant;
  body?: string;
  /** Spoken instead of title and body, when those change with every fix. */
  announcement?: string;
  action?: ReactNode;
}

export default function Banner({
  variant,
  icon,
  iconRotationDeg,
  title,
  titleVariant = 'overlayTitle',
  body,
  announcement = [title, body].filter(Boolean).join('. '),
  action,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = VARIANTS[variant];
  const isProminent = titleVariant === 'title';
  useAnnouncement(announcement);
  return (
    <Animated.View
      entering={FadeInUp}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <AppIcon
        icon={icon}
        color={content}
        size={isProminent ? 'xxl' : 'l'}
        rotationDeg={iconRotationDeg}
      />
      <WrappingRow style={styles.content}>
        <View accessible style={styles.texts}>
          <AppText
            variant={titleVariant}
            color={content}
            isTabular={isProminent}
          >
            {title}
          </AppText>
          {body !== undefined && (
            <AppText
              variant={isProminent ? 'body' : 'overlayBody'}
              color={content}
            >
              {body}
            </AppText>
          )}
        </View>
        {action}
      </WrappingRow>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.m,
    borderRadius: RADII.l,
    boxShadow: FLOATING_SHADOW,
  },
  content: { flex: 1 },
  texts: { flexShrink: 1 },
});
