// A centred message that says why there is nothing here and what to do next.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/theme';
import AppText from './AppText';
import Button, { type ButtonProps } from './Button';
import IconTile from './IconTile';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  body: string;
  action?: ButtonProps;
}

export default function EmptyState({
  icon,
  title,
  body,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} isLarge />
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {body}
      </AppText>
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.l,
    paddingVertical: 2 * SPACING.xxl,
  },
  title: { marginTop: SPACING.s },
  button: { marginTop: SPACING.l, paddingHorizontal: SPACING.xl },
});
