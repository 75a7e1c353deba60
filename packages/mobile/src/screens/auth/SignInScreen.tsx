// Sign-in by e-mail link or Google.

import { WEBSITE_PATHS } from '@quadrello/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import LinkSentPanel from '../../components/auth/LinkSentPanel';
import SignInForm from '../../components/auth/SignInForm';
import AppText from '../../components/common/AppText';
import Badge from '../../components/common/Badge';
import StatusBarScrim from '../../components/common/StatusBarScrim';
import Touchable from '../../components/common/Touchable';
import Logo from '../../components/drawings/Logo';
import SignInArtwork from '../../components/drawings/SignInArtwork';
import { useTheme } from '../../context/ThemeContext';
import { useOpenWebsite } from '../../hooks/useOpenWebsite';
import { CONTROL_SIZES, SPACING } from '../../theme/theme';

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const openWebsite = useOpenWebsite();
  const [email, setEmail] = useState('');
  const [isLinkSent, setIsLinkSent] = useState(false);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.surface }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
      >
        <SignInArtwork minHeight={top} />
        <View style={styles.form}>
          <View style={styles.brand}>
            <Logo size={44} />
            <AppText variant="heading">Quadrello</AppText>
            <Badge tone="neutral" label={t('settings.beta')} />
          </View>
          {isLinkSent ? (
            <LinkSentPanel
              email={email}
              onChangeEmail={() => setIsLinkSent(false)}
            />
          ) : (
            <SignInForm
              email={email}
              onEmailChange={setEmail}
              onLinkSent={() => setIsLinkSent(true)}
            />
          )}
        </View>
        <Touchable
          role="link"
          onPress={() => openWebsite(WEBSITE_PATHS.privacy)}
          style={styles.privacyLink}
        >
          <AppText variant="secondary" color="textSecondary" isCentered>
            {t('signIn.noTracking')}{' '}
            <AppText variant="secondaryStrong" color="accent">
              {t('privacy.title')}
            </AppText>
          </AppText>
        </Touchable>
      </ScrollView>
      <StatusBarScrim />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  form: {
    gap: SPACING.m,
    paddingTop: SPACING.m,
    paddingHorizontal: SPACING.xl,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.m },
  privacyLink: {
    minHeight: CONTROL_SIZES.regular,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.s,
  },
});
