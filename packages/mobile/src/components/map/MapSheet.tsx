// The persistent bottom sheet over a map. It is as tall as its content, and
// scrolls when large text makes that too tall.

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/theme';
import MapSheetBackground from './MapSheetBackground';

const MAX_HEIGHT_RATIO = 0.62;

interface MapSheetProps {
  children: ReactNode;
  onHeightChange(height: number): void;
}

export default function MapSheet({
  children,
  onHeightChange,
}: MapSheetProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  return (
    <BottomSheet
      // The defaults merge all controls into one element with English labels.
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      handleComponent={null}
      backgroundComponent={MapSheetBackground}
      animateOnMount={false}
      maxDynamicContentSize={maxHeight}
    >
      <BottomSheetScrollView>
        <View
          style={[
            styles.content,
            { paddingBottom: Math.max(bottom, SPACING.m) + SPACING.xs },
          ]}
          onLayout={event =>
            onHeightChange(Math.min(event.nativeEvent.layout.height, maxHeight))
          }
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.m,
    paddingTop: SPACING.l + SPACING.xs,
    paddingHorizontal: SPACING.l,
  },
});
