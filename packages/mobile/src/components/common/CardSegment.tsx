// One row's share of a card, for lists that render each row on its own.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADII, SPACING } from '../../theme/theme';
import Divider from './Divider';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

export default function CardSegment({
  isFirst,
  isLast,
  children,
}: CardSegmentProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  first: {
    marginTop: SPACING.s,
    borderTopLeftRadius: RADII.l,
    borderTopRightRadius: RADII.l,
  },
  last: {
    marginBottom: SPACING.s,
    borderBottomLeftRadius: RADII.l,
    borderBottomRightRadius: RADII.l,
  },
});
