// The background and the top bar of every screen without a map.

import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { SPACING } from '../../theme/theme';
import RideBanners from '../ride/RideBanners';
import IconButton, { type IconButtonProps } from './IconButton';

export interface PageFrameProps {
  action?: IconButtonProps;
  children: ReactNode;
}

export default function PageFrame({
  action,
  children,
}: PageFrameProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.page,
        { paddingTop: top, backgroundColor: colors.screenBackground },
      ]}
    >
      <View style={styles.bar}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        {action && <IconButton {...action} />}
      </View>
      <View style={styles.banners}>
        <RideBanners />
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  banners: { gap: SPACING.s, paddingHorizontal: SPACING.l },
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingRight: SPACING.xs,
  },
});
