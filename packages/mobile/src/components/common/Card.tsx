// A rounded surface whose children are separated by hairlines.

import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADII, type ColorName } from '../../theme/theme';
import Divider from './Divider';

interface CardProps extends ViewProps {
  color?: ColorName;
}

export default function Card({
  color = 'surface',
  style,
  children,
  ...viewProps
}: CardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors[color] }, style]}
      {...viewProps}
    >
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.l, overflow: 'hidden' },
});
