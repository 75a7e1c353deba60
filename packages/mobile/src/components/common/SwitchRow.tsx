// A row that ends in the platform's switch.

import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { SPACING } from '../../theme/theme';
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
      titleVariant="body"
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          hitSlop={SPACING.m}
          trackColor={{ false: colors.outline, true: colors.accent }}
          thumbColor={colors.white}
        />
      }
    />
  );
}
