// A scrolling screen with a large title.

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/theme';
import AppText from './AppText';
import PageFrame, { type PageFrameProps } from './PageFrame';

interface PageProps extends PageFrameProps {
  title: string;
}

export default function Page({
  title,
  action,
  children,
}: PageProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <PageFrame action={action}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottom + SPACING.l },
        ]}
      >
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {children}
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.m, paddingHorizontal: SPACING.l },
});
