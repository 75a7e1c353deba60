// Buttons side by side that stack when their labels no longer fit.

import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/theme';

interface ButtonRowProps {
  children: ReactNode;
  /** How much more of the free width the first button takes than each other. */
  firstWeight?: number;
}

export default function ButtonRow({
  children,
  firstWeight = 1,
}: ButtonRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (button, index) =>
          button && (
            <View
              style={[styles.cell, { flexGrow: index === 0 ? firstWeight : 1 }]}
            >
              {button}
            </View>
          )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.s },
  cell: { maxWidth: '100%' },
});
