// A labelled text input with its hint or error below it.

import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  CONTROL_SIZES,
  RADII,
  SPACING,
  type ColorName,
} from '../../theme/theme';
import { TEXT_VARIANTS } from '../../theme/typography';
import AppText from './AppText';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  fillColor?: ColorName;
}

export default function TextField({
  label,
  hint,
  error,
  fillColor = 'surfaceVariant',
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.divider;
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText
        aria-hidden
        variant="secondaryStrong"
        color="textSecondary"
        style={styles.caption}
      >
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={TEXT_VARIANTS.body.maxFontSizeMultiplier}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            color: colors.textPrimary,
            backgroundColor: colors[fillColor],
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}
        {...inputProps}
      />
      {note !== undefined && (
        <AppText
          variant="secondary"
          color={error ? 'danger' : 'textSecondary'}
          style={styles.caption}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  caption: { paddingHorizontal: SPACING.xs },
  input: {
    minHeight: CONTROL_SIZES.main,
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.m,
    borderWidth: 1.5,
    borderRadius: RADII.l,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  multiline: { height: 168, textAlignVertical: 'top' },
});
