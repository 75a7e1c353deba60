// Continues the launch screen while the stored session loads.

import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/common/EmptyState';
import Logo from '../../components/drawings/Logo';
import { useTheme } from '../../context/ThemeContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { startApp } from '../../store/thunks/startup';

interface StartupScreenProps {
  hasFailed: boolean;
}

export default function StartupScreen({
  hasFailed,
}: StartupScreenProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  return (
    <View style={[styles.screen, { backgroundColor: colors.screenBackground }]}>
      {hasFailed ? (
        <EmptyState
          icon={HardDrive}
          title={t('startup.failedTitle')}
          body={t('startup.failedBody')}
          action={{
            label: t('common.retry'),
            onPress: () => dispatch(startApp()),
          }}
        />
      ) : (
        <Logo size={96} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
