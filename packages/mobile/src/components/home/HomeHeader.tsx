// The top of the home map: the score and the way to Settings.

import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SPACING } from '../../theme/theme';
import IconButton from '../common/IconButton';
import ScoreChip from './ScoreChip';

export default function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <ScoreChip />
      <IconButton
        variant="floating"
        icon={Settings}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.s,
    pointerEvents: 'box-none',
  },
});
