// A row with a title. With `onPress` it is a button and ends in a chevron.

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { CONTROL_SIZES, SPACING, type ColorName } from '../../theme/theme';
import type { TextVariant } from '../../theme/typography';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';
import WrappingRow from './WrappingRow';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  maxTitleLines?: number;
  subtitle?: string;
  value?: string;
  valueColor?: ColorName;
  leading?: ReactNode;
  /** Replaces the chevron; null shows nothing. */
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export default function ListRow({
  title,
  titleVariant = 'bodyStrong',
  titleColor,
  maxTitleLines,
  subtitle,
  value,
  valueColor = 'textSecondary',
  leading,
  onPress,
  trailing = onPress && <AppIcon icon={ChevronRight} color="textSecondary" />,
  children,
  style,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <WrappingRow style={styles.content}>
        <View style={styles.texts}>
          <AppText
            variant={titleVariant}
            color={titleColor}
            numberOfLines={maxTitleLines}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="secondary" color="textSecondary">
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {value !== undefined && <AppText color={valueColor}>{value}</AppText>}
      </WrappingRow>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      style={[styles.row, style]}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    minHeight: CONTROL_SIZES.main,
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.m,
  },
  content: { flex: 1 },
  texts: { flexGrow: 1, maxWidth: '100%' },
});
