// A horizontally scrolling row of chips of which one is chosen.

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { CONTROL_SIZES, RADII, SPACING } from '../../theme/theme';
import AppText from './AppText';
import Touchable from './Touchable';

interface ChipGroupProps<T> {
  options: { value: T; label: string }[];
  selectedValue: T;
  onSelect(value: T): void;
}

export default function ChipGroup<T>({
  options,
  selectedValue,
  onSelect,
}: ChipGroupProps<T>): ReactNode {
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.group}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={styles.target}
          >
            <View
              style={[
                styles.chip,
                {
                  backgroundColor: isSelected
                    ? colors.textPrimary
                    : colors.surface,
                },
              ]}
            >
              <AppText
                variant="secondaryStrong"
                color={isSelected ? 'surface' : 'textPrimary'}
                isCentered
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the chips scroll to the edges of the screen.
  group: { flexGrow: 0, marginHorizontal: -SPACING.l },
  content: { gap: SPACING.s, paddingHorizontal: SPACING.l },
  target: {
    minWidth: CONTROL_SIZES.regular,
    minHeight: CONTROL_SIZES.regular,
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.s,
    borderRadius: RADII.round,
  },
});
