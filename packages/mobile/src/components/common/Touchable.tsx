// The base of every control: a button that dims while pressed or disabled.

import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

export default function Touchable({
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        (pressed || pressableProps.disabled) && styles.dimmed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.55 },
});
