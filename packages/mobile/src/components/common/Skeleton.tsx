// Placeholder rows while a list or a detail loads.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADII, SPACING } from '../../theme/theme';
import Card from './Card';

interface SkeletonProps {
  rowCount: number;
}

export default function Skeleton({ rowCount }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const fill = { backgroundColor: useTheme().colors.surfaceVariant };
  return (
    <Card
      accessible
      aria-busy
      role="progressbar"
      aria-label={t('common.loading')}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.thumbnail, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.title, fill]} />
            <View style={[styles.line, fill]} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.m,
  },
  thumbnail: { width: 56, height: 56, borderRadius: RADII.m },
  lines: { flex: 1, gap: SPACING.s },
  line: { width: '45%', height: 12, borderRadius: RADII.s },
  title: { width: '70%', height: 16 },
});
