// Text in one of the theme's styles and colours.

import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme/theme';
import { TEXT_VARIANTS, type TextVariant } from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives all digits one width, so that a changing figure does not shift. */
  isTabular?: boolean;
}

export default function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const { maxFontSizeMultiplier, ...variantStyle } = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        styles.text,
        variantStyle,
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%', minWidth: 0 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
