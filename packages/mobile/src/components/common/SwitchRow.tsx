// A row that ends in the platform's switch. The whole row is the touch target.

import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import ListRow, { type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export default function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      titleVariant="body"
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            trackColor={{ false: colors.outline, true: colors.accent }}
            thumbColor={colors.white}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
