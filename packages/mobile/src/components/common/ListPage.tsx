// A screen with a large title above a recycled list of any length.

import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/theme';
import AppText from './AppText';
import PageFrame, { type PageFrameProps } from './PageFrame';

interface ListPageProps<T>
  extends FlashListProps<T>, Pick<PageFrameProps, 'action'> {
  title: string;
  header?: ReactNode;
  footer?: ReactNode;
}

export default function ListPage<T>({
  title,
  action,
  header,
  footer,
  ...listProps
}: ListPageProps<T>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <PageFrame action={action}>
      <FlashList
        contentContainerStyle={{
          paddingHorizontal: SPACING.l,
          paddingBottom: bottom + SPACING.l,
        }}
        // A row added at the top must come into view, not push the title out.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={styles.section}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {header}
          </View>
        }
        ListFooterComponent={
          <View style={[styles.section, styles.footer]}>{footer}</View>
        }
        {...listProps}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.m },
  footer: { paddingTop: SPACING.m },
});
