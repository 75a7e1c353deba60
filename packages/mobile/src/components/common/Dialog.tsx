// A modal question or explanation with a main action and a way out. It is shown
// while mounted.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { RADII, SPACING } from '../../theme/theme';
import AppText from './AppText';
import Button, { type ButtonProps } from './Button';
import IconTile from './IconTile';

interface DialogProps {
  title: string;
  body?: string;
  icon?: LucideIcon;
  children?: ReactNode;
  action?: ButtonProps;
  dismissLabel?: string;
  onDismiss(): void;
}

export default function Dialog({
  title,
  body,
  icon,
  children,
  action,
  dismissLabel,
  onDismiss,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingTop: top + SPACING.l, paddingBottom: bottom + SPACING.l },
          ]}
        >
          <View
            style={[styles.dialog, { backgroundColor: colors.surface }]}
            onAccessibilityEscape={onDismiss}
          >
            {icon && (
              <IconTile
                icon={icon}
                tone={action?.variant === 'danger' ? 'danger' : 'accent'}
              />
            )}
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {body !== undefined && (
              <AppText color="textSecondary">{body}</AppText>
            )}
            {children}
            <View style={styles.buttons}>
              {action && <Button {...action} />}
              <Button
                variant="neutral"
                label={dismissLabel ?? t('common.cancel')}
                onPress={onDismiss}
              />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.l,
  },
  dialog: { gap: SPACING.m, padding: SPACING.xl, borderRadius: RADII.xl },
  buttons: { gap: SPACING.s, marginTop: SPACING.s },
});
