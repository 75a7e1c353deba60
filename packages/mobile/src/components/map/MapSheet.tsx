// The persistent bottom sheet over a map. It is as tall as its content and can be
// dragged down. With large text its children scroll above a fixed footer.

import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/theme';
import Divider from '../common/Divider';
import MapSheetBackground from './MapSheetBackground';

const MAX_HEIGHT_RATIO = 0.58;

// The library appends the content's height as the second snap point.
const COLLAPSED_HEIGHT = 104;
const SNAP_POINTS = [COLLAPSED_HEIGHT];
const COLLAPSED_INDEX = 0;
const EXPANDED_INDEX = 1;

interface MapSheetProps {
  children: ReactNode;
  footer?: ReactNode;
  onHeightChange(height: number): void;
}

export default function MapSheet({
  children,
  footer,
  onHeightChange,
}: MapSheetProps): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.m);
  const maxHeight = Math.floor(useWindowDimensions().height * MAX_HEIGHT_RATIO);
  const [contentHeight, setContentHeight] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);

  const isScrollable = contentHeight >= maxHeight;

  useEffect(() => {
    if (contentHeight > 0) {
      onHeightChange(isCollapsed ? COLLAPSED_HEIGHT : contentHeight);
    }
  }, [isCollapsed, contentHeight, onHeightChange]);

  function handleContentResize(height: number): void {
    setContentHeight(Math.ceil(height));
    setIsCollapsed(false);
  }

  return (
    <BottomSheet
      // The defaults merge all controls into one element with English labels.
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      handleComponent={null}
      backgroundComponent={MapSheetBackground}
      animateOnMount={false}
      snapPoints={SNAP_POINTS}
      index={isCollapsed ? COLLAPSED_INDEX : EXPANDED_INDEX}
      onChange={index => setIsCollapsed(index === COLLAPSED_INDEX)}
    >
      <BottomSheetView>
        <View
          style={[styles.sheet, { maxHeight, paddingBottom }]}
          onLayout={event =>
            handleContentResize(event.nativeEvent.layout.height)
          }
        >
          <ScrollView
            scrollEnabled={isScrollable}
            contentContainerStyle={styles.section}
          >
            {children}
          </ScrollView>
          {footer !== undefined && (
            <>
              {isScrollable && <Divider />}
              <View style={styles.section}>{footer}</View>
            </>
          )}
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    minHeight: COLLAPSED_HEIGHT + SPACING.l,
    paddingTop: SPACING.l,
  },
  section: {
    gap: SPACING.m,
    paddingVertical: SPACING.m / 2,
    paddingHorizontal: SPACING.l,
  },
});
